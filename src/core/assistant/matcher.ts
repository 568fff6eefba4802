import type { Mode } from '../settings';
import type { LocalDate } from '../time';
import { choose } from './choose';
import { topicOf } from './entries';
import type { EntryId } from './entryIds';
import type { Knowledge } from './knowledge';
import type { NamedPeriod } from './language/periods';
import type { NamedMedication } from './medicationNames';
import { createReader } from './reader';

export interface MatchContext {
  mode: Mode;
  today: LocalDate;
  medications: readonly NamedMedication[];
}

export interface Match {
  entry: EntryId;
  topic: EntryId;
  period: NamedPeriod | null;
  medicationIds: string[];
}

export type Matcher = (question: string, context: MatchContext) => Match;

/** Builds a language's index, so keep the result for as long as the language is in use. */
export function createMatcher(knowledge: Knowledge): Matcher {
  const read = createReader(knowledge);
  return (question, { mode, today, medications }) => {
    const reading = read(question, today, medications);
    const entry = choose(reading, mode);
    return { entry, topic: topicOf(entry), period: reading.period, medicationIds: reading.medicationIds };
  };
}
