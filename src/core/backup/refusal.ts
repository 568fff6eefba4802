import type * as z from 'zod';
import type { Records } from './backup';

export interface BadField {
  /** Absent for a field outside the lists. `number` counts from 1. */
  record?: { list: keyof Records; number: number; name: string | null };
  /** Null when the record as a whole is not one. */
  field: string | null;
  value: unknown;
  fault: z.core.$ZodIssue | 'repeatedId' | 'noMedication';
}

export type Refusal =
  | { cause: 'tooLarge' | 'empty' | 'cutOff' | 'damaged' | 'foreign' | 'tooManyMedications' }
  | { cause: 'newer'; version: number }
  | ({ cause: 'badField' } & BadField);

export class BackupRefused extends Error {
  constructor(readonly refusal: Refusal) {
    super(`Backup refused: ${refusal.cause}`);
  }
}
