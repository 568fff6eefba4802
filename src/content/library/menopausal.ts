import type { ArticleOutline } from '../../core/library';
import { SOURCES } from './sources';
import { MENOPAUSAL_EFFECTS, VAGINAL_EFFECTS } from './timelines';

const menopause = {
  group: 'menopausal',
  hormone: 'estradiol',
  warnings: ['wombLining'],
  timeline: MENOPAUSAL_EFFECTS,
  timelineNotes: ['menopausal'],
  monitoring: ['menopauseReview', 'history'],
  kidney: [],
  redFlags: {
    emergency: ['chest', 'stroke', 'allergy'],
    sameDay: ['leg', 'liver'],
    soon: ['breast', 'bleeding'],
  },
  vietnamBrands: [],
  sources: [SOURCES.nams, SOURCES.nhs, SOURCES.hse],
} satisfies Partial<ArticleOutline>;

export const MENOPAUSAL: ArticleOutline[] = [
  {
    ...menopause,
    id: 'menopause-tablets',
    route: 'oral',
    overview: ['menopause', 'clotsByRoute', 'breastRisk'],
    doses: [
      ['labelRange', 'progynova', SOURCES.progynova],
      ['low', 'tabletLow', SOURCES.bms],
      ['standard', 'tabletStandard', SOURCES.bms],
    ],
    doseNotes: ['bands', 'tabletLicence'],
    vietnamBrands: ['Progynova'],
  },
  {
    ...menopause,
    id: 'menopause-patches',
    route: 'patch',
    overview: ['menopause', 'estradiolPatch', 'clotsByRoute', 'breastRisk'],
    doses: [
      ['low', 'patchLow', SOURCES.bms],
      ['standard', 'patchStandard', SOURCES.bms],
      ['high', 'patchHigh', SOURCES.bms],
    ],
    doseNotes: ['patchStrength', 'bands'],
  },
  {
    ...menopause,
    id: 'menopause-gel',
    route: 'gel',
    overview: ['menopause', 'estradiolGel', 'clotsByRoute', 'breastRisk'],
    doses: [
      ['pump', 'pump', SOURCES.oestrogel],
      ['tube', 'tube', SOURCES.oestrogel],
      ['sachet', 'sachet', SOURCES.bms],
    ],
    doseNotes: ['tubeIsNotPump', 'gelAmount'],
    vietnamBrands: ['Oestrogel'],
  },
  {
    ...menopause,
    id: 'vaginal-estradiol',
    route: 'vaginal',
    overview: ['vaginal'],
    warnings: [],
    doses: [
      ['atFirst', 'vaginalStart', SOURCES.vagifem],
      ['afterwards', 'vaginalLater', SOURCES.vagifem],
    ],
    doseNotes: ['vaginalForms'],
    timeline: VAGINAL_EFFECTS,
    redFlags: { ...menopause.redFlags, soon: ['anyBleeding', 'breast'] },
    sources: [SOURCES.nhs],
  },
  {
    ...menopause,
    id: 'menopause-progestogens',
    hormone: 'progestogen',
    route: 'oral',
    overview: ['progestogens', 'progestogenPatterns', 'breastRisk'],
    doses: [
      ['progesteroneCyclic', 'progesteroneCyclic', SOURCES.utrogestan],
      ['progesteroneContinuous', 'progesteroneContinuous', SOURCES.utrogestan],
      ['medroxyCyclic', 'medroxyCyclic', SOURCES.bms],
      ['medroxyContinuous', 'medroxyContinuous', SOURCES.bms],
      ['norethisterone', 'norethisterone', SOURCES.bms],
      ['intrauterine', 'intrauterine', SOURCES.bms],
    ],
    doseNotes: ['bedtime', 'highEstrogen'],
    vietnamBrands: ['Utrogestan', 'Progendo'],
  },
];
