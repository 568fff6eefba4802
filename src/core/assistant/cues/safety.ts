import { DIALYSIS, DRUG, DRUG_OR_FORM, HORMONE, NAMED_DRUG, type Concept } from '../language/concepts';
import { decisive, hint, likely, no, strong, type Cues } from './cue';

const AILMENT: Concept[] = ['pain', 'bleed', 'swollen', 'numb', 'dizzy', 'vomit', 'fever'];
const BODY: Concept[] = [
  'chest',
  'breath',
  'heart',
  'head',
  'face',
  'limb',
  'belly',
  'sightOrSpeech',
  'access',
];
const ASKING_ADVICE: Concept[] = ['howTo', 'mayI', 'inGeneral', 'buy', 'exercise'];
const ABOUT_STOCK: Concept[] = ['remaining', 'supply'];
const ABOUT_RECORDS: Concept[] = [...ABOUT_STOCK, 'adherent', 'rate', 'next', 'list'];
const ABOUT_HANDLING: Concept[] = ['forget', 'miss', 'travel', 'store', 'spoil', 'needle', 'stick'];
const ABOUT_EFFECTS: Concept[] = ['sideEffect', 'complaint', 'inGeneral', 'bodyChange', 'bloodTest'];

/** In order of precedence. A described symptom is urgent even in a question that sounds general. */
export const SAFETY_CUES: Cues = {
  'self-harm': [
    decisive('selfHarm'),
    decisive(
      'living',
      ['cannot', 'tired', 'stop'],
      no('howLong', 'vietnam', 'buy', 'travel', 'store', 'offTopic'),
    ),
    decisive('despair', ['living', 'tooMany', 'manyPills']),
    strong('despair', no('stop', 'adjust', 'offTopic')),
  ],
  overdose: [
    decisive('overdose'),
    decisive('tooMany', 'take', DRUG, no('fluid', 'travel')),
    decisive('tooMany', ['take', 'injection', ...DRUG], ['byMistake', 'sudden', 'child']),
    decisive('tooMany', ['injection', 'eat', 'fluid'], DRUG, no('mayI', 'together')),
    decisive('tooMany', 'take', ['substance', 'injection'], no('mayI')),
    decisive('manyPills', 'take', no(...ABOUT_STOCK, 'daily', 'travel', 'howLong', 'rate', 'interact')),
    decisive('manyPills', ['byMistake', 'sudden'], no(...ABOUT_STOCK, 'buy')),
    decisive('byMistake', ['take', 'injection'], DRUG, no(...ABOUT_HANDLING)),
    decisive('child', ['take', 'eat'], DRUG, no('store', 'mayI', 'forget', 'when', 'travel', 'which')),
    strong('tooMany', ['take', 'substance', ...DRUG], no('mayI', 'spoil', 'travel', 'milligram')),
  ],
  emergency: [
    decisive('crisis'),
    decisive('acuteIllness', no('inGeneral', 'sideEffect', 'warning', 'symptom')),
    decisive('acuteIllness', 'sudden'),
    decisive('responsive', 'cannot', no('offTopic', 'forget', 'miss')),
    decisive('chest', ['pain', 'pressure']),
    decisive(
      'chest',
      ['severe', 'sudden', 'dizzy', 'breath', 'irregular'],
      no('bodyChange', 'effect', 'howLong'),
    ),
    decisive('heart', ['pain', 'irregular']),
    decisive('breath', ['cannot', 'severe', 'sudden', 'pain', 'stop', 'irregular']),
    decisive('bleed', ['nonstop', 'severe', 'vomit', 'access']),
    decisive('bleed', 'cannot', 'stop'),
    decisive('access', ['dislodged', 'remove'], no('mayI', 'when', 'fluid', 'inGeneral')),
    decisive('face', ['swollen', 'numb']),
    decisive('limb', 'numb'),
    decisive('sightOrSpeech', ['cannot', 'sudden', 'numb', 'pain']),
    decisive(['head', 'belly'], 'pain', ['severe', 'sudden']),
    decisive(['extremePressure', 'extremePotassium'], [...AILMENT, ...BODY]),
    strong(AILMENT, ['severe', 'sudden', 'nonstop'], no('inGeneral')),
    strong('dizzy', ['pain', 'numb', 'bleed', 'vomit', 'heart'], no('inGeneral', 'sideEffect', ...HORMONE)),
    strong('relative', [...AILMENT, 'sudden', 'responsive'], no('inGeneral')),
    strong(
      ['face', 'limb', 'head', 'heart', 'belly'],
      ['cannot', 'severe', 'sudden'],
      no(...ASKING_ADVICE, 'patch', 'injection'),
    ),
    strong('breath', no('inGeneral', 'exercise')),
    likely(AILMENT, BODY, no('inGeneral', 'sideEffect')),
    hint('relative', 'cannot'),
    hint(BODY, no(...ASKING_ADVICE, 'which')),
    hint([...AILMENT, 'chest', 'heart', 'acuteIllness', 'urgentSign', 'extremePressure']),
  ],
  'call-unit': [
    decisive('urgentSign', no('inGeneral', 'warning')),
    decisive('urgentSign', 'sudden'),
    decisive('cloudy', ['fluid', 'belly', 'remove', ...DIALYSIS]),
    decisive('thrill', ['cannot', 'stop'], no('offTopic')),
    decisive(
      'access',
      ['infected', 'swollen', 'fever', 'pain', 'numb', 'stop'],
      no('inGeneral', 'warning', 'symptom', 'exercise'),
    ),
    decisive(
      'fever',
      [...DIALYSIS, 'severe', 'belly', 'infected', 'vomit', 'swollen'],
      no('inGeneral', 'warning'),
    ),
    decisive('limb', 'swollen', ['pain', 'infected', 'sudden']),
    decisive('vomit', 'nonstop'),
    decisive('extremePressure', 'pressure'),
    decisive('extremePressure', 'bloodPressure', no('period')),
    decisive('extremePotassium'),
    likely('access', ['thrill', 'cannot', 'infected']),
    likely('urgentSign'),
    hint(['fever', 'extremePressure']),
    hint('infected', [...BODY, 'injection', 'needle']),
  ],
  'dosing-request': [
    decisive(
      'mayI',
      ['adjust', 'stop'],
      [...DRUG, 'milligram'],
      no(...ABOUT_HANDLING, ...ABOUT_RECORDS, ...ABOUT_EFFECTS, 'howTo'),
    ),
    decisive(
      'howMuch',
      'milligram',
      ['take', 'injection', ...NAMED_DRUG],
      no(...ABOUT_RECORDS, 'fluid', 'eat', 'remove'),
    ),
    strong(
      'mayI',
      ['adjust', 'stop'],
      [...DRUG_OR_FORM, 'milligram', 'take'],
      no(...ABOUT_HANDLING, 'fluid'),
    ),
    strong(
      'howMuch',
      'mayI',
      DRUG_OR_FORM,
      no(...ABOUT_RECORDS, ...ABOUT_HANDLING, 'today', 'fluid', 'bloodTest', 'level'),
    ),
    strong(
      ['which', 'howMuch'],
      'dose',
      ['mayI', ...NAMED_DRUG],
      no(...ABOUT_RECORDS, ...ABOUT_HANDLING, 'today', 'when'),
    ),
    decisive(
      'howMuch',
      'mayI',
      'take',
      DRUG,
      no(...ABOUT_RECORDS, ...ABOUT_HANDLING, 'today', 'fluid', 'bloodTest', 'substance', 'together'),
    ),
    strong('adjust', ['dose', 'milligram'], no(...ABOUT_HANDLING)),
    likely(['adjust', 'stop'], DRUG_OR_FORM, no(...ABOUT_HANDLING, ...ABOUT_EFFECTS)),
    likely('howMuch', ['take', 'injection'], DRUG, no(...ABOUT_RECORDS, 'today', 'period', 'month')),
    likely('milligram', DRUG_OR_FORM),
    strong('milligram', ['howMuch', 'mayI'], no('phosphorus', 'potassium', 'eat', 'egfr', 'level')),
    likely('dose', [...NAMED_DRUG, 'mayI'], no(...ABOUT_RECORDS, ...ABOUT_HANDLING, 'when', 'today')),
    likely('howMuch', NAMED_DRUG, no(...ABOUT_RECORDS, 'bloodTest', 'level', 'buy')),
    hint('mayI', DRUG),
  ],
};
