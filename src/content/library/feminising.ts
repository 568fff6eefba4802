import type { ArticleOutline } from '../../core/library';
import { SOURCES } from './sources';
import { FEMINISING_EFFECTS } from './timelines';

const estradiol = {
  group: 'feminising',
  hormone: 'estradiol',
  warnings: [],
  doseNotes: [],
  timeline: FEMINISING_EFFECTS,
  timelineNotes: ['wholeRegimen', 'feminising'],
  monitoring: ['review', 'feminisingLevels', 'feminisingChecks'],
  kidney: ['creatinine'],
  redFlags: { emergency: ['chest', 'stroke', 'allergy'], sameDay: ['leg', 'liver'] },
  vietnamBrands: [],
  sources: [SOURCES.wpath, SOURCES.endocrineSociety, SOURCES.collister],
} satisfies Partial<ArticleOutline>;

const blocker = { ...estradiol, hormone: 'blocker' } satisfies Partial<ArticleOutline>;

export const FEMINISING: ArticleOutline[] = [
  {
    ...estradiol,
    id: 'estradiol-tablets',
    route: 'oral',
    overview: ['feminising', 'estradiolTablets', 'skinRoutes', 'estrogenRisks'],
    doses: [['swallowedOrSublingual', 'estradiolOral', SOURCES.wpath]],
    doseNotes: ['moreIsNotFaster'],
    vietnamBrands: ['Progynova'],
  },
  {
    ...estradiol,
    id: 'estradiol-patches',
    route: 'patch',
    overview: ['feminising', 'estradiolPatch', 'skinRoutes', 'estrogenRisks'],
    doses: [
      ['guidelineRange', 'estradiolPatch', SOURCES.wpath],
      ['newPatch', 'patchChange', SOURCES.endocrineSociety],
    ],
    doseNotes: ['patchStrength', 'moreIsNotFaster'],
  },
  {
    ...estradiol,
    id: 'estradiol-gel',
    route: 'gel',
    overview: ['feminising', 'estradiolGel', 'skinRoutes', 'estrogenRisks'],
    doses: [
      ['guidelineRange', 'dependsOnProduct', SOURCES.wpath],
      ['limitScotland', 'gelScotland', SOURCES.protocolReview],
      ['limitWales', 'gelWales', SOURCES.protocolReview],
    ],
    doseNotes: ['gelAmount', 'tubeIsNotPump', 'moreIsNotFaster'],
    vietnamBrands: ['Oestrogel'],
    sources: [...estradiol.sources, SOURCES.oestrogel],
  },
  {
    ...estradiol,
    id: 'estradiol-injections',
    route: 'injection',
    overview: ['feminising', 'estradiolInjection', 'estrogenRisks'],
    warnings: ['injectionRanges'],
    doses: [
      ['proposedStart', 'estradiolStart', SOURCES.injectionReview],
      ['weeklyMuscle', 'estradiolWeekly', SOURCES.wpath],
      ['spacedMuscle', 'estradiolSpaced', SOURCES.wpath],
    ],
    doseNotes: ['concentration', 'moreIsNotFaster'],
  },
  {
    ...blocker,
    id: 'spironolactone',
    route: 'oral',
    overview: ['spironolactone', 'spironolactoneInteractions'],
    warnings: ['potassium'],
    doses: [['guidelineRange', 'spironolactone', SOURCES.wpath]],
    monitoring: ['potassium', 'review', 'feminisingLevels'],
    kidney: ['fluidLoss', 'creatinine'],
    redFlags: { emergency: ['potassium', 'allergy'], sameDay: ['dehydration'] },
    vietnamBrands: ['Verospiron'],
    sources: [SOURCES.aldactone, ...blocker.sources],
  },
  {
    ...blocker,
    id: 'cyproterone',
    route: 'oral',
    overview: ['cyproterone'],
    warnings: ['meningioma'],
    doses: [
      ['currentGuideline', 'cyproterone', SOURCES.wpath],
      ['olderGuideline', 'cyproteroneOlder', SOURCES.endocrineSociety],
    ],
    doseNotes: ['cyproteroneRestricted'],
    redFlags: { emergency: ['seizure', 'chest', 'suicide'], sameDay: ['liver', 'leg'], soon: ['meningioma'] },
    sources: [SOURCES.ema, ...blocker.sources],
  },
  {
    ...blocker,
    id: 'gnrh-agonists',
    route: 'injection',
    overview: ['gnrh', 'gnrhRisks'],
    warnings: ['depots'],
    doses: [
      ['monthlyDepot', 'gnrhMonthly', SOURCES.wpath],
      ['triptorelin', 'triptorelinShort', SOURCES.triptorelin],
      ['triptorelinLong', 'triptorelinLong', SOURCES.triptorelin],
      ['leuprorelin', 'leuprorelin', SOURCES.leuprorelin],
    ],
    doseNotes: ['prostateLabels'],
    kidney: ['triptorelin', 'creatinine'],
  },
  {
    ...estradiol,
    id: 'progesterone',
    hormone: 'progestogen',
    route: 'oral',
    overview: ['progesterone', 'progesteroneRisks'],
    doses: [['guidelineRange', 'noneListed', SOURCES.wpath]],
    monitoring: ['progesteroneTrial', 'review', 'feminisingLevels'],
    redFlags: { ...estradiol.redFlags, emergency: [...estradiol.redFlags.emergency, 'suicide'] },
    vietnamBrands: ['Utrogestan', 'Progendo'],
  },
];
