import { DIALYSIS, DRUG, DRUG_OR_FORM, ENQUIRY, HORMONE, RENAL, type Concept } from '../language/concepts';
import { decisive, hint, likely, no, strong, type Cues } from './cue';

const DOSING: Concept[] = [...DRUG_OR_FORM, 'take'];
const NOT_SESSIONS = no(...DIALYSIS, 'session');

export const MEDICINE_CUES: Cues = {
  'next-dose': [
    decisive(
      'next',
      'when',
      DOSING,
      no('forget', 'miss', 'supply', 'bloodTest', 'travel', 'effect', 'bodyChange'),
    ),
    strong('next', DOSING, no('forget', 'miss', 'supply', 'travel')),
    likely('when', DOSING, no('effect', 'bodyChange', 'bloodTest', 'supply')),
    strong(
      'when',
      ['injection', 'patch'],
      no('bodyChange', 'bloodTest', 'level', 'supply', 'needle', 'stick'),
    ),
    hint('next', NOT_SESSIONS),
  ],
  'today-doses': [
    decisive(
      'today',
      DOSING,
      ['which', 'list', 'remaining'],
      no('forget', 'next', 'supply', 'whatToDo', 'eat'),
    ),
    strong('today', DOSING, no('forget', 'miss', 'next', 'whatToDo', 'substance')),
    likely('today', ['remaining', 'list']),
    strong('today', 'miss', DOSING, 'which', no('whatToDo')),
    likely('remaining', 'take', 'which', no('supply')),
    strong(
      'ownMedication',
      'take',
      no(
        ...ENQUIRY,
        'mayI',
        'next',
        'forget',
        'miss',
        'together',
        'substance',
        'adjust',
        'stop',
        'period',
        'month',
        'adherent',
      ),
    ),
  ],
  adherence: [
    decisive(['miss', 'forget'], ['howMuch', 'rate'], DOSING, no('whatToDo', 'mayI')),
    decisive(['miss', 'forget'], 'often', DOSING, no('whatToDo', 'mayI', 'howTo')),
    strong('adherent', DOSING),
    strong('rate', DOSING),
    strong(['miss', 'forget'], ['period', 'month'], DOSING, no('whatToDo', 'mayI')),
    likely(
      ['attend', 'record', 'trend', 'period', 'month'],
      ['medicine', 'pill', 'dose', 'take'],
      NOT_SESSIONS,
    ),
    likely('adherent', NOT_SESSIONS),
    likely(['miss', 'forget'], 'often', NOT_SESSIONS),
  ],
  stock: [
    strong('supply', DRUG_OR_FORM),
    strong('remaining', DRUG_OR_FORM, no('today', 'spoil', 'stick', 'store')),
    decisive(
      ['remaining', 'supply'],
      ['howMuch', 'howLong'],
      DRUG_OR_FORM,
      no('today', 'next', 'spoil', 'travel'),
    ),
    likely('supply', NOT_SESSIONS),
    likely('remaining', 'howMuch', NOT_SESSIONS),
  ],
  'medication-list': [
    strong(
      ['list', 'summary'],
      ['medicine', 'pill', 'hormone'],
      no('today', 'sideEffect', 'month', 'atOnce', 'together'),
    ),
    likely(['which', 'record'], ['medicine', 'pill'], no('today', 'next', 'when')),
    likely('list', 'take', no('today', 'atOnce', 'intent', 'relative')),
    hint(['list', 'which'], DOSING),
  ],
  'missed-dose': [
    decisive(['forget', 'miss'], DOSING, ['whatToDo', 'mayI'], no('spoil')),
    strong(['forget', 'miss'], DOSING, no('spoil', 'period', 'month', 'howMuch', 'rate')),
    strong('miss', ['injection', 'patch'], no('month', 'howMuch', 'rate', 'adherent')),
    likely(['forget', 'miss'], DOSING),
    hint(['forget', 'miss'], NOT_SESSIONS),
  ],
  storage: [
    decisive('store', 'spoil', DRUG_OR_FORM, no('travel')),
    strong(['store', 'spoil'], DRUG_OR_FORM),
    hint(['store', 'spoil']),
  ],
  travel: [
    decisive('travel', [...DRUG_OR_FORM, 'needle'], no('vietnam')),
    strong('travel', [...DOSING, ...DIALYSIS]),
    hint('travel', ['howTo', 'mayI']),
  ],
  interactions: [
    decisive('interact', [...DRUG, 'substance']),
    decisive('together', 'substance', DRUG),
    decisive(
      'together',
      ['anemia', 'boneMineral'],
      DRUG,
      no('phosphorus', 'eat', 'meal', 'effect', 'whatToDo'),
    ),
    decisive(['together', 'atOnce'], 'mayI', 'list', DRUG, no('store', 'travel')),
    strong(['together', 'substance'], DRUG),
    likely('substance', ['take', 'together']),
    likely('mayI', 'drugName', no('adjust', 'stop', 'howMuch', 'dose', 'milligram')),
    likely('interact'),
    hint('drugName', RENAL),
  ],
  'kidney-avoid': [hint(RENAL)],
};

export const HORMONE_CUES: Cues = {
  'hrt-timeline': [
    decisive(['howLong', 'when'], ['effect', 'bodyChange'], HORMONE),
    strong(['howLong', 'when', 'period'], ['bodyChange', 'menopause']),
    strong(['effect', 'bodyChange'], HORMONE, no('sideEffect', 'complaint', 'patch', 'pain')),
    strong(['when', 'howLong'], ['body', 'face', 'chest'], HORMONE, no('patch', 'injection')),
    likely('howLong', [...HORMONE, 'effect']),
    likely('bodyChange'),
    likely('period', HORMONE),
    hint('effect'),
  ],
  'timeline-feminising': [hint(['estrogen', 'blocker'])],
  'timeline-masculinising': [hint('testosterone')],
  'timeline-menopause': [likely('menopause')],
  'hrt-side-effects': [
    decisive('sideEffect', HORMONE),
    strong(['complaint', 'inGeneral', 'acuteIllness'], HORMONE),
    likely(
      ['pain', 'dizzy', 'vomit', 'tired', 'weight', 'swollen', 'symptom', 'warning', 'potassium'],
      HORMONE,
    ),
    likely('sideEffect'),
    hint(['complaint', ...HORMONE], no('howMuch', 'dose')),
  ],
  'risks-estrogen': [hint(['estrogen', 'menopause'])],
  'risks-testosterone': [hint('testosterone')],
  'risks-blockers': [likely('blocker')],
  'hrt-blood-tests': [
    decisive('bloodTest', [...HORMONE, 'injection']),
    strong(['level', 'measure'], HORMONE),
    strong('measure', ['level', 'complaint'], no(...RENAL, 'bloodPressure')),
    strong('bloodTest', no(...RENAL, 'egfr', 'anemia', 'potassium', 'phosphorus', 'boneMineral')),
    hint('level'),
  ],
  'hrt-injection': [
    strong('needle', ['injection', ...HORMONE], no('patch')),
    strong('injection', ['howTo', 'limb', 'belly', 'pain', 'swollen', 'bleed'], no('anemia')),
    likely(['injection', 'needle']),
  ],
  'hrt-patch': [
    decisive('patch', 'stick', no('next', 'forget')),
    strong('patch', ['howTo', 'infected', 'complaint']),
    likely('patch'),
    hint('stick'),
  ],
  'hrt-vietnam': [
    decisive('vietnam', DRUG_OR_FORM),
    strong('buy', HORMONE, no('supply', 'remaining')),
    likely('vietnam', ['buy', 'seekCare', 'session']),
  ],
};
