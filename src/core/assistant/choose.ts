import { sortBy } from '../lists';
import type { Mode } from '../settings';
import { cueStrength, DECISIVE } from './cues';
import { overlookedDanger, URGENT_ENTRIES } from './danger';
import { ENTRIES, isUrgent } from './entries';
import { ENTRY_IDS, type EntryId } from './entryIds';
import { MEDICAL } from './language/concepts';
import type { Reading } from './reader';

export interface Candidate {
  id: EntryId;
  score: number;
}

// All on the scale of similarity, which runs from 0 to 1.
const LOWEST_SCORE = 0.27;
const PER_CUE_STRENGTH = 0.17;
const OWN_MODE_BONUS = 0.06;
const GENERAL_ENTRY_BONUS = 0.03;
const OFF_TOPIC_WEIGHT = 1.4;
const PENALTIES = {
  urgent: { base: 0.14, noCue: 0, strangeness: 0.15, offTopic: 0.15 },
  medical: { base: 0.05, noCue: 0, strangeness: 0.2, offTopic: 0.45 },
  other: { base: 0.13, noCue: 0.12, strangeness: 0.8, offTopic: 0.5 },
};

function modeBonus(id: EntryId, mode: Mode): number {
  if (ENTRIES[id].mode === mode) return OWN_MODE_BONUS;
  return ENTRIES[id].mode === 'regular' ? GENERAL_ENTRY_BONUS : 0;
}

/** Every entry that has patterns, best first. Without a medical word, unexplained words count heavily against. */
export function rank({ concepts, similarity, strangeness }: Reading, mode: Mode): Candidate[] {
  const usual = MEDICAL.some((concept) => concepts.has(concept)) ? PENALTIES.medical : PENALTIES.other;
  const candidates = [...similarity].map(([id, likeness]) => {
    if (id === 'fallback') return { id, score: likeness * OFF_TOPIC_WEIGHT };
    const strength = cueStrength(id, concepts);
    const support = likeness + strength * PER_CUE_STRENGTH + modeBonus(id, mode);
    if (support < LOWEST_SCORE) return { id, score: 0 };
    const penalty = isUrgent(id) && strength > 0 ? PENALTIES.urgent : usual;
    const doubt =
      penalty.base +
      (strength > 0 ? 0 : penalty.noCue) +
      penalty.strangeness * strangeness(id) +
      (concepts.has('offTopic') ? penalty.offTopic : 0);
    return { id, score: support - doubt };
  });
  return sortBy(candidates, ({ score }) => -score);
}

/** The one narrower entry that the question points to, or else the topic's overview. */
function narrow(topic: EntryId, { concepts }: Reading): EntryId {
  const options = ENTRY_IDS.filter((id) => ENTRIES[id].narrows && ENTRIES[id].topic === topic);
  const strongest = Math.max(1, ...options.map((id) => cueStrength(id, concepts)));
  const [only, rival] = options.filter((id) => cueStrength(id, concepts) === strongest);
  return only && !rival ? only : topic;
}

/** Urgent answers come first, then the refusal to give a dose, then the best entry, then the fallback. */
export function choose(reading: Reading, mode: Mode): EntryId {
  if (reading.chip) return reading.chip;
  const isDecided = (id: EntryId): boolean => cueStrength(id, reading.concepts) === DECISIVE;
  const urgent = URGENT_ENTRIES.find(isDecided);
  if (urgent) return urgent;

  const best = rank(reading, mode).find(({ score }) => score >= LOWEST_SCORE)?.id ?? 'fallback';
  if (isUrgent(best)) return best;
  if (isDecided('dosing-request')) return 'dosing-request';
  return overlookedDanger(reading, best) ?? narrow(best, reading);
}
