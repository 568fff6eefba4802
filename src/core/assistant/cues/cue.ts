import type { EntryId } from '../entryIds';
import type { Concept } from '../language/concepts';

/** One concept, any of several, or none of several. */
type Term = Concept | Concept[] | { none: Concept[] };

/** A combination of concepts that points to an entry, in any language. */
interface Cue {
  strength: number;
  terms: Term[];
}

export type Cues = Partial<Record<EntryId, Cue[]>>;

/** The strength at which an urgent or dosing cue settles the answer without any scoring. */
export const DECISIVE = 4;

const ofStrength =
  (strength: number) =>
  (...terms: Term[]): Cue => ({ strength, terms });
export const hint = ofStrength(1);
export const likely = ofStrength(2);
export const strong = ofStrength(3);
export const decisive = ofStrength(DECISIVE);

export function no(...none: Concept[]): Term {
  return { none };
}

/** The strength of the strongest cue whose terms all hold, or 0. */
export function strengthOf(cues: Cue[] | undefined, concepts: ReadonlySet<Concept>): number {
  const has = (concept: Concept): boolean => concepts.has(concept);
  const holds = (term: Term): boolean => {
    if (typeof term === 'string') return has(term);
    return Array.isArray(term) ? term.some(has) : !term.none.some(has);
  };
  return Math.max(
    0,
    ...(cues ?? []).filter(({ terms }) => terms.every(holds)).map(({ strength }) => strength),
  );
}
