import type { Moment } from '../time';
import type { Medication, MedicationInput } from './medication';
import { firstInstant } from './schedule';

const TIMING = [
  'scheduleType',
  'times',
  'intervalDays',
  'intervalHours',
  'weekdays',
  'cycleOnDays',
  'cycleOffDays',
  'startDate',
] as const;

function freshTiming(
  input: MedicationInput,
  { now, zone, today }: Moment,
): Pick<Medication, 'anchorAt' | 'scheduledSince' | 'openFrom'> {
  const anchorAt = input.scheduleType === 'everyNHours' ? firstInstant(input, zone) : null;
  return { anchorAt, scheduledSince: now, openFrom: today };
}

type Timing = Pick<MedicationInput, (typeof TIMING)[number]>;

export function sameTiming(a: Timing, b: Timing): boolean {
  return TIMING.every((field) => String(a[field]) === String(b[field]));
}

export function newMedication(id: string, input: MedicationInput, moment: Moment): Medication {
  const { now } = moment;
  return {
    ...input,
    ...freshTiming(input, moment),
    id,
    deletedAt: null,
    createdAt: now,
    updatedAt: now,
    stockUpdatedAt: now,
  };
}

/** `stock` is left out when it was not edited, so that a dose logged meanwhile still counts. */
export type MedicationEdit = Omit<MedicationInput, 'stock'> & { stock?: number | null };

export function editedMedication(saved: Medication, edit: MedicationEdit, moment: Moment): Medication {
  const input = { ...edit, stock: edit.stock === undefined ? saved.stock : edit.stock };
  return {
    ...saved,
    ...input,
    ...(sameTiming(saved, input) ? null : freshTiming(input, moment)),
    ...(saved.endDate !== input.endDate && { scheduledSince: moment.now }),
    stockUpdatedAt: input.stock === saved.stock ? saved.stockUpdatedAt : moment.now,
    updatedAt: moment.now,
  };
}
