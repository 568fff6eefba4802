import type { EntryId } from '../entryIds';
import type { Concept } from '../language/concepts';
import { strengthOf, type Cues } from './cue';
import { DOSING_CUES } from './dosing';
import { KIDNEY_CUES, SESSION_CUES } from './kidney';
import { HORMONE_CUES, MEDICINE_CUES } from './medicines';
import { SAFETY_CUES } from './safety';

export { DECISIVE, STRONG } from './cue';

const CUES: Cues = {
  ...SAFETY_CUES,
  ...DOSING_CUES,
  ...MEDICINE_CUES,
  ...HORMONE_CUES,
  ...SESSION_CUES,
  ...KIDNEY_CUES,
};

export function cueStrength(id: EntryId, concepts: ReadonlySet<Concept>): number {
  return strengthOf(CUES[id], concepts);
}
