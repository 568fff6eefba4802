import { groupBy } from '../lists';
import type { LocalDate } from '../time';
import { alarmOf } from './alarm';
import { ENTRIES, topicOf } from './entries';
import { ENTRY_IDS, type EntryId } from './entryIds';
import type { Knowledge } from './knowledge';
import { DRUG, type Concept } from './language/concepts';
import { createLexicon, gapsBetween } from './language/lexicon';
import { createPeriodReader, type NamedPeriod } from './language/periods';
import type { Found } from './language/phrases';
import { readNumbers } from './language/readings';
import { createNormaliser } from './language/spelling';
import { createTypingCheck } from './language/typing';
import { medicationsNamed, narrowedByForm, type NamedMedication } from './medicationNames';
import { createSimilarityIndex, featuresOf, type Features } from './similarity';
import { strangenessOf } from './strangeness';
import { createWording } from './wording';

export const MAX_QUESTION_LENGTH = 500;

/** What a question says, in terms that no longer depend on its language. */
export interface Reading {
  /** The normalised question, which `found` points into. */
  text: string;
  found: Found<Concept>[];
  /** The entry whose chip was typed out. */
  chip: EntryId | undefined;
  concepts: Set<Concept>;
  similarity: Map<EntryId, number>;
  /** The share of the question that neither the lexicon nor the entry's wording explains. */
  strangeness: (id: EntryId) => number;
  /** Above 0 when the question sounds more like an emergency than like anything else. */
  alarm: () => number;
  period: NamedPeriod | null;
  medicationIds: string[];
}

export type Reader = (question: string, today: LocalDate, medications: readonly NamedMedication[]) => Reading;

const isFiller = ({ tag }: Found<Concept>): boolean => tag === 'filler';
const conceptsOf = (found: Found<Concept>[]): Concept[] =>
  found.map(({ tag }) => tag).filter((tag) => tag !== 'filler');

/** "Stuck in a meeting and never took my tablet": the off-topic word only says why a dose was missed. */
const isExcuse = (concepts: Set<Concept>): boolean =>
  (concepts.has('miss') || concepts.has('forget')) && DRUG.some((concept) => concepts.has(concept));

export function createReader(knowledge: Knowledge): Reader {
  const { spelling, entries, periods } = knowledge;
  const normalise = createNormaliser(spelling);
  const examples = ENTRY_IDS.flatMap((id) =>
    normalise([entries[id].question, ...entries[id].patterns]).map((text, index) => ({
      id,
      text,
      isChip: index === 0,
    })),
  );
  const chips = new Map(examples.filter(({ isChip }) => isChip).map(({ id, text }) => [text, id]));
  const lexicon = createLexicon(
    knowledge,
    normalise,
    examples.map(({ text }) => text),
  );
  const readPeriod = createPeriodReader(periods, spelling, normalise);

  const describe = (text: string, found: Found<Concept>[], implied: Concept[] = []): Features =>
    featuresOf(
      gapsBetween(text, found.filter(isFiller)).join('').trim(),
      conceptsOf(found).concat(implied),
      spelling.grams,
    );
  const groups = groupBy(examples, ({ id }) => (ENTRIES[id].narrows ? topicOf(id) : id));
  const byEntry = new Map([...groups].map(([id, group]) => [id, group.map(({ text }) => text)]));
  const compare = createSimilarityIndex(
    new Map([...byEntry].map(([id, texts]) => [id, texts.map((text) => describe(text, lexicon.find(text)))])),
  );
  const wording = createWording(knowledge, byEntry, lexicon, normalise);
  const asTyped = createTypingCheck(spelling, normalise, wording.prose);

  return (wholeQuestion, today, medications) => {
    const question = wholeQuestion.slice(0, MAX_QUESTION_LENGTH);
    const [typed = ''] = normalise([question]);
    const text = lexicon.correct(typed);
    const found = lexicon.find(text, asTyped(question, text));
    const period = readPeriod(text, today);
    const named = medicationsNamed(typed, medications, lexicon, normalise);

    const concepts = new Set([...conceptsOf(found), ...readNumbers(question, text, found)]);
    if (period && 'days' in period) concepts.add('period');
    if (named.length > 0) concepts.add('drugName').add('ownMedication');
    if (isExcuse(concepts)) concepts.delete('offTopic');

    const meant = found.filter((word) => isFiller(word) || concepts.has(word.tag));
    const strangeness = strangenessOf(text, found, spelling, wording.onTopic);
    return {
      text,
      found,
      chip: chips.get(typed),
      concepts,
      similarity: compare(describe(text, meant, named.length > 0 ? ['medicine'] : [])),
      strangeness: (id) => strangeness(wording.ofEntry(id)),
      alarm: () => alarmOf(text, spelling.grams, wording.tones()),
      period,
      medicationIds: narrowedByForm(named, medications, concepts),
    };
  };
}
