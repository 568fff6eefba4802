import type { ArticleTopic, Urgency } from './article';

export type Unit = 'mg' | 'mcg' | 'g' | 'mL' | 'pgPerMl' | 'pmolPerL' | 'ngPerDl' | 'nmolPerL' | 'percent';

/** A number or a range. One with no unit is a count or a time, whose noun each language inflects itself. */
export interface Figure {
  from: number;
  to?: number;
  unit?: Unit;
}

export interface Span {
  from: number;
  to: number;
  period: 'weeks' | 'months' | 'years';
}

export interface Source {
  name: string;
  year: number | null;
  isProductLabel?: boolean;
}

export interface EffectOutline {
  effect: string;
  onset: Span;
  full?: Span | { overYears: number };
  permanent?: boolean;
}

/** An article without its words. Each string in a list names a passage of that section. */
export interface ArticleOutline extends ArticleTopic {
  overview: string[];
  warnings: string[];
  doses: [label: string, range: string, source: Source][];
  doseNotes: string[];
  timeline: EffectOutline[];
  timelineNotes: string[];
  monitoring: string[];
  kidney: string[];
  redFlags: Partial<Record<Urgency, string[]>>;
  /** Names under which Vietnamese sources list this form. */
  vietnamBrands: string[];
  /** Sources besides those of the dose rows. */
  sources: Source[];
}

export interface LibraryCatalogue {
  figures: Record<string, Figure>;
  articles: ArticleOutline[];
}

/** One language's passages, by section and then by name. */
export type LibraryWords = Record<string, Record<string, string>>;
