import { v5 as uuidFromName } from 'uuid';
import type { DoseUnit, Medication } from '../medications/medication';
import type { DoseTime } from '../medications/schedule';
import type { Instant } from '../time';

export const DOSE_STATUSES = ['pending', 'taken', 'skipped', 'missed'] as const;
export type DoseStatus = (typeof DOSE_STATUSES)[number];

export interface Dose extends DoseTime {
  id: string;
  medicationId: string;
  status: DoseStatus;
  /** Missed by the 4-hour rule, and not by the person's own word. */
  notLogged: boolean;
  takenAt: Instant | null;
  amount: number;
  doseUnit: DoseUnit | null;
  /** What this log really took from stock, and so what undoing it returns. */
  stockTaken: number;
  /** Where the 4-hour rule counts from, for a dose that appeared after its time. */
  graceFrom: Instant | null;
  snoozedUntil: Instant | null;
  /** A missed dose that the person cleared from Today. */
  dismissed: boolean;
  /** When a person last set its status. Null while only the app has. */
  updatedAt: Instant | null;
}

// Stored ids depend on this value and on `slotKey`.
const DOSE_NAMESPACE = '6f1d3c0e-8a54-4b7e-9c21-5d0b7e4a9f36';

export function slotKey({ scheduledAt, localDate, slot }: DoseTime): string {
  return slot === null ? String(scheduledAt) : `${localDate} ${slot}`;
}

/** The same dose has the same id on every phone and in every time zone. */
export function doseId(medicationId: string, time: DoseTime): string {
  return uuidFromName(`${medicationId} ${slotKey(time)}`, DOSE_NAMESPACE);
}

/** Whether a person has answered for it. */
export function isLogged({ status, notLogged }: Dose): boolean {
  return status !== 'pending' && !notLogged;
}

export function newDose(medication: Medication, time: DoseTime): Dose {
  return {
    ...time,
    id: doseId(medication.id, time),
    medicationId: medication.id,
    status: 'pending',
    notLogged: false,
    takenAt: null,
    amount: medication.doseAmount,
    doseUnit: medication.doseUnit,
    stockTaken: 0,
    graceFrom: null,
    snoozedUntil: null,
    dismissed: false,
    updatedAt: null,
  };
}
