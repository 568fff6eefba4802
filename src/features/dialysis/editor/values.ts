import type { UseFormReturn } from 'react-hook-form';
import type { SessionDraft } from '../../../core/dialysis/draft';
import { litresMeant, type Volume } from '../../../core/dialysis/readings';
import { USUAL_REPEAT_DAYS } from '../../../core/dialysis/series';
import type { Measurements, SessionType } from '../../../core/dialysis/session';
import { plainDigits } from '../../../core/numbers';
import { addDays } from '../../../core/time';
import type { Reader } from '../../../design';
import { typedDate, type Format, type Wording } from '../../../i18n';

export type Measure = Exclude<keyof Measurements, 'wellness'>;

/** The form, with numbers, dates and times as typed. */
export interface SessionValues
  extends
    Record<Measure | 'date' | 'time' | 'durationMin' | 'until', string>,
    Pick<SessionDraft, 'type' | 'reminderOn' | 'reminderLeadMin' | 'wellness' | 'notes' | 'chosenStatus'> {
  repeats: boolean;
  weekdays: number[];
  moreTimes: { time: string }[];
}

export type SessionForm = UseFormReturn<SessionValues, unknown, SessionDraft>;

/** Exchanges are daily. Hemodialysis days differ by clinic, so none is chosen for the person. */
export const USUAL_WEEKDAYS: Record<SessionType, number[]> = { hemo: [], peritoneal: [1, 2, 3, 4, 5, 6, 7] };

export function toValues(draft: SessionDraft, format: Format): SessionValues {
  const { type, reminderOn, reminderLeadMin, wellness, notes, chosenStatus, repeat } = draft;
  const typed = format.typedNumber;
  return {
    type,
    reminderOn,
    reminderLeadMin,
    wellness,
    notes,
    chosenStatus,
    date: typedDate(draft.date, format),
    time: format.time(draft.time),
    durationMin: typed(draft.durationMin),
    repeats: repeat !== null,
    weekdays: repeat?.weekdays ?? USUAL_WEEKDAYS[type],
    moreTimes: repeat?.moreTimes.map((time) => ({ time: format.time(time) })) ?? [],
    until: typedDate(repeat?.until ?? addDays(draft.date, USUAL_REPEAT_DAYS), format),
    bpPreSys: typed(draft.bpPreSys),
    bpPreDia: typed(draft.bpPreDia),
    bpPostSys: typed(draft.bpPostSys),
    bpPostDia: typed(draft.bpPostDia),
    weightPreKg: typed(draft.weightPreKg),
    weightPostKg: typed(draft.weightPostKg),
    targetWeightKg: typed(draft.targetWeightKg),
    fluidRemovedMl: typed(draft.fluidRemovedMl),
    fillMl: typed(draft.fillMl),
    drainMl: typed(draft.drainMl),
  };
}

/** With both a fill and a drain the fluid is derived, so the form has no field for it. */
export function derivesFluid(type: SessionType, fill: string, drain: string): boolean {
  return type === 'peritoneal' && fill.trim() !== '' && drain.trim() !== '';
}

/** "120/80" in the first field fills both. */
function readPressure(
  values: SessionValues,
  top: Measure,
  bottom: Measure,
  read: Reader,
): [number | null, number | null] {
  const both = values[bottom].trim() ? null : /^([^/]+)\/([^/]+)$/.exec(plainDigits(values[top]));
  return [read.whole(top, both?.[1] ?? values[top]), read.whole(bottom, both?.[2] ?? values[bottom])];
}

export function readMeasurements(values: SessionValues, read: Reader, { t, format }: Wording): Measurements {
  function volume(field: Volume): number | null {
    const ml = litresMeant(values[field], field, format.locale);
    if (ml === null) return read.whole(field, values[field]);
    return read.refuse(field, t('dialysis.doubt.litres', { typed: ml / 1000, ml }));
  }

  const hemo = values.type === 'hemo';
  const [bpPreSys, bpPreDia] = readPressure(values, 'bpPreSys', 'bpPreDia', read);
  const [bpPostSys, bpPostDia] = readPressure(values, 'bpPostSys', 'bpPostDia', read);
  return {
    bpPreSys,
    bpPreDia,
    bpPostSys,
    bpPostDia,
    weightPreKg: read.number('weightPreKg', values.weightPreKg),
    weightPostKg: read.number('weightPostKg', values.weightPostKg),
    targetWeightKg: hemo ? read.number('targetWeightKg', values.targetWeightKg) : null,
    fluidRemovedMl: derivesFluid(values.type, values.fillMl, values.drainMl)
      ? null
      : volume('fluidRemovedMl'),
    fillMl: hemo ? null : volume('fillMl'),
    drainMl: hemo ? null : volume('drainMl'),
    wellness: values.wellness,
  };
}

export function readTiming(values: SessionValues, read: Reader): object {
  return {
    date: read.date('date', values.date),
    time: read.time('time', values.time),
    repeat: values.repeats
      ? {
          weekdays: values.weekdays,
          moreTimes: values.moreTimes.map(({ time }, index) => read.time(`moreTimes.${index}.time`, time)),
          until: read.date('until', values.until),
        }
      : null,
  };
}

export function readDraft(values: SessionValues, read: Reader, wording: Wording): unknown {
  return {
    ...values,
    ...readTiming(values, read),
    ...readMeasurements(values, read, wording),
    durationMin: read.whole('durationMin', values.durationMin),
  };
}

export function fieldOfIssue(path: string): string {
  return path.replace(/^repeat\./, '').replace(/^moreTimes\.\d+$/, '$&.time');
}
