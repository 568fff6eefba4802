import type { Figure, LibraryWords } from './catalogue';

/** "1.000 mg" could be read as one milligram, so only longer numbers are grouped. */
const GROUPED_FROM = 10_000;

export interface Writer {
  passage: (section: string, name: string, values?: Record<string, string>) => string;
  figure: (figure: Figure) => string;
}

/** Joins a language's words to the shared figures. Throws rather than print a passage with a gap. */
export function createWriter(figures: Record<string, Figure>, words: LibraryWords, locale: string): Writer {
  const plain = new Intl.NumberFormat(locale, { useGrouping: false });
  const grouped = new Intl.NumberFormat(locale);
  const number = (value: number): string => (value < GROUPED_FROM ? plain : grouped).format(value);

  function figure({ from, to, unit }: Figure): string {
    const n = to === undefined ? number(from) : `${number(from)}–${number(to)}`;
    return unit ? passage('unit', unit, { n }).replaceAll(' ', '\u00a0') : n;
  }

  function namedFigure(name: string): string {
    const found = figures[name];
    if (!found) throw new Error(`The library has no figure "${name}".`);
    return figure(found);
  }

  function passage(section: string, name: string, values: Record<string, string> = {}): string {
    const text = words[section]?.[name];
    if (!text) throw new Error(`The library has no passage "${section}.${name}".`);
    return text.replace(/\{\{(\w+)\}\}/g, (_, key: string) => values[key] ?? namedFigure(key));
  }

  return { passage, figure };
}
