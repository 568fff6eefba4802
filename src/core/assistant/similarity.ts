import { sum } from '../lists';
import { WORD_CONCEPTS, type Concept } from './language/concepts';

/** A text's distinct concepts and hashed character n-grams. */
export type Features = number[];

/** How like each label's examples the features are, from 0 to 1. */
export type SimilarityIndex<Label> = (features: Features) => Map<Label, number>;

const { imul } = Math;

const HASH_BITS = 17;
const CONCEPT_SLOTS = new Map<Concept, number>(WORD_CONCEPTS.map((concept, slot) => [concept, slot]));
const FIRST_GRAM_SLOT = WORD_CONCEPTS.length;
const SLOTS = FIRST_GRAM_SLOT + 2 ** HASH_BITS;
/** A concept stands for a whole word, which has several n-grams. */
const CONCEPT_WEIGHT = 2.5;
const NEAREST_SHARE = 0.75;

function gramSlot(text: string, start: number, length: number): number {
  let hash = length;
  for (let at = start; at < start + length; at++) hash = imul(hash ^ text.charCodeAt(at), 0x9e3779b1);
  return FIRST_GRAM_SLOT + (hash >>> (32 - HASH_BITS));
}

const isFirst = (slot: number, index: number, slots: Features): boolean => slots.indexOf(slot) === index;

export function featuresOf(text: string, concepts: Concept[], gramLengths: number[]): Features {
  const slots = concepts.map((concept) => CONCEPT_SLOTS.get(concept) ?? 0);
  const padded = ` ${text} `;
  gramLengths.forEach((length) => {
    for (let start = 0; start + length <= padded.length; start++) slots.push(gramSlot(padded, start, length));
  });
  return slots.filter(isFirst);
}

function total(features: Features, values: Float32Array): number {
  let result = 0;
  for (let index = 0; index < features.length; index++) result += values[features[index] ?? 0] ?? 0;
  return result;
}

/** Adds to the features' values, and notes in `touched` those that had none. */
function addTo(values: Float32Array, features: Features, amount: number, touched?: Features): void {
  for (let index = 0; index < features.length; index++) {
    const slot = features[index] ?? 0;
    if (values[slot] === 0) touched?.push(slot);
    values[slot] = (values[slot] ?? 0) + amount;
  }
}

/**
 * Cosine similarity, in which a feature weighs more the fewer labels use it. A label's score is the mean
 * of the similarity to its nearest example and to the centre of all its examples.
 */
export function createSimilarityIndex<Label>(
  examplesByLabel: Map<Label, Features[]>,
): SimilarityIndex<Label> {
  const scratch = new Float32Array(SLOTS);
  const labelsUsing = new Float32Array(SLOTS);
  const groups = [...examplesByLabel].map(([label, examples]) => {
    const used: Features = [];
    scratch.fill(0);
    examples.forEach((example) => addTo(scratch, example, 1, used));
    addTo(labelsUsing, used, 1);
    return { label, examples, used };
  });

  const squaredWeight = (users: number): number => Math.log(1 + groups.length / users) ** 2;
  const squares = new Float32Array(SLOTS).fill(squaredWeight(1));
  groups.forEach(({ used }) =>
    used.forEach((slot) => {
      squares[slot] =
        squaredWeight(labelsUsing[slot] ?? 1) * (slot < FIRST_GRAM_SLOT ? CONCEPT_WEIGHT ** 2 : 1);
    }),
  );
  const lengthOf = (features: Features): number => Math.sqrt(total(features, squares)) || 1;

  const measured = groups.map(({ label, examples, used }) => {
    const members = examples.map((features) => ({ features, length: lengthOf(features) }));
    scratch.fill(0);
    members.forEach(({ features, length }) => addTo(scratch, features, 1 / length));
    const centreSquared = sum(used.map((slot) => (scratch[slot] ?? 0) ** 2 * (squares[slot] ?? 0)));
    return { label, members, centreLength: Math.sqrt(centreSquared) || 1 };
  });

  return (features) => {
    const length = lengthOf(features);
    scratch.fill(0);
    for (const slot of features) scratch[slot] = (squares[slot] ?? 0) / length;
    return new Map(
      measured.map(({ label, members, centreLength }) => {
        const cosines = members.map((member) => total(member.features, scratch) / member.length);
        return [
          label,
          NEAREST_SHARE * Math.max(0, ...cosines) + ((1 - NEAREST_SHARE) * sum(cosines)) / centreLength,
        ];
      }),
    );
  };
}
