import { range } from '../lists';
import type { Lexicon } from './lexicon';
import { recast, type Rule, rule } from './rewrite';
import { isLetters, isUnspaced } from './text';
import { is, type Kind, skip, type Token, touches } from './tokens';

const isNumeral = (token?: Token): boolean => is(token, 'number', 'numberWord');

const LINKS: Kind[] = ['comma', 'and', 'dash', 'slash', 'plus', 'end'];

/** Without accents, Vietnamese "after" and "from" are spelled like Friday and Wednesday. */
function isPreposition(tokens: Token[], index: number, shortDays: Lexicon['shortDays']): boolean {
  const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token?.kind !== 'filler') return false;
  if (after?.kind === 'notDaily') return !after.key.startsWith(token.key);
  const isListed = (other?: Token): boolean =>
    is(other, ...LINKS) || (other?.kind === 'filler' && shortDays.has(other.key));
  return ![before, after].some(isListed);
}

/** The days listed from `from` on, with any commas, dashes or "and" between them. */
function listAt(tokens: Token[], from: number, shortDays: Lexicon['shortDays']): Token[] {
  const days: Token[] = [];
  let index = from;
  for (let token = tokens[index]; token && days.length < 7; token = tokens[index]) {
    const next = tokens[index + 1];
    const counts =
      is(next, 'times', 'unit') ||
      (is(next, 'form', 'period') && next?.form !== 'injection' && !shortDays.has(next?.key ?? ''));
    const isQuantity = isNumeral(token) ? counts : is(token, 'period') && is(tokens[index - 1], 'number');
    if (!is(token, 'weekday') && (!shortDays.has(token.key) || isQuantity)) break;
    if (isPreposition(tokens, index, shortDays)) break;
    days.push(token);
    index = skip(tokens, index + 1, ...LINKS, 'to');
  }
  return days;
}

/** A short day on its own: "(月)", "nur So". Inside a run of other letters it is just a syllable. */
function standsAlone(tokens: Token[], index: number): boolean {
  const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token || isNumeral(token) || !isLetters(token.key) || is(after, 'word')) return false;
  if (!isUnspaced(token.key)) return is(token, 'word') && token.key.length > 1;
  return (is(before, 'open') && is(after, 'close')) || (before?.scale === 'week' && is(before, 'rate'));
}

/** Reads "月・水・金", "周一、三、五", "thứ 2, 4, 6" and "2ª e 5ª". */
export function shortDayLists({ shortDays }: Lexicon): Rule {
  const joinOrdinals = rule(['number', 'to'], ([number, ending], { after }) => {
    if (is(after, 'number') && touches(ending, after)) return null;
    const key = number.key + ending.key;
    return touches(number, ending) && shortDays.has(key) ? [{ ...recast('word', number, NaN), key }] : null;
  });
  return (printed) => {
    const tokens = joinOrdinals(printed);
    const days = new Set<Token>();
    tokens.forEach((token, index) => {
      const list = listAt(tokens, index, shortDays);
      const opensList = is(token, 'filler') ? is(tokens[index + 1], ...LINKS, 'filler') : !isNumeral(token);
      const isList = list.length > 1 ? opensList : standsAlone(tokens, index);
      if (isList) list.forEach((day) => days.add(day));
    });
    return tokens.map((token) =>
      days.has(token) ? recast('weekday', token, shortDays.get(token.key)) : token,
    );
  };
}

function daysFrom(first: Token, last: Token): Token[] {
  const length = ((last.value - first.value + 7) % 7) + 1;
  return range(length).map((offset) => recast('weekday', first, ((first.value + offset - 1) % 7) + 1));
}

/** "Monday to Friday". A dash between just two days is a range only for the working week. */
export const weekdayRanges: Rule = (tokens) =>
  rule(['weekday', ['to', 'dash'], 'weekday'], ([first, link, last]) => {
    if (is(link, 'to')) return daysFrom(first, last);
    const isList =
      tokens.filter((token) => is(token, 'weekday')).length > 2 ||
      tokens.some(({ count, scale }) => scale === 'week' && count === 2);
    if (isList) return null;
    return first.value === 1 && last.value >= 5 ? daysFrom(first, last) : [recast('unsure', link)];
  })(tokens);
