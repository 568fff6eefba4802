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

/** "At 8:00, except Fridays at 15:00" changes a time and cancels nothing. */
export function givesOtherTime(tokens: Token[], cueAt: number): boolean {
  const preceding = tokens.slice(0, cueAt);
  const timeIsTaken = mentions(preceding, 'time') || !preceding.some(isDays);
  return cueAt >= 0 && timeIsTaken && mentions(tokens.slice(cueAt), 'time') && !mentions(tokens, 'cancelled');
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
  if (is(cue, 'insteadOf')) return following.slice(0, 1);
  if (is(cue, 'except') && givesOtherTime(tokens, index))
    return following.filter((token) => is(token, 'weekdays'));
  const endsItsDate = is(cue, 'cancelled') && hasDateBefore && is(preceding[0], 'date', 'time');
  if (following.length > 0 && !endsItsDate) return following;
  if (is(cue, 'except'))
    return firstList(preceding, (token) => token !== preceding[0]).filter((token) => !is(token, 'range'));
  const list = firstList(preceding, () => false);
  return is(preceding[0], 'open') ? list.slice(0, 1) : list;
}

/** In "15 January is moved to the 16th", the earlier mention is given up. In "16/1 7:00, make-up 15/1", the later. */
function movedAway(tokens: Token[], dates: Token[]): Token[] {
  if (!mentions(tokens, 'moved') || mentions(tokens, 'insteadOf') || dates.length < 2) return [];
  const cue = tokens.findIndex((token) => is(token, 'makeUp'));
  const isNote = cue > 0 && mentions(tokens.slice(0, cue), 'time') && !mentions(tokens.slice(cue), 'time');
  return isNote && !mentions(tokens, 'cancelled') ? dates.slice(-1) : dates.slice(-2, -1);
}

const MAX_CUES = 20;

/** The dates, ranges and weekdays of a sentence on which there is no session. */
export function cancelledIn(tokens: Token[]): Set<Token> {
  const dates = tokens.filter((token) => is(token, 'date'));
  // German "statt" also ends "takes place", so it needs two dates to mean "instead of".
  const isCue = (token: Token, at: number): boolean =>
    is(token, 'except', 'cancelled') ||
    (is(token, 'insteadOf') && dates.length > 1 && !is(tokens[at + 1], 'colon', 'time'));
  const cues = tokens.flatMap((token, at) => (isCue(token, at) ? [at] : [])).slice(0, MAX_CUES);
  return new Set([...cues.flatMap((at) => calledOff(tokens, at)), ...movedAway(tokens, dates)]);
}
