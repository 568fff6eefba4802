import type { Language } from '../../languages';
import type { MaybeToken, Token } from '../text/token';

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

function matchAt(tokens: Token[], start: number, slots: Slot[]): { parts: Parts; end: number } | undefined {
  const parts: Parts = {};
  let end = start;
  const matches = slots.every((slot) => {
    const token = tokens[end];
    if (!token || !slot.tags.some((tag) => token.meanings[tag] !== undefined)) return slot.optional;
    parts[slot.name] = token;
    end++;
    return true;
  });
  return matches ? { parts, end } : undefined;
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
    const tokens = line.slice();
    for (let start = 0; start < tokens.length;) {
      const size = tokens.length;
      choices.some((slots) => replaceAt(tokens, start, slots, setting));
      // What has just been joined may join again, as in a list of weekdays.
      if (tokens.length >= size) start += 1 + tokens.length - size;
    }
    return tokens;
  };
}

export function isWrittenIn({ languages }: Setting, ...wanted: Language[]): boolean {
  return wanted.some((language) => languages.includes(language));
}

export function writesYearFirst(setting: Setting): boolean {
  return isWrittenIn(setting, 'zh', 'ja', 'ko');
}
