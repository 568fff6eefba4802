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
export const STRONG = 3;

const ofStrength =
  (strength: number) =>
  (...terms: Term[]): Cue => ({ strength, terms });
export const hint = ofStrength(1);
export const likely = ofStrength(2);
export const strong = ofStrength(STRONG);
export const decisive = ofStrength(DECISIVE);

export function no(...none: Concept[]): Term {
  return { none };
}

/** The strength of the strongest cue whose terms all hold, or 0. */
export function strengthOf(cues: Cue[] | undefined, concepts: ReadonlySet<Concept>): number {
  const has = (concept: Concept): boolean => concepts.has(concept);
  const holds = (term: Term): boolean => {
    if (typeof term === 'string') return has(term);
    return 'none' in term ? !term.none.some(has) : term.some(has);
  };
  return (cues ?? []).reduce(
    (best, { strength, terms }) => (strength > best && terms.every(holds) ? strength : best),
    0,
  );
}
