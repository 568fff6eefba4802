import type { LocalDate } from '../../time';
import { findFacts } from '../grammar';
import { atomsOf, closeGaps } from '../text/fold';
import { languagesOf } from '../text/language';
import { lexiconOf } from '../text/lexicon';
import { is, type Token } from '../text/token';
import { tokenize } from '../text/tokenize';

export interface Sentence {
  /** The printed line that it stands on. */
  line: string;
  row: number;
  tokens: Token[];
}

export const DIALYSIS_WORDS = ['dialysis', 'hemo', 'peritoneal'] as const;

/** Whether a line of prose broke inside a date, a range or a list. */
function runsInto(above: Token[], below: Token[]): boolean {
  const [last, first] = [above.at(-1), below[0]];
  const endsOnLink =
    is(last, 'to', 'and', 'except', 'insteadOf') || (is(last, 'dayBefore') && is(above.at(-2), 'to'));
  const isProse = above.some((token) => is(token, 'number', 'weekday'));
  const splitsDate = is(last, 'number') && is(above.at(-2), 'to', 'and') && is(first, 'monthName');
  const splitsList =
    is(last, 'comma') && is(above.at(-2), 'number', 'weekday') && is(below[1], 'comma', 'and');
  const startsOnLink =
    is(first, 'to') && !is(first, 'evening') && is(below[1], 'number', 'dayBefore', 'weekday', 'monthName');
  return isProse && (endsOnLink || splitsDate || splitsList || startsOnLink);
}

function unwrap(lines: Omit<Sentence, 'row'>[]): Sentence[] {
  const joined: Sentence[] = [];
  for (const { line, tokens } of lines) {
    const above = joined.at(-1);
    if (above && runsInto(above.tokens, tokens)) {
      above.line += ` ${line}`;
      above.tokens.push(...tokens);
    } else joined.push({ line, tokens, row: joined.length });
  }
  return joined;
}

function splitAtStops(tokens: Token[]): Token[][] {
  const parts: Token[][] = [[]];
  tokens.forEach((token, index) => {
    const isLeader = is(tokens[index - 1], 'dot') || is(tokens[index + 1], 'dot');
    if (!is(token, 'stop', 'dot')) parts.at(-1)?.push(token);
    else if (!isLeader) parts.push([]);
  });
  return parts.filter((part) => part.length > 0);
}

export function sentencesOf(text: string, locale: string, today: LocalDate): Sentence[] {
  const lines = text
    .split(/[\n\r]+/)
    .map((line) => line.trim())
    .filter(Boolean);
  const atoms = closeGaps(lines.join('\n')).split('\n').map(atomsOf);
  const setting = { languages: languagesOf(atoms, locale), thisYear: Number(today.slice(0, 4)) };
  const lexicons = setting.languages.map(lexiconOf);
  const tokenized = lines.map((line, row) => ({ line, tokens: tokenize(atoms[row] ?? [], lexicons) }));
  return unwrap(tokenized).flatMap((sentence) =>
    splitAtStops(findFacts(sentence.tokens, setting)).map((tokens) => ({ ...sentence, tokens })),
  );
}
