import type { EntryId, RecordEntryId, WrittenEntryId } from './entryIds';
import { FIGURES, type Figure } from './figures';
import type { WordConcept } from './language/concepts';
import type { PeriodWords } from './language/periods';
import type { PhraseList, Spelling } from './language/spelling';

interface Questions {
  /** The entry's chip. */
  question: string;
  /** Other ways to ask it. The fallback's are off-topic questions. */
  patterns: string[];
}

/** One language's file in src/content/knowledge. */
export interface Knowledge {
  spelling: Spelling;
  periods: PeriodWords;
  concepts: Record<WordConcept, PhraseList>;
  entries: Record<RecordEntryId, Questions> & Record<WrittenEntryId, Questions & { answer: string }>;
}

type FormatNumber = (value: number) => string;

export const PLACEHOLDER = /\{\{(\w+)\}\}/g;

function formatFigure(figure: Figure, format: FormatNumber): string {
  if (typeof figure === 'string') return figure;
  if (typeof figure === 'number') return format(figure);
  if (Array.isArray(figure)) return `${format(figure[0])}–${format(figure[1])}`;
  return `${format(figure.systolic)}/${format(figure.diastolic)}`;
}

export function questionOf(knowledge: Knowledge, id: EntryId): string {
  return knowledge.entries[id].question;
}

/** The entry's markdown with its figures filled in. */
export function answerOf(knowledge: Knowledge, id: WrittenEntryId, format: FormatNumber): string {
  return knowledge.entries[id].answer.replace(PLACEHOLDER, (_, name: string) => {
    const figure = FIGURES[name];
    if (figure === undefined) throw new Error(`The answer "${id}" names an unknown figure, "${name}".`);
    return formatFigure(figure, format);
  });
}
