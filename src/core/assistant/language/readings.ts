import { fold } from '../../text';
import type { Concept, NumberConcept } from './concepts';
import type { Found } from './phrases';

/** From the first value up to, but not including, the second. */
type Range = [number, number];

// These only send a question to an urgent answer, and err towards doing so. No answer shows them.
const MANY_PILLS = 8;
const SYSTOLIC = { low: 90, high: 180 };
const HIGH_DIASTOLIC = 120;
// prettier-ignore
const EXTREMES: [Concept[], ...Range[]][] = [
  [['bloodPressure'], [50, 80], [SYSTOLIC.high, 300], [19, 27]], // mmHg, then cmHg
  [['pressure'], [SYSTOLIC.high, 300]],
  [['potassium'], [6, 10], [1.5, 2.9]],
  [['sugar'], [20, 60], [400, 1000], [1.5, 3.3], [0.2, 0.6]], // mg/dL, mmol/L, g/L
  [['heart'], [20, 45], [130, 300]],
  [['fever', 'temperature'], [38.5, 43], [101.5, 108]], // °C, then °F
  [['oxygen'], [50, 91]],
  [['anemia'], [3, 6.5]],
];
/** How many characters after or before a measure its value may stand. */
const REACH = { after: 28, before: 4 };
const COUNTED: Concept[] = ['pill', 'drugName', 'patch', 'injection'];
const UNITS: Concept[] = [...COUNTED, 'milligram', 'fluid', 'weight', 'unit'];

const PRESSURE_READING = /(?:^|\D)([5-9]\d|[12]\d\d)[^\d.,]{1,7}([3-9]\d|1\d\d)(?!\d)/;
const PRESSURE_IN_CM = /(?:^|[^\d/])([5-9]|[12]\d) ?(?:\/|x|sur|por|con) ?([3-9]|1[0-5])(?![\d/])/;

function isExtremePressure(reading: RegExpExecArray | null, scale: number): boolean {
  const [systolic, diastolic] = [Number(reading?.[1]) * scale, Number(reading?.[2]) * scale];
  return (
    systolic > diastolic &&
    (systolic < SYSTOLIC.low || systolic >= SYSTOLIC.high || diastolic >= HIGH_DIASTOLIC)
  );
}

const directlyAfter = (end: number, found: Found<Concept>[], concepts: Concept[]): boolean =>
  found.some(({ tag, start }) => concepts.includes(tag) && (start === end || start === end + 1));

/** The plain numbers, placed in the normalised text. Times, pairs and parts of listed phrases are left out. */
function numbersIn(folded: string, text: string, found: Found<Concept>[]): Found<number>[] {
  let from = 0;
  return (folded.match(/\d+(?:[.,:/]\d+)*/g) ?? []).flatMap((typed) => {
    const start = text.indexOf(typed.replace(/\D/g, ' '), from);
    if (start < 0) return [];
    from = start + typed.length;
    const isListed = found.some(
      (phrase) => phrase.tag !== 'largeNumber' && phrase.start <= start && phrase.end > start,
    );
    const tag = Number(typed.replace(/[.,](?=\d{3})/g, '').replace(',', '.'));
    return isListed || Number.isNaN(tag) ? [] : [{ tag, start, end: from }];
  });
}

function isExtreme({ tag: value, start, end }: Found<number>, found: Found<Concept>[]): boolean {
  if (directlyAfter(end, found, UNITS)) return false;
  const measures = found.filter(
    (word) =>
      word.end + REACH.after >= start &&
      word.start - REACH.before <= end &&
      EXTREMES.some(([concepts]) => concepts.includes(word.tag)),
  );
  const measure = measures.filter((word) => word.start < start).pop() ?? measures[0];
  return EXTREMES.some(
    ([concepts, ...ranges]) =>
      measure && concepts.includes(measure.tag) && ranges.some(([low, high]) => value >= low && value < high),
  );
}

/** What the numbers in a question say, given its normalised text and the phrases found there. */
export function readNumbers(question: string, text: string, found: Found<Concept>[]): NumberConcept[] {
  const folded = fold(question);
  const pair = PRESSURE_READING.exec(folded);
  const numbers = numbersIn(folded, text, found);
  const counts = [
    ...numbers.filter(({ tag }) => tag >= MANY_PILLS),
    ...found.filter(({ tag }) => tag === 'largeNumber'),
  ];
  const isAboutPressure = found.some(({ tag }) => tag === 'bloodPressure' || tag === 'pressure');
  const diastolic = isAboutPressure && Number(pair?.[1]) > Number(pair?.[2]) ? Number(pair?.[2]) : null;

  const concepts: NumberConcept[] = [];
  if (counts.some(({ end }) => directlyAfter(end, found, COUNTED))) concepts.push('manyPills');
  if (numbers.some((meant) => numbers.some(({ tag }) => tag > 0 && tag === meant.tag * 10)))
    concepts.push('tenfold');
  if (pair && /\d{2,3}\/\d{2,3}/.test(folded)) concepts.push('pressure');
  if (isExtremePressure(pair, 1) || (isAboutPressure && isExtremePressure(PRESSURE_IN_CM.exec(folded), 10)))
    concepts.push('extremePressure');
  if (numbers.some((number) => number.tag !== diastolic && isExtreme(number, found)))
    concepts.push('extremeReading');
  return concepts;
}
