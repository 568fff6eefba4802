import type { TimelineEntry } from './article';
import type { EffectOutline, Span } from './catalogue';
import type { Writer } from './writer';

const WEEKS_IN = { weeks: 1, months: 52 / 12, years: 52 };

type Weeks = Pick<TimelineEntry, 'weekFrom' | 'weekTo' | 'when'>;

function inWeeks({ from, to, period }: Span, { passage, figure }: Writer): Weeks {
  return {
    weekFrom: Math.round(from * WEEKS_IN[period]),
    weekTo: Math.round(to * WEEKS_IN[period]),
    when: passage('span', period, { n: figure({ from, to }) }),
  };
}

function fullEffect(full: EffectOutline['full'], writer: Writer): TimelineEntry['full'] {
  if (!full) return null;
  if ('period' in full) return inWeeks(full, writer);
  return {
    weekFrom: full.overYears * WEEKS_IN.years,
    weekTo: null,
    when: writer.passage('span', 'overYears', { n: writer.figure({ from: full.overYears }) }),
  };
}

export function timelineEntry(outline: EffectOutline, writer: Writer): TimelineEntry {
  return {
    effect: writer.passage('effect', outline.effect),
    ...inWeeks(outline.onset, writer),
    full: fullEffect(outline.full, writer),
    permanent: outline.permanent ?? false,
  };
}
