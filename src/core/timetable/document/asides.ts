import { is, mentions, weekdaysIn, type Token } from '../text/token';
import { DIALYSIS_WORDS, type Sentence } from './sentences';

const LABEL_REACH = 8;

const hasSchedule = (tokens: Token[]): boolean => mentions(tokens, 'date', 'range', 'weekdays', 'time');

/** "Born 12/02/1961", "Printed 01/06/2027 3:42 PM" and "2027年1月6日発行". */
function stamped(tokens: Token[], index: number): Token[] {
  const previous = tokens[index - 1];
  const labelsNext = mentions(tokens.slice(index + 1, index + 3), 'colon', 'date');
  if (previous && is(tokens[index], 'stampAfter') && is(previous, 'date') && !labelsNext) return [previous];
  if (!is(tokens[index], 'stamp')) return [];
  const following = tokens.slice(index + 1, index + LABEL_REACH);
  const at = following.findIndex((token) => is(token, 'date', 'month', 'range', 'number', 'weekdays'));
  if (!is(following[at], 'date', 'month')) return [];
  const timeAt = is(following[at + 1], 'at', 'comma', 'dash') ? at + 2 : at + 1;
  return following.slice(at, (is(following[timeAt], 'time') ? timeAt : at) + 1);
}

/** "Arrive at 6:45" and "2 hours before". */
function beforehand(tokens: Token[], index: number): Token[] {
  if (!is(tokens[index], 'early')) return [];
  const previous = tokens[index - 1];
  if (previous && is(previous, 'duration', 'length')) return [previous];
  const next = tokens
    .slice(index + 1, index + 5)
    .find((token) => token.fact ?? is(token, 'from', 'comma', ...DIALYSIS_WORDS));
  if (next && is(next, 'time', 'duration', 'length')) return [next];
  return previous && is(previous, 'time') && tokens[index]?.glued ? [previous] : [];
}

/** Whether the sentence turns back to dialysis here: by name, with thrice-weekly days or with a form's next field. */
function returnsToDialysis(tokens: Token[], at: number, hasDropped: boolean): boolean {
  const token = tokens[at];
  const countsSessions = token?.fact?.kind === 'length' && token.fact.unit === 'sessionUnit';
  const isNamed =
    is(token, 'weekly', 'shift', 'shiftWord', ...DIALYSIS_WORDS) && !is(tokens[at - 1], 'other');
  const isNextField =
    !hasDropped && is(token, 'from', 'lasting') && mentions(tokens.slice(at, at + 3), 'colon');
  return isNamed || countsSessions || isNextField || weekdaysIn(token).length === 3;
}

/** From a word such as "reception" or "blood test" until its bracket closes or the subject changes. */
function otherBusiness(tokens: Token[]): Token[] {
  const dropped: Token[] = [];
  let aside: { cue: Token; bracketed: boolean } | undefined;
  let bracketed = false;
  let keepsTime = false;
  for (const [at, token] of tokens.entries()) {
    if (is(token, 'open', 'close')) bracketed = is(token, 'open');
    const isOver = aside?.bracketed
      ? !bracketed
      : is(aside?.cue, 'other') && returnsToDialysis(tokens, at, !!dropped.at(-1)?.fact);
    const isItsValue = aside?.cue === tokens[at - 2] && is(tokens[at - 1], 'colon');
    if (is(token, 'other', 'former')) aside = { cue: token, bracketed };
    else if (isOver && !isItsValue) aside = undefined;
    if (aside && (token.fact || is(token, 'number'))) dropped.push(token);
    else keepsTime ||= is(token, 'time');
  }
  // A word that has explained what follows it casts no doubt on the session before it.
  return dropped.length > 0 && keepsTime
    ? [...dropped, ...tokens.filter((token) => is(token, 'other'))]
    : dropped;
}

/** Repeats the cue of a heading such as "Other appointments:" or "Cancelled:" on the rows under it. */
function spreadHeadings(sentences: Sentence[]): Sentence[] {
  let cue: Token | undefined;
  return sentences.map((sentence) => {
    const { tokens } = sentence;
    if (!hasSchedule(tokens)) {
      const isHeading =
        is(tokens.at(-1), 'colon') || (tokens.length <= 2 && !mentions(tokens, 'number', 'plain'));
      const isOther = (token: Token): boolean => is(token, 'other') && !mentions(tokens, ...DIALYSIS_WORDS);
      cue = isHeading
        ? tokens.find((token) => is(token, 'cancelled', 'except') || isOther(token))
        : undefined;
      return sentence;
    }
    if (mentions(tokens, ...DIALYSIS_WORDS)) cue = undefined;
    return cue ? { ...sentence, tokens: [cue, ...tokens] } : sentence;
  });
}

/** Beside a heading such as "February 2027", a month amid unknown words is a name. */
function monthsInNames(tokens: Token[]): Token[] {
  if (hasSchedule(tokens) || mentions(tokens, 'monthUnit')) return [];
  const isAmidWords = (at: number): boolean => is(tokens[at - 1], 'plain') || is(tokens[at + 1], 'plain');
  const isListed = (at: number): boolean => is(tokens[at + 2], 'month');
  return tokens.filter(
    ({ fact }, at) => fact?.kind === 'month' && !fact.year && isAmidWords(at) && !isListed(at),
  );
}

function without(sentences: Sentence[], find: (tokens: Token[]) => Token[]): Sentence[] {
  return sentences.map((sentence) => {
    const dropped = new Set(find(sentence.tokens));
    return { ...sentence, tokens: sentence.tokens.filter((token) => !dropped.has(token)) };
  });
}

/** Removes the dates and times that are about something other than a session. */
export function dropAsides(sentences: Sentence[]): Sentence[] {
  const unstamped = without(spreadHeadings(sentences), (tokens) =>
    tokens.flatMap((_, at) => stamped(tokens, at)),
  );
  const hasFullMonth = unstamped.some(({ tokens }) =>
    tokens.some(({ fact }) => fact?.kind === 'month' && fact.year),
  );
  const relevant = without(hasFullMonth ? without(unstamped, monthsInNames) : unstamped, otherBusiness);
  const punctual = without(relevant, (tokens) => tokens.flatMap((_, at) => beforehand(tokens, at)));
  // When the time to arrive is the only one printed, it is the appointment.
  return punctual.some(({ tokens }) => mentions(tokens, 'time')) ? punctual : relevant;
}
