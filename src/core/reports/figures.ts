import { completionOf, type Completion } from './completion';
import type { Entry, Pressure } from './entries';
import { hemoFiguresOf, peritonealFiguresOf, type HemoFigures, type PeritonealFigures } from './fluid';
import { statsOf, type Stats } from './stats';
import { wellnessOf, type Wellness } from './wellness';

export interface PressureStats {
  sys: Stats;
  dia: Stats;
}

export interface Figures {
  completion: Completion;
  pressure: { before: PressureStats | null; after: PressureStats | null; sysChange: Stats | null };
  hemo: HemoFigures;
  peritoneal: PeritonealFigures;
  wellness: Wellness;
}

function pressureStatsOf(readings: readonly (Pressure | null)[]): PressureStats | null {
  const sys = statsOf(readings.map((reading) => reading?.sys ?? null));
  const dia = statsOf(readings.map((reading) => reading?.dia ?? null));
  return sys && dia && { sys, dia };
}

export function figuresOf(entries: readonly Entry[]): Figures {
  return {
    completion: completionOf(entries),
    pressure: {
      before: pressureStatsOf(entries.map((entry) => entry.before)),
      after: pressureStatsOf(entries.map((entry) => entry.after)),
      sysChange: statsOf(entries.map(({ before, after }) => before && after && after.sys - before.sys)),
    },
    hemo: hemoFiguresOf(entries),
    peritoneal: peritonealFiguresOf(entries),
    wellness: wellnessOf(entries),
  };
}
