import type { Mode } from '../settings';
import type { EntryId } from './entryIds';

interface Entry {
  mode: Mode;
  followUps: EntryId[];
  /** The topic that the entry reports, when that is not its own id. */
  topic?: EntryId;
  /** Has no patterns: it is chosen by its cues, once its topic has won. */
  narrows?: boolean;
}

const inMode =
  (mode: Mode) =>
  (...followUps: EntryId[]): Entry => ({ mode, followUps });
const regular = inMode('regular');
const hrt = inMode('hrt');
const kidney = inMode('kidney');
const under = (topic: EntryId, entry: Entry): Entry => ({ ...entry, topic });
const narrowing = (topic: EntryId, entry: Entry): Entry => ({ ...entry, topic, narrows: true });

export const ENTRIES: Record<EntryId, Entry> = {
  'self-harm': under('emergency', regular('emergency', 'overdose')),
  overdose: under('emergency', regular('medication-list', 'emergency')),
  emergency: regular('medication-list', 'today-doses'),
  'call-unit': under('emergency', regular('emergency', 'medication-list')),
  'dosing-request': regular('medication-list', 'missed-dose', 'interactions'),
  fallback: regular(),

  'next-dose': regular('today-doses', 'missed-dose', 'stock'),
  'today-doses': regular('next-dose', 'adherence', 'missed-dose'),
  adherence: regular('missed-dose', 'today-doses', 'stock'),
  stock: regular('medication-list', 'storage', 'travel'),
  'medication-list': regular('next-dose', 'stock', 'interactions'),
  'missed-dose': regular('next-dose', 'today-doses', 'adherence'),
  storage: regular('travel', 'stock'),
  travel: regular('stock', 'storage', 'medication-list'),
  interactions: regular('medication-list', 'kidney-avoid'),

  'hrt-timeline': hrt('timeline-feminising', 'timeline-masculinising', 'timeline-menopause'),
  'timeline-feminising': narrowing(
    'hrt-timeline',
    hrt('risks-estrogen', 'risks-blockers', 'hrt-blood-tests'),
  ),
  'timeline-masculinising': narrowing('hrt-timeline', hrt('risks-testosterone', 'hrt-blood-tests')),
  'timeline-menopause': narrowing('hrt-timeline', hrt('risks-estrogen', 'hrt-patch')),
  'hrt-side-effects': hrt('risks-estrogen', 'risks-testosterone', 'risks-blockers'),
  'risks-estrogen': narrowing('hrt-side-effects', hrt('risks-blockers', 'hrt-blood-tests', 'hrt-patch')),
  'risks-testosterone': narrowing('hrt-side-effects', hrt('hrt-blood-tests', 'timeline-masculinising')),
  'risks-blockers': narrowing('hrt-side-effects', hrt('hrt-blood-tests', 'interactions')),
  'hrt-blood-tests': hrt('hrt-side-effects', 'hrt-timeline', 'next-dose'),
  'hrt-injection': hrt('next-dose', 'storage', 'hrt-blood-tests'),
  'hrt-patch': hrt('next-dose', 'missed-dose', 'risks-estrogen'),
  'hrt-vietnam': hrt('travel', 'stock', 'hrt-blood-tests'),

  'next-session': kidney('completion-rate', 'fluid-management', 'missed-session'),
  'completion-rate': kidney('monthly-summary', 'missed-session', 'next-session'),
  'bp-average': kidney('bp-control', 'fluid-removed', 'monthly-summary'),
  'fluid-removed': kidney('fluid-management', 'bp-average', 'wellness-trend'),
  'wellness-trend': kidney('anemia', 'exercise', 'monthly-summary'),
  'monthly-summary': kidney('bp-average', 'fluid-removed', 'wellness-trend'),
  'ckd-stages': kidney('egfr-creatinine', 'meal-plan', 'bp-control'),
  'egfr-creatinine': kidney('ckd-stages', 'kidney-avoid', 'anemia'),
  phosphorus: kidney('bone-disease', 'potassium', 'meal-plan'),
  potassium: kidney('phosphorus', 'meal-plan', 'warning-signs'),
  'fluid-management': kidney('fluid-removed', 'bp-control', 'warning-signs'),
  anemia: kidney('wellness-trend', 'exercise', 'meal-plan'),
  'bone-disease': kidney('phosphorus', 'exercise'),
  'bp-control': kidney('bp-average', 'fluid-management', 'exercise'),
  'meal-plan': kidney('meals-g1-g2', 'meals-g3', 'meals-g4-g5', 'meals-hd', 'meals-pd', 'ckd-stages'),
  'meals-g1-g2': narrowing('meal-plan', kidney('bp-control', 'exercise', 'kidney-avoid')),
  'meals-g3': narrowing('meal-plan', kidney('phosphorus', 'potassium', 'bp-control')),
  'meals-g4-g5': narrowing('meal-plan', kidney('potassium', 'phosphorus', 'kidney-avoid')),
  'meals-hd': narrowing('meal-plan', kidney('potassium', 'phosphorus', 'fluid-management')),
  'meals-pd': narrowing('meal-plan', kidney('phosphorus', 'fluid-management', 'warning-signs')),
  exercise: kidney('warning-signs', 'bp-control', 'wellness-trend'),
  'warning-signs': kidney('missed-session', 'kidney-avoid', 'potassium'),
  'missed-session': under('warning-signs', kidney('next-session', 'warning-signs', 'potassium')),
  'kidney-avoid': narrowing('interactions', kidney('medication-list', 'potassium', 'warning-signs')),
};

export const CHIPS: Record<Mode, EntryId[]> = {
  regular: [
    'next-dose',
    'today-doses',
    'adherence',
    'stock',
    'missed-dose',
    'interactions',
    'storage',
    'travel',
  ],
  hrt: [
    'next-dose',
    'hrt-timeline',
    'hrt-side-effects',
    'hrt-blood-tests',
    'hrt-injection',
    'hrt-patch',
    'hrt-vietnam',
    'missed-dose',
  ],
  kidney: [
    'next-session',
    'completion-rate',
    'bp-average',
    'fluid-removed',
    'wellness-trend',
    'monthly-summary',
    'meal-plan',
    'warning-signs',
  ],
};

export function topicOf(id: EntryId): EntryId {
  return ENTRIES[id].topic ?? id;
}

export function isUrgent(id: EntryId): boolean {
  return topicOf(id) === 'emergency';
}

export function followUpsOf(id: EntryId, mode: Mode): EntryId[] {
  return id === 'fallback' ? CHIPS[mode] : ENTRIES[id].followUps;
}
