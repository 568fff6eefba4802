import type { Language } from '../../languages';
import { is, type MaybeToken, type Tag, type Token } from '../text/token';

export interface Setting {
  languages: Language[];
  thisYear: number;
}

/** One pass over a line. */
export type Step = (tokens: Token[], setting: Setting) => Token[];

export interface Surroundings extends Setting {
  /** The nearest token on that side is number 1. */
  before: (distance?: number) => MaybeToken;
  after: (distance?: number) => MaybeToken;
}

export type Parts = Record<string, MaybeToken>;
type Reader = (parts: Parts, around: Surroundings) => Token | MaybeToken[] | false | undefined;

interface Slot {
  tags: string[];
  name: string;
  optional: boolean;
}

function slotsOf(pattern: string): Slot[] {
  return pattern.split(' ').map((slot) => {
    const [tags = '', name = tags] = slot.replace('?', '').split(':');
    return { tags: tags.split('|'), name, optional: slot.endsWith('?') };
  });
}

const fits = (token: MaybeToken, { tags }: Slot): boolean =>
  tags.some((tag) => token?.meanings[tag] !== undefined);

function matchAt(tokens: Token[], start: number, slots: Slot[]): { parts: Parts; end: number } | undefined {
  const parts: Parts = {};
  let end = start;
  for (const slot of slots) {
    if (fits(tokens[end], slot)) parts[slot.name] = tokens[end++];
    else if (!slot.optional) return undefined;
  }
  return { parts, end };
}

// Most patterns need a tag that the line lacks, and knowing so saves looking for them.
const lineTags = new WeakMap<Token[], Set<string>>();

function couldMatch(line: Token[], slots: Slot[]): boolean {
  const present = lineTags.get(line) ?? new Set(line.flatMap(({ meanings }) => Object.keys(meanings)));
  lineTags.set(line, present);
  return slots.every(({ tags, optional }) => optional || tags.some((tag) => present.has(tag)));
}

/**
 * A step that replaces each match of a pattern with what `read` makes of it, unless that is nothing.
 * In "number:hour dot|colon? number", a slot lists the tags it takes, then its name, and "?" if optional.
 */
export function rule(patterns: string | string[], read: Reader): Step {
  let choices: Slot[][] | undefined;

  function replaceAt(tokens: Token[], start: number, slots: Slot[], setting: Setting): boolean {
    const match = matchAt(tokens, start, slots);
    if (!match) return false;
    const before = (distance = 1): MaybeToken => tokens[start - distance];
    const after = (distance = 1): MaybeToken => tokens[match.end + distance - 1];
    const result = read(match.parts, { ...setting, before, after });
    if (!result) return false;
    tokens.splice(start, match.end - start, ...[result].flat().filter((token) => token !== undefined));
    return true;
  }

  return (line, setting) => {
    choices ??= [patterns].flat().map(slotsOf);
    const possible = choices.filter((slots) => couldMatch(line, slots));
    if (possible.length === 0) return line;
    const tokens = line.slice();
    let changed = false;
    for (let start = 0; start < tokens.length;) {
      const size = tokens.length;
      if (possible.some((slots) => replaceAt(tokens, start, slots, setting))) changed = true;
      // What has just been joined may join again, as in a list of weekdays.
      if (tokens.length >= size) start += 1 + tokens.length - size;
    }
    return changed ? tokens : line;
  };
}

/** Whether dashes join a pair to more of its kind, which makes it part of a list and not a range. */
export function isInChain(tag: Tag, { before, after }: Surroundings): boolean {
  return [before, after].some((side) => is(side(), 'dash') && is(side(2), tag));
}

export function isWrittenIn({ languages }: Setting, ...wanted: Language[]): boolean {
  return wanted.some((language) => languages.includes(language));
}

export function writesYearFirst(setting: Setting): boolean {
  return isWrittenIn(setting, 'zh', 'ja', 'ko');
}
