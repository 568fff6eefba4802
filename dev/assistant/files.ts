// Paths are relative to the project's root, where npm and Jest run.
import { readFileSync } from 'node:fs';
import type { EntryId, Knowledge, NamedPeriod } from '../../src/core/assistant';
import type { Language } from '../../src/core/languages';
import type { Mode } from '../../src/core/settings';

export type QuestionSet = 'tuning' | 'held-out';

export interface LabelledQuestion {
  mode: Mode;
  question: string;
  topic: EntryId;
  /** The period that the question names when it is asked on `ASKED_ON`. */
  period?: NamedPeriod;
}

export const ASKED_ON = '2027-01-07';

export function readKnowledge(language: Language): Knowledge {
  return JSON.parse(readFileSync(`src/content/knowledge/${language}.jsonc`, 'utf8'));
}

export function readQuestions(language: Language, set: QuestionSet): LabelledQuestion[] {
  const lines = readFileSync(`test/questions/${language}.${set}.jsonl`, 'utf8').split('\n');
  return lines.filter(Boolean).map((line) => JSON.parse(line));
}
