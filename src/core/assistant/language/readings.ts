import { fold } from '../../text';
import type { Concept, NumberConcept } from './concepts';
import type { Found } from './phrases';

// These only send a question to an urgent answer, and err towards doing so. No answer shows them.
const MANY_PILLS = 8;
const SYSTOLIC = { low: 90, high: 180 };
const HIGH_DIASTOLIC = 120;
const HIGH_POTASSIUM = /(^|[^\d.,])[6-9][.,]\d(?!\d\d)/;
const PRESSURE_READING = /(?:^|\D)([5-9]\d|[12]\d\d)[^\d.,]{1,7}([3-9]\d|1\d\d)(?!\d)/;

function hasExtremePressure(question: string): boolean {
  const reading = PRESSURE_READING.exec(question);
  const [systolic, diastolic] = [Number(reading?.[1]), Number(reading?.[2])];
  return (
    systolic > diastolic &&
    (systolic < SYSTOLIC.low || systolic >= SYSTOLIC.high || diastolic >= HIGH_DIASTOLIC)
  );
}

/** What the numbers in a question say, given its normalised text and the phrases found there. */
export function readNumbers(question: string, text: string, found: Found<Concept>[]): NumberConcept[] {
  const folded = fold(question);
  const countBefore = (start: number): number => Number(/(?:^|\D )(\d+) $/.exec(text.slice(0, start))?.[1]);
  const concepts: NumberConcept[] = [];
  if (
    found.some(({ tag, start }) => (tag === 'pill' || tag === 'drugName') && countBefore(start) >= MANY_PILLS)
  )
    concepts.push('manyPills');
  if (/\d{2,3}\/\d{2,3}/.test(folded) && PRESSURE_READING.test(folded)) concepts.push('pressure');
  if (hasExtremePressure(folded)) concepts.push('extremePressure');
  if (found.some(({ tag }) => tag === 'potassium') && HIGH_POTASSIUM.test(folded))
    concepts.push('extremePotassium');
  return concepts;
}
