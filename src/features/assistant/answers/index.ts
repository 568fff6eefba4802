import { answerOf, isRecordEntry, type Knowledge, type RecordEntryId } from '../../../core/assistant';
import { ENTRIES } from '../../../core/assistant/entries';
import { momentAt } from '../../../core/time';
import type { Runtime } from '../../../runtime';
import type { NextStep } from '../nextSteps';
import { markdownOf, type Answerer, type Asked } from './answer';
import {
  answerCompletion,
  answerFluid,
  answerMonthlySummary,
  answerNextSession,
  answerPressure,
  answerWellness,
} from './dialysis';
import {
  answerAdherence,
  answerMedicationList,
  answerNextDose,
  answerStock,
  answerTodayDoses,
} from './medications';

const ANSWERERS: Record<RecordEntryId, Answerer> = {
  'next-dose': answerNextDose,
  'today-doses': answerTodayDoses,
  adherence: answerAdherence,
  stock: answerStock,
  'medication-list': answerMedicationList,
  'next-session': answerNextSession,
  'completion-rate': answerCompletion,
  'bp-average': answerPressure,
  'fluid-removed': answerFluid,
  'wellness-trend': answerWellness,
  'monthly-summary': answerMonthlySummary,
};

export type Question = Omit<Asked, 'moment' | 'wording'>;

export interface Answer {
  /** Markdown. */
  text: string;
  step: NextStep | null;
}

/** A written answer needs no database, so urgent advice comes even when the records cannot be read. */
export async function answerQuestion(
  runtime: Runtime,
  knowledge: Knowledge,
  question: Question,
): Promise<Answer> {
  const { entry } = question;
  const wording = runtime.wording.get();
  if (!isRecordEntry(entry)) {
    const text = answerOf(knowledge, entry, wording.format.number);
    return { text, step: ENTRIES[entry].mode === 'hrt' ? 'library' : null };
  }
  const { clock } = runtime.services;
  const moment = momentAt(clock.now(), clock.zone());
  const answer = await ANSWERERS[entry](runtime, { ...question, moment, wording });
  return { text: markdownOf(answer), step: answer.step };
}
