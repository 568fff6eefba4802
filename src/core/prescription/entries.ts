import { type Column, columnsOf } from './columns';
import { isNumbered, type Mention, mentionsIn, openingStrength, type PrintedStrength } from './mentions';
import { has, is, type Kind, skip, type Token } from './tokens';

/** A drug with everything that the page says about it. */
export interface Entry {
  name: Token[];
  strength: PrintedStrength | null;
  /** The rest of the drug's own line, then the lines under it. */
  lines: Token[][];
  /** What stands before the name, and the heading over it. */
  context: Token[][];
  columns: Column[];
  isNumbered: boolean;
}

interface Page {
  entries: Entry[];
  /** The drug that the next line of directions belongs to. */
  open: Entry | null;
  heading: Token[];
  columns: Column[];
  /** Directions above the first drug, as on some pharmacy labels. */
  above: Token[][];
}

const TIMING: Kind[] = [
  'rate',
  'every',
  'everyAfter',
  'times',
  'count',
  'dailyCount',
  'part',
  'evening',
  'unsure',
];

/** One or two letters of Thai or Chinese are found in any name, and prove nothing. */
const telling = (tokens: Token[]): Token[] =>
  tokens.filter(({ key }, index) => key.length > 2 || !is(tokens[index - 1], 'word'));
const givesDirections = (tokens: Token[]): boolean => has(telling(tokens), 'verb', ...TIMING);
const rulesOut = (tokens: Token[]): boolean => has(tokens, 'notDrug', 'stopped', 'stop');

function isRuledOut({ before, after }: Mention): boolean {
  const lastWord = before.findLast((token) => is(token, 'notDrug', 'stopped', 'stop', 'start'));
  if (lastWord) return !is(lastWord, 'start');
  const stopped = after.findIndex((token) => is(token, 'stopped'));
  const isAdvice =
    is(after[stopped + 1], 'word', 'filler') &&
    givesDirections(after.slice(0, stopped)) &&
    !has(after.slice(stopped), 'date');
  return (stopped >= 0 && !isAdvice) || (rulesOut(after) && !givesDirections(after) && !has(after, 'number'));
}

function isPageFurniture(tokens: Token[]): boolean {
  const first = tokens.findIndex((token) => is(token, 'header', 'date'));
  if (first < 0) return false;
  if (first === 0 && is(tokens[0], 'header')) return true;
  return !givesDirections(tokens) && !has(tokens, 'weekday', 'start', 'quantity', 'for', 'pause', 'notDaily');
}

function addMentions(page: Page, tokens: Token[], mentions: Mention[]): void {
  for (const mention of mentions) {
    const { name, strength, before, after } = mention;
    if (has(before, 'start', 'drugLabel') && rulesOut(page.heading)) page.heading = [];
    const lead = before.slice(isNumbered(before) ? before.findIndex((token) => is(token, 'number')) + 1 : 0);
    const entry = {
      name,
      strength,
      lines: [after],
      context: [lead, page.heading],
      columns: page.columns,
      isNumbered: isNumbered(tokens),
    };
    page.open = isRuledOut(mention) || rulesOut(page.heading) ? null : entry;
    if (page.open) page.entries.push(entry);
    // "Allergies: A 5 mg, B 10 mg" rules out the whole list.
    else if (rulesOut(before) && has(before, 'colon')) return;
  }
}

function addDirections(entry: Entry, tokens: Token[]): void {
  const strength = entry.strength ? null : openingStrength(tokens);
  if (strength) entry.strength = strength;
  entry.lines.push(strength ? [...tokens.slice(0, strength.from), ...tokens.slice(strength.to)] : tokens);
}

/** A short line that speaks of the drugs under it: "As needed:", "Stopped medicines". */
function isHeading(page: Page, tokens: Token[]): boolean {
  const endsOpen =
    is(tokens.at(-1), 'colon') || (/^[[【<]/.test(tokens[0]?.key ?? '') && is(tokens.at(-1), 'close'));
  if (endsOpen) return true;
  if (
    has(tokens, 'number', 'colon', 'date', 'header') ||
    tokens.filter((token) => is(token, 'word')).length > 3
  )
    return false;
  return has(tokens, 'drugLabel')
    ? !page.open || !has(tokens, 'verb', 'weekday', 'period')
    : (has(tokens, 'start') && !givesDirections(tokens) && !has(tokens, 'weekday')) ||
        (!page.open && has(tokens, 'stopped', 'stop', 'weekday', 'unsure', 'rate'));
}

function addOtherLine(page: Page, tokens: Token[], isAboveDrug: boolean): void {
  const columns = columnsOf(tokens);
  if (columns.length > 0 && (!page.open || has(tokens, 'drugLabel'))) {
    Object.assign(page, { columns, heading: [], open: null });
  } else if (isAboveDrug && isHeading(page, tokens)) {
    Object.assign(page, { heading: tokens, open: null });
  } else if (isPageFurniture(tokens)) {
    if (page.open?.lines.some(givesDirections)) page.open = null;
  } else if (
    is(tokens[skip(tokens, 0, 'dash', 'mark', 'open', 'cross')], 'notDrug') ||
    (has(tokens, 'labUnit') && !givesDirections(tokens))
  ) {
    return;
  } else if (page.open) addDirections(page.open, tokens);
  else if (page.entries.length === 0 && (page.above.length > 0 || givesDirections(tokens)))
    page.above.push(tokens);
}

/** Finds the drugs on a page, and gives each the lines that belong to it. */
export function entriesOf(lines: Token[][]): Entry[] {
  const page: Page = { entries: [], open: null, heading: [], columns: [], above: [] };
  const mentions = lines.map((tokens, index) => mentionsIn(tokens, lines[index + 1] ?? []));
  lines.forEach((tokens, index) => {
    const named = mentions[index] ?? [];
    if (named.length > 0) addMentions(page, tokens, named);
    else addOtherLine(page, tokens, Boolean(mentions[index + 1]?.length));
  });
  const [first, second] = page.entries;
  if (first && !second && !first.lines.some((tokens) => has(tokens, ...TIMING)))
    first.lines.push(...page.above);
  return page.entries;
}
