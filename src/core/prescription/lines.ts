// What a line that names no drug is for.
import type { Lexicon } from './lexicon';
import { recast } from './rewrite';
import { isUnspaced } from './text';
import { has, is, type Kind, only, skip, type Token } from './tokens';

const TIMING: Kind[] = [
  'rate',
  'every',
  'everyAfter',
  'hourly',
  'times',
  'count',
  'dailyCount',
  'part',
  'evening',
  'unsure',
];
const MOST_HEADING_WORDS = 3;

/** One or two letters of Thai or Chinese are found in any name, and prove nothing. */
const telling = (tokens: Token[]): Token[] =>
  tokens.filter(({ key }, index) => key.length > 2 || !is(tokens[index - 1], 'word'));
const firstWord = (tokens: Token[]): Token | undefined =>
  tokens[skip(tokens, 0, 'dash', 'mark', 'open', 'cross', 'and')];

/** The 回 of "1回1錠" gives an amount, not a frequency. */
const isNotPerDose = (token: Token, index: number, tokens: Token[]): boolean =>
  !is(token, 'times') || has(tokens, 'period') || !is(tokens[index + 1], 'number');

function hasSlots(tokens: Token[]): boolean {
  const isSlot = (index: number): boolean => is(tokens[index], 'number') && Number(tokens[index]?.value) <= 4;
  return tokens.some(
    (token, index) => is(token, 'dash', 'plus', 'cross') && isSlot(index - 1) && isSlot(index + 1),
  );
}

export const givesTiming = (tokens: Token[]): boolean =>
  has(telling(tokens).filter(isNotPerDose), ...TIMING) || hasSlots(tokens);
export const givesDirections = (tokens: Token[]): boolean =>
  givesTiming(tokens) || has(telling(tokens), 'verb', 'weekday');

/** Leaves out the Thursday of "Thursday 7 January 2027". */
function withoutDateWeekday(tokens: Token[]): Token[] {
  const day = tokens.findIndex((token) => is(token, 'weekday'));
  const isDated =
    is(tokens[skip(tokens, day + 1, 'comma', 'filler', 'word', 'period')], 'number') ||
    is(tokens[skip(tokens, day + 1, 'comma')], 'date');
  return day >= 0 && isDated && has(tokens, 'date') && !has(tokens, 'form')
    ? tokens.toSpliced(day, 1)
    : tokens;
}

/** A name, date or signature. It ends the directions above it. */
export function isPageFurniture(tokens: Token[]): boolean {
  if (is(firstWord(tokens), 'header')) return !(has(tokens, 'verb') && givesTiming(tokens));
  const continues = is(firstWord(tokens), 'filler', 'start', 'quantity', 'for', 'pause', 'notDaily', 'then');
  return has(tokens, 'header', 'date') && !continues && !givesDirections(withoutDateWeekday(tokens));
}

/** "Mon-Fri 8:00-17:00" */
function isOpeningHours(tokens: Token[]): boolean {
  const isRange = (token: Token, index: number): boolean =>
    is(token, 'dash', 'to') && is(tokens[index - 1], 'weekday');
  return (
    is(firstWord(tokens), 'word') &&
    tokens.some(isRange) &&
    only(tokens, 'number', 'clock').length > 1 &&
    !has(tokens, 'verb', 'form')
  );
}

/** Allergies, lab values and opening hours. */
export function isBesideThePoint(tokens: Token[]): boolean {
  return (
    is(firstWord(tokens), 'notDrug') ||
    (has(tokens, 'labUnit') && !givesDirections(tokens)) ||
    isOpeningHours(tokens)
  );
}

const speaksOfDoses = (tokens: Token[]): boolean =>
  has(telling(tokens), 'verb', 'form', 'unit', 'pause', 'stop', 'cycle');

/** "Weigh yourself every morning", "2주마다 채혈". */
export function isAboutMonitoring(tokens: Token[]): boolean {
  const cue = tokens.findIndex(({ isMonitoring }) => isMonitoring);
  return cue >= 0 && !has(tokens.slice(0, cue), 'gap', 'open', 'weekday') && !speaksOfDoses(tokens);
}

/** A line that opens with an unlisted word, or with dialysis, may not be about the drug above it. */
export function hasUnknownSubject(tokens: Token[], { shortDays }: Lexicon): boolean {
  const subject = tokens[skip(tokens, 0, 'dash', 'mark', 'cross', 'filler', 'to')];
  const isUnlisted = is(subject, 'word') && !shortDays.has(subject?.key ?? '');
  return (isUnlisted || is(tokens[0], 'notDaily')) && !speaksOfDoses(tokens);
}

/** A strength whose name was not made out. The directions under it are not the previous drug's. */
export function isUnreadDrug(tokens: Token[]): boolean {
  return (
    has(tokens, 'unit') &&
    !givesDirections(tokens) &&
    !has(tokens, 'strengthLabel', 'aside', 'open', 'period', 'then', 'notDaily', 'pause')
  );
}

/** A short line that speaks of the drugs under it: "As needed:", "Stopped medicines". */
export function isHeading(tokens: Token[], followsDrug: boolean): boolean {
  const isBracketed = /^[[【<]/.test(tokens[0]?.key ?? '') && is(tokens.at(-1), 'close');
  if (is(tokens.at(-1), 'colon') || (isBracketed && !has(tokens, 'number', 'weekday'))) return true;
  const words = only(tokens, 'word').filter(({ key }) => !isUnspaced(key));
  if (has(tokens, 'number', 'colon', 'date', 'header') || words.length > MOST_HEADING_WORDS) return false;
  // "Mondays" is a heading, but "Sunday Creek Surgery" is not.
  const isTiming =
    words.length === 0 && !has(tokens, 'verb', 'form') && has(tokens, 'weekday', 'unsure', 'rate');
  if (!followsDrug) return isTiming || has(tokens, 'drugLabel', 'start', 'stopped', 'stop');
  if (has(tokens, 'verb', 'weekday', 'period')) return false;
  return has(tokens, 'drugLabel') || (tokens.length === 1 && has(tokens, 'start', 'stopped', 'notDrug'));
}

/** A sentence in words that the lists lack, with no sign that it is about taking a drug. */
export function isProse(tokens: Token[]): boolean {
  const words = only(tokens, 'word');
  const isLabelled = is(firstWord(tokens), 'word', 'notDaily') && has(tokens, 'colon');
  const isWordy = words.length > (words.some(({ key }) => isUnspaced(key)) ? 6 : 2);
  return (isLabelled || isWordy) && !has(telling(tokens), 'verb', 'form', 'unit', 'pause', 'times', 'count');
}

/** Prose cannot set days or times, but a weekday in it still casts doubt on a daily schedule. */
export function asDoubts(tokens: Token[]): Token[] {
  return tokens.flatMap((token, index) => {
    const isSyllable =
      token.key.length === 1 && is(tokens[index - 1], 'word') && is(tokens[index + 1], 'word');
    if (isSyllable || is(token, 'part', 'evening', 'clock')) return [];
    return is(token, 'weekday') ? recast('notDaily', token) : token;
  });
}
