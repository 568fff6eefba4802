import { readPrescription, type Prescription, type ReadDrug, type Sourced } from '../prescription';
import { hasArabic } from '../prescription/text';
import { isDoubted, type Reading } from './reading';

/** The text from a drug's name down to a value. A misread line on the way may be another drug, whose value it is. */
function passage(text: string, { name }: ReadDrug, { line }: Sourced<unknown>): string {
  const start = text.indexOf(name.line);
  const end = text.indexOf(line.slice(line.lastIndexOf('\n') + 1), start);
  return end > start ? text.slice(start + name.line.length, end) : '';
}

function withDoubts(drug: ReadDrug, reading: Reading): ReadDrug {
  function checked<Value>(field: Sourced<Value> | null): Sourced<Value> | null {
    if (!field) return null;
    const isUnsure = isDoubted(field.line, reading) || isDoubted(passage(reading.text, drug, field), reading);
    // An Arabic line counts even with no digit in it: the 3 of "every ٣ weeks" can come back as a letter.
    return { ...field, needsCheck: isUnsure || hasArabic(field.line) };
  }
  return {
    ...drug,
    strength: checked(drug.strength),
    printedStrength: checked(drug.printedStrength),
    dose: checked(drug.dose),
    schedule: checked(drug.schedule),
    courseDays: checked(drug.courseDays),
  };
}

/** The prescription in a reading, with a check asked for every number that recognition may have got wrong. */
export function prescriptionOf(reading: Reading, uiLocale: string): Prescription {
  const prescription = readPrescription(reading.text, uiLocale);
  return { ...prescription, drugs: prescription.drugs.map((drug) => withDoubts(drug, reading)) };
}
