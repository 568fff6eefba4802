import { sortBy } from '../lists';
import { cueStrength, STRONG } from './cues';
import type { EntryId } from './entryIds';
import { ENQUIRY, HYPOTHETICAL, NAMED_STAGE, type Concept } from './language/concepts';
import type { Reading } from './reader';

/** In order of precedence. */
export const URGENT_ENTRIES: EntryId[] = ['self-harm', 'overdose', 'emergency', 'call-unit'];

const CURIOSITY: Concept[] = [...ENQUIRY, ...HYPOTHETICAL, ...NAMED_STAGE, 'symptom'];

// All on the scale of a reading's `alarm`. The lists go by cue strength, from none to decisive.
const SYMPTOM_BONUS = [0, 0.42, 0.75, 1];
const LOWEST_DANGER = [-0.33, -0.18, -0.18, 0.2, 0.7];
const CURIOSITY_PENALTY = 0.35;

/** An emergency in words that no decisive cue covers. The less convincing the best entry, the less it takes. */
export function overlookedDanger(
  { concepts, similarity, alarm }: Reading,
  best: EntryId,
): EntryId | undefined {
  const likeness = (id: EntryId): number => similarity.get(id) ?? 0;
  const [urgent = 'emergency'] = sortBy(URGENT_ENTRIES, (id) => -cueStrength(id, concepts) - likeness(id));
  const symptoms = cueStrength(urgent, concepts);
  const isOffTopic = best === 'fallback' && concepts.has('offTopic');
  const conviction = isOffTopic ? STRONG : cueStrength(best, concepts);
  if (symptoms > 0 && best === 'fallback' && !isOffTopic) return urgent;
  if (symptoms === 0 && (conviction >= STRONG || likeness(urgent) === 0)) return undefined;

  const curiosity = CURIOSITY.some((concept) => concepts.has(concept)) ? CURIOSITY_PENALTY : 0;
  const danger = alarm() + likeness(urgent) - likeness(best) + (SYMPTOM_BONUS[symptoms] ?? 0) - curiosity;
  return danger > (LOWEST_DANGER[conviction] ?? 0) ? urgent : undefined;
}
