import type { Mode } from '../../src/core/settings';
import type { Work } from '../../src/runtime';

/** The default export of each `*.sample.ts` file in this folder. */
export interface Sample {
  label: string;
  mode: Mode;
  fill: Work<void>;
}

/** The same numbers from 0 to 1 for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = seed * 7919 + 104_729;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}
