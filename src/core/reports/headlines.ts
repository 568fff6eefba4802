import type { SessionType } from '../dialysis/session';
import type { Figures } from './figures';
import { exact, rounded } from '../numbers';

export type HeadlineKey = 'completion' | 'before' | 'after' | SessionType | 'wellness';

/** Rounded as it is shown. A blood pressure's `value` is its systolic. */
export interface Headline {
  value: number;
  dia?: number;
}

/** Always a rate or a mean, never a total, so that periods of unequal length compare. */
export function headlineOf(key: HeadlineKey, figures: Figures): Headline | null {
  const { completion, pressure, hemo, peritoneal, wellness } = figures;
  switch (key) {
    case 'completion':
      return completion.rate === null ? null : { value: completion.rate };
    case 'before':
    case 'after': {
      const stats = pressure[key];
      return stats && { value: rounded(stats.sys.mean), dia: rounded(stats.dia.mean) };
    }
    case 'hemo':
      return hemo.fluid && { value: rounded(hemo.fluid.mean) };
    case 'peritoneal':
      return peritoneal.fluidPerDay && { value: rounded(peritoneal.fluidPerDay.mean) };
    case 'wellness':
      return wellness.score && { value: rounded(wellness.score.mean, 1) };
  }
}

/** The difference of the figures as shown, so that a reader's own subtraction agrees with it. */
export function changeOf(current: Headline, previous: Headline): Headline {
  const value = exact(current.value - previous.value);
  return current.dia === undefined || previous.dia === undefined
    ? { value }
    : { value, dia: current.dia - previous.dia };
}

/** The four figures of an overview. Fluid has one for each type, since types are never pooled. */
export function headlinesFor({ pressure }: Figures, types: readonly SessionType[]): HeadlineKey[] {
  return ['completion', pressure.after && !pressure.before ? 'after' : 'before', ...types, 'wellness'];
}
