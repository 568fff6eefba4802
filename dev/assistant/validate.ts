import {
  createMatcher,
  ENTRY_IDS,
  isRecordEntry,
  type EntryId,
  type Knowledge,
} from '../../src/core/assistant';
import { ENTRIES, isUrgent } from '../../src/core/assistant/entries';
import { FIGURES } from '../../src/core/assistant/figures';
import { PLACEHOLDER } from '../../src/core/assistant/knowledge';
import { WORD_CONCEPTS } from '../../src/core/assistant/language/concepts';
import { phrasesOf } from '../../src/core/assistant/language/spelling';
import { plainDigits } from '../../src/core/numbers';
import { MODES } from '../../src/core/settings';
import { ASKED_ON } from './files';

const FEWEST_PATTERNS = 12;
const LONGEST_CHIP = 60;
// Some languages write "once a day" or "twice a year" with a digit.
const EVERYDAY_NUMBERS = ['1', '2'];

const lacking = (wanted: readonly string[], present: readonly string[]): string[] =>
  [...new Set(wanted)].filter((item) => !present.includes(item));
const placeholdersIn = (answer: string): string[] =>
  [...answer.matchAll(PLACEHOLDER)].map(([, name = '']) => name);
const numbersIn = (answer: string): string[] =>
  plainDigits(answer.replace(PLACEHOLDER, '')).match(/\d+/g) ?? [];

function differences(what: string, wanted: readonly string[], present: readonly string[]): string[] {
  return [
    ...lacking(wanted, present).map((item) => `${what} "${item}" is missing`),
    ...lacking(present, wanted).map((item) => `${what} "${item}" is not expected`),
  ];
}

function shapeProblems({ spelling, periods, concepts, entries }: Knowledge, english: Knowledge): string[] {
  const filledConcepts = Object.entries(concepts).flatMap(([concept, list]) => (list ? [concept] : []));
  return [
    ...differences('spelling field', Object.keys(english.spelling), Object.keys(spelling)),
    ...differences('periods field', Object.keys(english.periods), Object.keys(periods)),
    ...differences('month', Object.keys(english.periods.monthNames), Object.keys(periods.monthNames)),
    ...differences('concept', WORD_CONCEPTS, filledConcepts),
    ...differences('entry', ENTRY_IDS, Object.keys(entries)),
    ...phrasesOf(spelling.rewrites)
      .filter((pair) => !/^[^>]+>[^>]+$/.test(pair))
      .map((pair) => `rewrite "${pair}" is not "from>to"`),
  ];
}

function questionProblems(id: EntryId, { entries }: Knowledge): string[] {
  const { question, patterns } = entries[id];
  const problems: string[] = [];
  if (!question || question.length > LONGEST_CHIP)
    problems.push(`the chip needs 1 to ${LONGEST_CHIP} characters`);
  if (!ENTRIES[id].narrows && new Set(patterns).size < FEWEST_PATTERNS)
    problems.push(`fewer than ${FEWEST_PATTERNS} patterns`);
  return problems;
}

function answerProblems(id: EntryId, knowledge: Knowledge, english: Knowledge): string[] {
  if (isRecordEntry(id)) return [];
  const { answer } = knowledge.entries[id];
  if (!answer) return ['the answer is missing'];
  const original = english.entries[id].answer;
  return [
    ...differences('placeholder', placeholdersIn(original), placeholdersIn(answer)),
    ...lacking(placeholdersIn(answer), Object.keys(FIGURES)).map((name) => `no figure is called "${name}"`),
    ...lacking(numbersIn(answer), [...numbersIn(original), ...EVERYDAY_NUMBERS]).map(
      (number) => `${number} is written out, and figures belong in placeholders`,
    ),
  ];
}

function matchProblems(knowledge: Knowledge): string[] {
  const match = createMatcher(knowledge);
  return MODES.flatMap((mode) => {
    const entryFor = (question: string): EntryId =>
      match(question, { mode, today: ASKED_ON, medications: [] }).entry;
    return ENTRY_IDS.flatMap((id) => {
      const { question, patterns } = knowledge.entries[id];
      const strayChips = entryFor(question) === id ? [] : [question];
      const strayUrgent = isUrgent(id) ? patterns.filter((pattern) => !isUrgent(entryFor(pattern))) : [];
      return [...strayChips, ...strayUrgent].map(
        (text) => `${id}: "${text}" gets ${entryFor(text)} in ${mode} mode`,
      );
    });
  });
}

/** Everything that keeps a language file from being complete, in step with English, and true to its chips. */
export function problemsOf(knowledge: Knowledge, english: Knowledge): string[] {
  const shape = shapeProblems(knowledge, english);
  if (shape.length > 0) return shape;
  const content = ENTRY_IDS.flatMap((id) =>
    [...questionProblems(id, knowledge), ...answerProblems(id, knowledge, english)].map(
      (problem) => `${id}: ${problem}`,
    ),
  );
  return [...content, ...matchProblems(knowledge)];
}
