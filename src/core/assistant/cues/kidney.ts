import { DIALYSIS, DRUG, NAMED_STAGE, RENAL, type Concept } from '../language/concepts';
import { decisive, hint, likely, no, strong, type Cues } from './cue';

const SESSION: Concept[] = ['session', ...DIALYSIS];
const LOOKING_BACK: Concept[] = ['average', 'trend', 'record', 'period', 'month', 'summary'];
const ANY_STAGE: Concept[] = ['stage', ...NAMED_STAGE];
const ONE_MEASURE: Concept[] = [
  'bloodPressure',
  'pressure',
  'fluid',
  'ultrafiltration',
  'feeling',
  'adherent',
];
const ONE_NUTRIENT: Concept[] = ['potassium', 'phosphorus', 'anemia', 'boneMineral', 'bone', 'bloodPressure'];

export const SESSION_CUES: Cues = {
  'next-session': [
    strong('next', SESSION, no(...DRUG)),
    strong(
      'remaining',
      DIALYSIS,
      ['howMuch', 'howLong'],
      no(...DRUG, ...ONE_MEASURE, ...LOOKING_BACK, 'supply'),
    ),
    likely(['when', 'today'], SESSION, no(...DRUG, 'seekCare', 'howMuch')),
    hint(['next', ...SESSION], no(...DRUG)),
  ],
  'completion-rate': [
    decisive(
      ['attend', 'miss', 'adherent'],
      ['rate', 'howMuch'],
      SESSION,
      no(...DRUG, 'fluid', 'feeling', 'bloodPressure'),
    ),
    strong(['attend', 'rate', 'adherent'], SESSION, no(...DRUG, 'fluid', 'feeling', 'bloodPressure')),
    strong('miss', SESSION, LOOKING_BACK),
    strong('attend', ['rate', 'month', 'period'], no(...DRUG, 'take')),
    likely(['miss', 'howMuch'], SESSION, no(...ONE_MEASURE, 'remove', 'eat', 'weight')),
  ],
  'bp-average': [
    decisive('bloodPressure', LOOKING_BACK, no('control', 'adjust', 'howTo', 'whatToDo', 'explain')),
    strong(['bloodPressure', 'pressure'], LOOKING_BACK),
    strong(['bloodPressure', 'pressure'], SESSION, no('control', 'howTo', 'explain', 'mayI', 'whatToDo')),
    likely('bloodPressure'),
  ],
  'fluid-removed': [
    decisive('remove', ['fluid', 'weight'], [...LOOKING_BACK, 'howMuch']),
    strong('ultrafiltration'),
    strong('remove', ['fluid', 'weight', ...SESSION]),
    strong(['fluid', 'weight'], 'dislodged', SESSION),
    strong(
      'weight',
      'howMuch',
      [...LOOKING_BACK, ...SESSION],
      no('mayI', 'fluidLimit', 'adjust', 'tooMany', 'daily'),
    ),
    likely('fluid', LOOKING_BACK),
    likely('remove', ['howMuch', ...LOOKING_BACK]),
  ],
  'wellness-trend': [
    decisive('feeling', 'trend', SESSION),
    strong('feeling', [...LOOKING_BACK, ...SESSION, 'rate']),
    strong(['tired', 'pain'], ['trend', 'effect', 'period'], SESSION),
    likely('trend', SESSION, no(...ONE_MEASURE)),
    hint('feeling', no(...DRUG)),
  ],
  'monthly-summary': [
    decisive('summary', 'month', SESSION, no(...ONE_MEASURE)),
    strong('summary', ['month', 'period', ...SESSION], no(...ONE_MEASURE)),
    likely('month', SESSION, no(...ONE_MEASURE)),
    hint(['summary', 'month']),
  ],
  'missed-session': [
    strong(
      ['miss', 'forget', 'stop'],
      SESSION,
      ['whatToDo', 'mayI', 'today', 'inGeneral'],
      no(...DRUG, 'howMuch', 'rate'),
    ),
    likely(['miss', 'forget'], SESSION, no(...DRUG, ...LOOKING_BACK)),
  ],
};

