import { is, mentions, type Token } from '../text/token';

const isDays = (token: Token | undefined): boolean => is(token, 'date', 'range', 'weekdays');

/** The first list of days among the tokens, unless `ends` comes first. */
function firstList(tokens: Token[], ends: (token: Token) => boolean): Token[] {
  const start = tokens.findIndex((token) => isDays(token) || ends(token));
  if (!isDays(tokens[start])) return [];
  const isSameKind = (token: Token): boolean =>
    isDays(token) && is(token, 'weekdays') === is(tokens[start], 'weekdays');
  const rest = tokens.slice(start);
  const end = rest.findIndex((token) => !isSameKind(token) && !is(token, 'comma', 'and', 'slash'));
  return rest.slice(0, end < 0 ? undefined : end).filter(isDays);
}

/** The days that the cue at `index` calls off: those after it, or else those before it. */
function calledOff(tokens: Token[], index: number): Token[] {
  const cue = tokens[index];
  const preceding = tokens.slice(0, index).reverse();
  const hasDateBefore = mentions(preceding, 'date');
  const leavesCue = (token: Token): boolean =>
    is(token, 'moved') ||
    (is(token, 'comma', 'close', 'open', 'dash', 'from') && (hasDateBefore || is(cue, 'except')));
  const following = firstList(tokens.slice(index + 1), leavesCue);
  const endsItsDate = is(cue, 'cancelled') && is(preceding[0], 'date');
  if (following.length > 0 && !endsItsDate) return following;
  if (is(cue, 'except', 'insteadOf'))
    return firstList(preceding, (token) => token !== preceding[0]).filter((token) => !is(token, 'range'));
  const list = firstList(preceding, () => false);
  return is(preceding[0], 'open') ? list.slice(0, 1) : list;
}

/** In "15 January is moved to the 16th", every date but the last is given up. */
function movedAway(tokens: Token[]): Token[] {
  const dates = tokens.filter((token) => is(token, 'date'));
  const isMove = mentions(tokens, 'moved') && !mentions(tokens, 'insteadOf');
  return isMove ? dates.slice(-2, -1) : [];
}

const MAX_CUES = 20;

/** The dates, ranges and weekdays of a sentence on which there is no session. */
export function cancelledIn(tokens: Token[]): Set<Token> {
  const cues = tokens.flatMap((token, index) =>
    is(token, 'except', 'cancelled', 'insteadOf') ? [index] : [],
  );
  const changesTime = (index: number): boolean =>
    is(tokens[index], 'insteadOf') && mentions(tokens.slice(index + 1, index + 3), 'time');
  const named = cues
    .slice(0, MAX_CUES)
    .filter((index) => !changesTime(index))
    .flatMap((index) => calledOff(tokens, index));
  return new Set([...named, ...movedAway(tokens)]);
}
