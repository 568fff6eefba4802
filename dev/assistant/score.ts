// Checks one language file and scores its questions. docs/assistant.md describes the options.
import { parseArgs } from 'node:util';
import { createMatcher, ENTRY_IDS, type Knowledge } from '../../src/core/assistant';
import { choose, rank } from '../../src/core/assistant/choose';
import { cueStrength } from '../../src/core/assistant/cues';
import { ENTRIES, topicOf } from '../../src/core/assistant/entries';
import { createReader, type Reading } from '../../src/core/assistant/reader';
import { languageOf, type Language } from '../../src/core/languages';
import { MODES, type Mode } from '../../src/core/settings';
import { ASKED_ON, readKnowledge, readQuestions, type LabelledQuestion } from './files';
import { grade, meetsBar } from './grade';
import { problemsOf } from './validate';

const percent = (share: number): string => `${(100 * share).toFixed(1)}%`;

function explain(reading: Reading, mode: Mode): string {
  const words = reading.found
    .filter(({ tag }) => tag !== 'filler')
    .map(({ tag, start, end }) => `${reading.text.slice(start, end)}=${tag}`);
  const leaders = rank(reading, mode)
    .filter(({ score }) => score > 0)
    .slice(0, 3)
    .map(
      ({ id, score }) =>
        `${id} ${score.toFixed(2)} (cue ${cueStrength(id, reading.concepts)}, unexplained ${percent(reading.strangeness(id))})`,
    );
  const period = reading.period ? `  period ${JSON.stringify(reading.period)}` : '';
  return `    ${words.join(', ')}${period}\n    ${leaders.join('; ')}`;
}

function report(name: string, knowledge: Knowledge, questions: LabelledQuestion[]): boolean {
  const grades = grade(createMatcher(knowledge), questions);
  const read = createReader(knowledge);
  // Of the held-out misses only emergencies are shown, so that nothing else is tuned to them.
  const shown = grades.misses.filter(({ mark }) => name !== 'held-out' || mark === 'unsafe');
  for (const { asked, got, mark } of shown) {
    console.log(
      `${mark.toUpperCase()} [${asked.mode}] ${asked.question} => ${got.entry}, wanted ${asked.topic}`,
    );
    console.log(explain(read(asked.question, ASKED_ON, []), asked.mode));
  }
  console.log(
    `${name}: ${percent(grades.right)} right, ${percent(grades.wrong)} wrong, ${grades.missedEmergencies} emergencies missed, of ${questions.length}`,
  );
  return meetsBar(grades);
}

function patternsAsQuestions({ entries }: Knowledge): LabelledQuestion[] {
  return ENTRY_IDS.flatMap((id) =>
    entries[id].patterns.map((question) => ({ mode: ENTRIES[id].mode, question, topic: topicOf(id) })),
  );
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    'held-out': { type: 'boolean' },
    patterns: { type: 'boolean' },
    ask: { type: 'string', multiple: true },
    mode: { type: 'string' },
  },
});

function run(language: Language): boolean {
  const knowledge = readKnowledge(language);
  if (options.ask) {
    const mode = MODES.find((name) => name === options.mode) ?? 'regular';
    const read = createReader(knowledge);
    for (const question of options.ask) {
      const reading = read(question, ASKED_ON, []);
      console.log(`${question} => ${choose(reading, mode)}\n${explain(reading, mode)}`);
    }
    return true;
  }
  const problems = problemsOf(knowledge, readKnowledge('en'));
  for (const problem of problems) console.log(`PROBLEM ${problem}`);
  const set = options['held-out'] ? 'held-out' : 'tuning';
  const passed = options.patterns
    ? report('patterns', knowledge, patternsAsQuestions(knowledge))
    : report(set, knowledge, readQuestions(language, set));
  return passed && problems.length === 0;
}

const language = languageOf(positionals[0] ?? '');
if (!language)
  console.log('usage: score.ts <language> [--held-out | --patterns | --ask <question> [--mode <mode>]]');
process.exitCode = language && run(language) ? 0 : 1;
