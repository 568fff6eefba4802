import type { UseFormReturn } from 'react-hook-form';
import { USUAL_DURATION_MIN } from '../../../core/dialysis/plan';
import type { SessionType } from '../../../core/dialysis/session';
import type { Answers, Questions } from '../../../core/recognition';
import type { Reader } from '../../../design';
import { typedDate, type Format } from '../../../i18n';

/** The answers, as typed. */
export interface AnswerValues {
  from: string;
  to: string;
  time: string;
  type: SessionType;
  durationMin: string;
  swapDayMonth: boolean;
}

export type AnswersForm = UseFormReturn<AnswerValues, unknown, Answers>;

export function firstValues({ likelyStart, likelyType }: Questions, format: Format): AnswerValues {
  return {
    from: typedDate(likelyStart, format),
    to: '',
    time: '',
    type: likelyType,
    durationMin: format.typedNumber(USUAL_DURATION_MIN[likelyType]),
    swapDayMonth: false,
  };
}

export function readAnswers(values: AnswerValues, read: Reader): Answers {
  return {
    ...values,
    from: read.date('from', values.from),
    to: read.date('to', values.to),
    time: read.time('time', values.time),
    durationMin: read.whole('durationMin', values.durationMin),
  };
}
