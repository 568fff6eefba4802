import type { ArticleOutline } from '../../core/library';
import { SOURCES } from './sources';
import { MASCULINISING_EFFECTS } from './timelines';

const testosterone = {
  group: 'masculinising',
  hormone: 'testosterone',
  warnings: ['notContraception'],
  timeline: MASCULINISING_EFFECTS,
  timelineNotes: ['wholeRegimen', 'masculinising'],
  kidney: ['fluidRetention', 'creatinine'],
  redFlags: { emergency: ['chest', 'leg', 'stroke', 'allergy'], soon: ['pregnancy'] },
  vietnamBrands: [],
  sources: [SOURCES.wpath, SOURCES.endocrineSociety, SOURCES.ontario, SOURCES.nebido, SOURCES.collister],
} satisfies Partial<ArticleOutline>;

export const MASCULINISING: ArticleOutline[] = [
  {
    ...testosterone,
    id: 'testosterone-injections',
    route: 'injection',
    overview: ['masculinising', 'shortEsters', 'testosteroneRisks'],
    doses: [
      ['weeklyMuscleOrSkin', 'testosteroneWeekly', SOURCES.wpath],
      ['spacedMuscle', 'testosteroneSpaced', SOURCES.wpath],
    ],
    doseNotes: ['concentration'],
    monitoring: ['review', 'levelMidway', 'haematocrit', 'masculinisingChecks'],
  },
  {
    ...testosterone,
    id: 'testosterone-undecanoate',
    route: 'injection',
    overview: ['masculinising', 'undecanoate', 'testosteroneRisks'],
    doses: [
      ['intoMuscle', 'undecanoate', SOURCES.wpath],
      ['smallerVial', 'undecanoateSmall', SOURCES.wpath],
      ['labelRange', 'nebido', SOURCES.nebido],
    ],
    doseNotes: ['firstGap', 'lowTestosteroneLabels'],
    monitoring: ['review', 'levelTrough', 'haematocrit', 'masculinisingChecks'],
    redFlags: { ...testosterone.redFlags, emergency: ['oilInLungs', ...testosterone.redFlags.emergency] },
  },
  {
    ...testosterone,
    id: 'testosterone-mixed-esters',
    route: 'injection',
    overview: ['masculinising', 'mixedEsters', 'testosteroneRisks'],
    warnings: ['peanut', ...testosterone.warnings],
    doses: [
      ['intoMuscle', 'sustanonUsual', SOURCES.sustanon],
      ['transMen', 'sustanonRange', SOURCES.sustanon],
    ],
    doseNotes: ['sustanonOnly'],
    monitoring: ['review', 'haematocrit', 'masculinisingChecks'],
  },
  {
    ...testosterone,
    id: 'testosterone-gel',
    route: 'gel',
    overview: ['masculinising', 'testosteroneGel', 'testosteroneRisks'],
    warnings: ['gelStrengths', ...testosterone.warnings],
    doses: [
      ['weakGel', 'testosteroneGel', SOURCES.wpath],
      ['strongGel', 'strongGel', SOURCES.androgel],
    ],
    doseNotes: ['gelAmount', 'testosteroneGelMeasures', 'lowTestosteroneLabels'],
    monitoring: ['review', 'levelSkin', 'haematocrit', 'masculinisingChecks'],
    redFlags: { ...testosterone.redFlags, soon: ['pregnancy', 'childExposed'] },
    vietnamBrands: ['Androgel'],
    sources: [SOURCES.testogel, ...testosterone.sources],
  },
  {
    ...testosterone,
    id: 'testosterone-patches',
    route: 'patch',
    overview: ['masculinising', 'testosteronePatch', 'testosteroneRisks'],
    doses: [['guidelineRange', 'testosteronePatch', SOURCES.wpath]],
    doseNotes: ['patchStrength'],
    monitoring: ['review', 'levelSkin', 'haematocrit', 'masculinisingChecks'],
  },
];
