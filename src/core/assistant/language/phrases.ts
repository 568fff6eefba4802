import { phrasesOf, type Normalise, type PhraseList, type Spelling } from './spelling';
import { isMeantHoweverTyped, type IsMeant } from './typing';

export interface Found<Tag> {
  tag: Tag;
  start: number;
  end: number;
}

export interface PhraseFinder<Tag> {
  /** The normalised phrases of the tags that pass the test. */
  phrasesWhere: (test: (tag: Tag) => boolean) => string[];
  /** The listed phrases in a normalised text. A phrase hides the shorter ones inside it. */
  find: (text: string, isMeant?: IsMeant) => Found<Tag>[];
}

interface Phrase<Tag> {
  tag: Tag;
  source: string;
  text: string;
  openStart: boolean;
  openEnd: boolean;
  /** The next phrase with the same opening characters. */
  next: Phrase<Tag> | undefined;
}

const SPACE = 32;
const SHORTEST_WITH_AFFIX = 3;
const KEY_LENGTH = 3;

const isLatin = (code: number): boolean => code < 128;
const extendKey = (key: number, code: number): number => (key * 1021 + code) & 0x3fffffff;

function keyOf(text: string): number {
  let key = 0;
  for (let at = 0; at < KEY_LENGTH && at < text.length; at++) key = extendKey(key, text.charCodeAt(at));
  return key;
}

function wordStart(text: string, at: number): number {
  return text.lastIndexOf(' ', at) + 1;
}

function wordEnd(text: string, at: number): number {
  const space = text.indexOf(' ', at);
  return space < 0 ? text.length : space;
}

/** `all` is in order of start, and longest first within one start. */
function outermost<Tag>(all: Found<Tag>[]): Found<Tag>[] {
  let last: Found<Tag> | undefined;
  return all.filter((found) => {
    const isHidden = last && (found.end < last.end || (found.end === last.end && found.start > last.start));
    if (!isHidden) last = found;
    return !isHidden;
  });
}

export function createPhraseFinder<Tag>(
  lists: [Tag, PhraseList][],
  spelling: Spelling,
  normalise: Normalise,
): PhraseFinder<Tag> {
  const { spaces } = spelling;
  const prefixes = new Set(normalise(phrasesOf(spelling.prefixes)));
  const suffixes = new Set(normalise(phrasesOf(spelling.suffixes)));
  const written = lists.flatMap(([tag, list]) => phrasesOf(list).map((source) => ({ tag, source })));
  const phrases = normalise(written.map(({ source }) => source));

  const byOpening = new Map<number, Phrase<Tag>>();
  written.forEach(({ tag, source }, index) => {
    const text = phrases[index];
    if (!text) return;
    const openStart = source.startsWith('*') || !(spaces || isLatin(text.charCodeAt(0)));
    const openEnd = source.endsWith('*') || !(spaces || isLatin(text.charCodeAt(text.length - 1)));
    const key = keyOf(text);
    byOpening.set(key, { tag, source, text, openStart, openEnd, next: byOpening.get(key) });
  });

  function fits(text: string, start: number, phrase: Phrase<Tag>): boolean {
    if (!text.startsWith(phrase.text, start)) return false;
    const end = start + phrase.text.length;
    const before = phrase.openStart ? '' : text.slice(wordStart(text, start), start);
    const after = phrase.openEnd ? '' : text.slice(end, wordEnd(text, end));
    if (phrase.text.length < SHORTEST_WITH_AFFIX) return !before && !after;
    return (!before || prefixes.has(before)) && (!after || suffixes.has(after));
  }

  function collectAt(text: string, start: number, all: Found<Tag>[], isMeant: IsMeant): void {
    const isInsideWord = start > 0 && text.charCodeAt(start - 1) !== SPACE && prefixes.size === 0;
    let key = 0;
    for (let at = start; at < start + KEY_LENGTH && at < text.length; at++) {
      key = extendKey(key, text.charCodeAt(at));
      for (let phrase = byOpening.get(key); phrase; phrase = phrase.next) {
        if ((isInsideWord && !phrase.openStart) || !fits(text, start, phrase)) continue;
        const end = start + phrase.text.length;
        if (isMeant(phrase.source, start, end)) all.push({ tag: phrase.tag, start, end });
      }
    }
  }

  function find(text: string, isMeant: IsMeant = isMeantHoweverTyped): Found<Tag>[] {
    const all: Found<Tag>[] = [];
    for (let start = 0; start < text.length; start++) {
      if (text.charCodeAt(start) !== SPACE) collectAt(text, start, all, isMeant);
    }
    const found = outermost(all.sort((a, b) => a.start - b.start || b.end - a.end));
    return spaces
      ? found.map(({ tag, start, end }) => ({ tag, start: wordStart(text, start), end: wordEnd(text, end) }))
      : found;
  }

  const phrasesWhere = (test: (tag: Tag) => boolean): string[] =>
    written.map(({ tag }, index) => (test(tag) && phrases[index]) || '').filter(Boolean);

  return { phrasesWhere, find };
}
