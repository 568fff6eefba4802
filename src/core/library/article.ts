export const ARTICLE_GROUPS = ['feminising', 'masculinising', 'menopausal'] as const;
export type ArticleGroup = (typeof ARTICLE_GROUPS)[number];
export type Hormone = 'estradiol' | 'blocker' | 'progestogen' | 'testosterone';
export type ArticleRoute = 'oral' | 'patch' | 'gel' | 'injection' | 'vaginal';

/** Most urgent first. */
export const URGENCIES = ['emergency', 'sameDay', 'soon'] as const;
export type Urgency = (typeof URGENCIES)[number];

export interface Citation {
  source: string;
  /** Null when the copy that was read carries no date. */
  year: number | null;
  /** Source and year as one line to show. */
  citation: string;
}

export interface DoseRow extends Citation {
  label: string;
  range: string;
}

export interface TimelineEntry {
  effect: string;
  weekFrom: number;
  weekTo: number;
  /** The same span in words, in the unit that the source uses. */
  when: string;
  /** Time to full effect. A null `weekTo` means "later than `weekFrom`". */
  full: { weekFrom: number; weekTo: number | null; when: string } | null;
  /** True only where a source says that the change stays after stopping. */
  permanent: boolean;
}

export interface RedFlags {
  urgency: Urgency;
  action: string;
  signs: string[];
}

export interface ArticleTopic {
  id: string;
  group: ArticleGroup;
  hormone: Hormone;
  route: ArticleRoute;
}

export interface Article extends ArticleTopic {
  names: { group: string; hormone: string; route: string };
  title: string;
  summary: string;
  overview: string[];
  /** The rows must never be shown without the warnings. */
  dosageGuide: { warnings: string[]; rows: DoseRow[]; notes: string[] };
  timeline: TimelineEntry[];
  timelineNotes: string[];
  monitoring: string[];
  kidney: string[];
  redFlags: RedFlags[];
  vietnam: { status: 'reported' | 'unconfirmed'; availability: string; rules: string };
  sources: string[];
  disclaimer: string;
}
