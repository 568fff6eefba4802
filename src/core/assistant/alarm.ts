import { range, sum } from '../lists';

/** All of a language's normalised wording, split by whether it is about an emergency. */
export interface Tones {
  urgent: string;
  calm: string;
}

/** Added to each count, so that a run of characters seen once says little. */
const SMOOTHING = 0.5;
/** Counts against short texts, which say too little to go by. */
const CALM_PRIOR = 2;

function occurrences(gram: string, wording: string): number {
  let count = 0;
  for (let at = wording.indexOf(gram); at >= 0; at = wording.indexOf(gram, at + 1)) count++;
  return count;
}

/**
 * How much more a text sounds like the urgent wording than the calm: the mean log odds of its character n-grams.
 * It needs no whole phrase, so it notices new inflections and word orders.
 */
export function alarmOf(text: string, gramLengths: number[], { urgent, calm }: Tones): number {
  const padded = ` ${text} `;
  const grams = gramLengths.flatMap((length) =>
    range(padded.length - length + 1).map((start) => padded.slice(start, start + length)),
  );
  const scale = urgent.length / calm.length;
  const odds = grams.map((gram) =>
    Math.log((occurrences(gram, urgent) + SMOOTHING) / (occurrences(gram, calm) * scale + SMOOTHING)),
  );
  return odds.some((value) => value > 0) ? (sum(odds) - CALM_PRIOR) / grams.length : -Infinity;
}