export const KIDNEY_CUES: Cues = {
  'ckd-stages': [
    strong(ANY_STAGE, [...RENAL, 'egfr'], no('meal', 'eat', 'exercise', 'fluid', ...ONE_NUTRIENT)),
    strong(NAMED_STAGE, 'explain', no('meal', 'eat', ...ONE_NUTRIENT)),
    likely(ANY_STAGE, no('meal', 'eat')),
    hint('kidney'),
  ],
  'egfr-creatinine': [strong('egfr'), likely('kidney', ['bloodTest', 'level', 'measure'])],
  phosphorus: [
    decisive('phosphorus', ['eat', 'phosphorusFood']),
    strong('phosphorus'),
    likely('phosphorusFood', ['mayI', ...RENAL]),
  ],
  potassium: [
    decisive('potassium', ['eat', 'potassiumFood']),
    strong('potassium'),
    strong('potassiumFood', RENAL, no('meal', 'phosphorus')),
    likely('potassiumFood', 'mayI'),
  ],
  'fluid-management': [
    strong('fluidLimit'),
    decisive('cramp', SESSION, no(...ONE_NUTRIENT, 'exercise', ...LOOKING_BACK)),
    strong(
      'fluid',
      ['mayI', 'control', 'daily', 'tooMany', 'swollen'],
      no('remove', 'substance', 'patch', ...ONE_NUTRIENT),
    ),
    likely(['fluid', 'weight', 'swollen'], [...RENAL, 'session', 'howMuch'], no('remove')),
    hint(['fluid', 'swollen']),
  ],
  anemia: [strong('anemia', no('together')), likely('anemia'), likely('tired', RENAL), hint('tired')],
  'bone-disease': [strong('boneMineral'), strong('bone', [...RENAL, 'phosphorus', 'pain']), likely('bone')],
  'bp-control': [
    decisive('bloodPressure', ['control', 'howTo', 'whatToDo'], no('average', 'record')),
    strong(
      ['bloodPressure', 'pressure'],
      ['control', 'adjust', 'explain', 'mayI', 'kidney', 'eat'],
      no('average'),
    ),
    likely('bloodPressure'),
  ],
  'meal-plan': [
    decisive('meal', [...RENAL, ...ANY_STAGE], no(...ONE_NUTRIENT)),
    strong('eat', [...RENAL, ...ANY_STAGE], no(...ONE_NUTRIENT, ...DRUG, 'potassiumFood', 'phosphorusFood')),
    likely('meal', no(...DRUG)),
    likely('eat', ['mayI', 'which'], no(...DRUG, 'potassiumFood', 'phosphorusFood')),
    hint('eat'),
  ],
  'meals-g1-g2': [hint('stage1or2')],
  'meals-g3': [hint('stage3')],
  'meals-g4-g5': [hint('stage4or5', no(...DIALYSIS))],
  // With a stage or a negation beside it, "dialysis" may mean "not on dialysis", where the protein advice is the reverse.
  'meals-hd': [likely('hemo', no('cannot', ...ANY_STAGE))],
  'meals-pd': [likely('peritoneal', no('cannot', ...ANY_STAGE))],
  exercise: [
    decisive('exercise', RENAL),
    strong('exercise', ['mayI', 'session'], no('patch')),
    likely('exercise', no('patch', 'dose')),
  ],
  'warning-signs': [
    decisive(['warning', 'symptom'], 'seekCare'),
    strong('warning'),
    strong('seekCare', ['when', 'which', 'inGeneral']),
    likely('symptom', [...RENAL, 'which', 'inGeneral', 'acuteIllness', 'urgentSign', 'infected']),
    likely('inGeneral', ['access', 'urgentSign', 'acuteIllness']),
    hint(['symptom', 'seekCare']),
  ],
};
