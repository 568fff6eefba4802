import { readRow } from './columns';
import type { Entry } from './entries';
import type { Lexicon } from './lexicon';
import { misreadNonDailyWords } from './misreadings';
import { QUANTITY_RULES } from './quantities';
import { applyRules, recast } from './rewrite';
import { rhythmRules } from './rhythm';
import { SLOT_RULES, timesByAmount } from './shorthand';
import { fastingAsMorning, TIME_OF_DAY_RULES } from './timesOfDay';
import { has, is, splitAfter, type Token } from './tokens';
import { shortDayLists, weekdayRanges } from './weekdays';

/** Whether a sentence runs on over a line break: "twice / a week", "every 2 / weeks". */
function runsOn(line: Token[], next: Token[]): boolean {
  const last = line.at(-1);
  if (is(last, 'number', 'numberWord'))
    return is(line.at(-2), 'every', 'for', 'then') || is(next[0], 'times', 'form');
  if (is(last, 'times', 'count')) return is(next[0], 'per', 'rate', 'every', 'for');
  return is(last, 'every', 'per', 'for', 'to', 'of');
}

function joinLines(lines: Token[][]): Token[] {
  return lines.flatMap((line, index) => {
    const last = line.at(-1);
    return !last || runsOn(line, lines[index + 1] ?? [])
      ? line
      : [...line, { ...recast('gap', last, NaN), key: '|', scale: undefined }];
  });
}

/** Removes "review in 3 months" and "三个月后复查", but keeps directions that run into such words. */
function withoutAsides(tokens: Token[]): Token[] {
  return splitAfter(tokens, 'comma', 'end', 'gap', 'open', 'close').flatMap((clause) => {
    const aside = clause.findIndex((token) => is(token, 'aside', 'notDrug'));
    if (aside < 0) return clause;
    const lead = clause.slice(0, aside);
    const isDirections = has(
      lead,
      'verb',
      'form',
      'times',
      'count',
      'rate',
      'dailyCount',
      'part',
      'evening',
      'weekday',
      'unsure',
      'dash',
    );
    const kept = isDirections ? lead.slice(0, is(lead.at(-1), 'then') ? -1 : undefined) : [];
    return [...kept, ...clause.slice(aside, aside + 1)];
  });
}

/** Removes sentences of general advice, but not one that says when to take something. */
function withoutNotices(line: Token[]): Token[] {
  return splitAfter(line, 'end').flatMap((sentence) => {
    const notice = sentence.findIndex((token) => is(token, 'notice'));
    const isDosing = (tokens: Token[]): boolean =>
      has(tokens, 'verb', 'form') && has(tokens, 'weekday', 'rate', 'period', 'part', 'evening');
    if (notice < 0 || isDosing(sentence.slice(notice))) return sentence;
    const lead = sentence.slice(0, notice);
    return has(lead, 'number', 'count', 'rate') || isDosing(lead) ? lead : [];
  });
}

/** Reduces all that is printed about a drug to rates, counts, amounts, days and times. */
export function directionsOf({ lines, context, columns }: Entry, lexicon: Lexicon): Token[] {
  const rows = columns.length > 0 ? lines.map((line) => readRow(line, columns)) : lines;
  return applyRules(joinLines([...context, ...rows].map(withoutNotices)), [
    withoutAsides,
    shortDayLists(lexicon),
    ...SLOT_RULES,
    timesByAmount(lexicon),
    ...QUANTITY_RULES,
    fastingAsMorning,
    misreadNonDailyWords(lexicon),
    ...rhythmRules(lexicon),
    ...TIME_OF_DAY_RULES,
    weekdayRanges,
  ]);
}
