import { type Column, columnsOf } from './columns';
import {
  asDoubts,
  givesDirections,
  givesTiming,
  isAboutMonitoring,
  isBesideThePoint,
  isHeading,
  isPageFurniture,
  isProse,
  isUnreadDrug,
} from './lines';
import {
  isNumbered,
  type Mention,
  mentionsIn,
  openingStrength,
  type PrintedStrength,
  withoutStrength,
} from './mentions';
import { has, is, splitAfter, type Token } from './tokens';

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

const spelling = (tokens: Token[] = []): string => tokens.map(({ key }) => key).join('');

/** Some pages list the drugs first, and name each again with its directions. */
function listedEarlier(entries: Entry[], { name, strength }: Mention): Entry | undefined {
  const [listed, other] = entries.filter(
    (entry) =>
      entry.name[0]?.key === name[0]?.key &&
      spelling(entry.name) === spelling(name) &&
      (!strength || spelling(strength.tokens) === spelling(entry.strength?.tokens)),
  );
  return listed && !other && ![...listed.context, ...listed.lines].some(givesDirections) ? listed : undefined;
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
    if (isRuledOut(mention) || rulesOut(page.heading)) {
      page.open = null;
      // "Allergies: A 5 mg, B 10 mg" rules out the whole list.
      if (rulesOut(before) && has(before, 'colon')) return;
      continue;
    }
    const listed = listedEarlier(page.entries, mention);
    if (listed) Object.assign(listed, { context: entry.context, lines: [...listed.lines, after] });
    else page.entries.push(entry);
    page.open = listed ?? entry;
  }
}

function addDirections(entry: Entry, tokens: Token[]): void {
  const strength = entry.strength ? null : openingStrength(tokens);
  if (strength) entry.strength = strength;
  entry.lines.push(withoutStrength(tokens, strength));
}

function addOtherLine(page: Page, tokens: Token[], isAboveDrug: boolean): void {
  const { open } = page;
  const columns = columnsOf(tokens);
  const isComplete = open?.lines.some(givesDirections) ?? false;
  if (columns.length > 0 && (!open || has(tokens, 'drugLabel'))) {
    Object.assign(page, { columns, heading: [], open: null });
  } else if (isAboveDrug && isHeading(tokens, open !== null)) {
    Object.assign(page, { heading: tokens.filter((token) => !is(token, 'colon')), open: null });
  } else if (isPageFurniture(tokens) || (isComplete && open?.strength && isUnreadDrug(tokens))) {
    if (isComplete) page.open = null;
  } else if (isBesideThePoint(tokens)) {
    return;
  } else if (open) {
    const own = open.lines.some(givesTiming)
      ? splitAfter(tokens, 'end', 'comma')
          .filter((clause) => !isAboutMonitoring(clause))
          .flat()
      : tokens;
    addDirections(open, isComplete && isProse(tokens) ? asDoubts(own) : own);
  } else if (
    page.entries.length === 0 &&
    (page.above.length > 0 || (givesDirections(tokens) && has(tokens, 'verb', 'times', 'form')))
  ) {
    page.above.push(tokens);
  }
}

/** A Japanese page numbers groups of drugs, and prints the directions once under each group. */
export function shareGroupDirections(entries: Entry[]): Entry[] {
  let shared: Token[][] = [];
  return entries
    .toReversed()
    .map((entry) => {
      const hasOwn = entry.lines.length > 1 || entry.lines.some(givesDirections);
      const lines = hasOwn ? entry.lines : [...entry.lines, ...shared];
      shared = entry.isNumbered ? [] : lines.slice(1);
      return { ...entry, lines };
    })
    .reverse();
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
  const isTimed = (tokens: Token[]): boolean =>
    givesTiming(tokens) || (has(tokens, 'period') && !has(tokens, 'aside'));
  if (first && !second && !first.lines.some(isTimed)) first.lines.push(...page.above);
  return page.entries;
}
