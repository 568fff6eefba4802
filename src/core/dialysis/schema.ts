import * as z from 'zod';
import { MAX_NOTES_LENGTH, addIssue, between, problem, textUpTo, wholeBetween } from '../validation';
import { MAX_ML, PRESSURES } from './readings';
import { SESSION_TYPES, type Measurements } from './session';

const MAX_LEAD_MIN = 7 * 1440;

const systolic = wholeBetween(60, 260).nullable();
const diastolic = wholeBetween(30, 160).nullable();
const weight = between(20, 300)
  .refine((kg) => Number(kg.toFixed(2)) === kg, problem('dialysis.problems.twoDecimals'))
  .nullable();

/** What a person says about a session, apart from its start and status. Refine it with `checkPressures`. */
export const sessionFields = z.object({
  type: z.enum(SESSION_TYPES),
  durationMin: wholeBetween(1, 1440),
  reminderOn: z.boolean(),
  reminderLeadMin: wholeBetween(0, MAX_LEAD_MIN),
  bpPreSys: systolic,
  bpPreDia: diastolic,
  bpPostSys: systolic,
  bpPostDia: diastolic,
  weightPreKg: weight,
  weightPostKg: weight,
  targetWeightKg: weight,
  fluidRemovedMl: wholeBetween(0, MAX_ML.fluidRemovedMl).nullable(),
  fillMl: wholeBetween(0, MAX_ML.fillMl).nullable(),
  drainMl: wholeBetween(0, MAX_ML.drainMl).nullable(),
  wellness: wholeBetween(1, 5).nullable(),
  notes: textUpTo(MAX_NOTES_LENGTH),
});

/** A blood pressure needs both numbers, the first above the second. */
export function checkPressures(values: Measurements, context: z.RefinementCtx): void {
  for (const [top, bottom] of PRESSURES) {
    const [high, low] = [values[top], values[bottom]];
    if (high === null && low === null) continue;
    if (high === null || low === null)
      addIssue(context, [high === null ? top : bottom], 'dialysis.problems.bothNumbers');
    else if (high <= low) addIssue(context, [top], 'dialysis.problems.systolicAbove');
  }
}
