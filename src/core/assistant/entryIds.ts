/** Answered from the user's records, so a language file holds only their questions. */
const RECORD_IDS = [
  'next-dose',
  'today-doses',
  'adherence',
  'stock',
  'medication-list',
  'next-session',
  'completion-rate',
  'bp-average',
  'fluid-removed',
  'wellness-trend',
  'monthly-summary',
] as const;

const WRITTEN_IDS = [
  'self-harm',
  'overdose',
  'emergency',
  'call-unit',
  'dosing-request',
  'missed-dose',
  'storage',
  'travel',
  'interactions',
  'kidney-avoid',
  'hrt-timeline',
  'timeline-feminising',
  'timeline-masculinising',
  'timeline-menopause',
  'hrt-side-effects',
  'risks-estrogen',
  'risks-testosterone',
  'risks-blockers',
  'hrt-blood-tests',
  'hrt-injection',
  'hrt-patch',
  'hrt-vietnam',
  'ckd-stages',
  'egfr-creatinine',
  'phosphorus',
  'potassium',
  'fluid-management',
  'anemia',
  'bone-disease',
  'bp-control',
  'meal-plan',
  'meals-g1-g2',
  'meals-g3',
  'meals-g4-g5',
  'meals-hd',
  'meals-pd',
  'exercise',
  'warning-signs',
  'missed-session',
  'fallback',
] as const;

export type RecordEntryId = (typeof RECORD_IDS)[number];
export type WrittenEntryId = (typeof WRITTEN_IDS)[number];
export type EntryId = RecordEntryId | WrittenEntryId;

export const ENTRY_IDS: readonly EntryId[] = [...RECORD_IDS, ...WRITTEN_IDS];

export function isRecordEntry(id: EntryId): id is RecordEntryId {
  return RECORD_IDS.some((recordId) => recordId === id);
}
