import { readPrescription, type Prescription, type Sourced } from '../prescription';
import { isDoubted, type Reading } from './reading';

/** The prescription in a reading. A number from a doubtful line needs a check, like one from an Arabic line. */
export function prescriptionOf(reading: Reading, uiLocale: string): Prescription {
  const checked = <Value>(field: Sourced<Value> | null): Sourced<Value> | null =>
    field && { ...field, needsCheck: field.needsCheck || isDoubted(field.line, reading) };
  const prescription = readPrescription(reading.text, uiLocale);
  return {
    ...prescription,
    drugs: prescription.drugs.map((drug) => ({
      ...drug,
      strength: checked(drug.strength),
      printedStrength: checked(drug.printedStrength),
      dose: checked(drug.dose),
      schedule: checked(drug.schedule),
      courseDays: checked(drug.courseDays),
    })),
  };
}
