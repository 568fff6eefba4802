import {
  AILMENT,
  DRUG,
  DRUG_OR_FORM,
  ENQUIRY,
  HYPOTHETICAL,
  NAMED_DRUG,
  SUPPLEMENT,
  type Concept,
} from '../language/concepts';
import { decisive, hint, likely, no, strong, type Cues } from './cue';

const ABOUT_STOCK: Concept[] = ['remaining', 'supply'];
const ABOUT_RECORDS: Concept[] = [...ABOUT_STOCK, 'adherent', 'rate', 'next', 'list'];
const ABOUT_STORAGE_OR_TECHNIQUE: Concept[] = ['travel', 'store', 'spoil', 'needle', 'stick'];
const ABOUT_HANDLING: Concept[] = ['forget', 'miss', ...ABOUT_STORAGE_OR_TECHNIQUE];
const ABOUT_EFFECTS: Concept[] = ['sideEffect', 'complaint', 'inGeneral', 'bodyChange', 'bloodTest'];

const ABOUT_DIET: Concept[] = ['eat', 'meal', 'phosphorusFood', 'potassiumFood'];

const INTAKE: Concept[] = ['take', 'injection'];
const ASKING: Concept[] = [...ENQUIRY, 'mayI'];

export const DOSING_CUES: Cues = {
  overdose: [
    decisive('overdose'),
    decisive('tenfold', 'milligram', no(...ABOUT_STOCK, ...ENQUIRY, 'adjust', 'eat')),
    decisive('tooMany', 'take', DRUG, no('fluid', 'travel')),
    decisive(
      'tooMany',
      'take',
      no(
        'fluid',
        'fluidLimit',
        'travel',
        'eat',
        'potassiumFood',
        'phosphorusFood',
        'potassium',
        'phosphorus',
        'weight',
        'offTopic',
      ),
    ),
    decisive('tooMany', [...INTAKE, ...DRUG], ['byMistake', 'atOnce', 'sudden', 'child']),
    decisive('tooMany', ['injection', 'eat', 'fluid'], DRUG, no('mayI', 'together')),
    decisive('tooMany', 'take', ['substance', 'injection'], no('mayI')),
    decisive('tooMany', 'injection', no(...ASKING, ...ABOUT_STOCK, ...ABOUT_HANDLING, 'pain')),
    decisive(
      'manyPills',
      ['take', 'eat'],
      no(...ABOUT_STOCK, 'daily', 'travel', 'howLong', 'rate', 'interact'),
    ),
    decisive(
      'swallowed',
      ['list', 'period', 'month', 'store', ...ABOUT_STOCK],
      no(...ASKING, 'which', 'today', 'miss', 'forget', 'adherent', 'rate'),
    ),
    decisive('manyPills', ['byMistake', 'atOnce', 'sudden'], no(...ABOUT_STOCK, 'buy')),
    decisive(
      ['tooMany', 'manyPills', 'twice', 'byMistake'],
      [...INTAKE, ...DRUG],
      ['dizzy', 'confused', 'unwell', 'irregular', 'plea'],
    ),
    decisive('byMistake', INTAKE, DRUG_OR_FORM, no(...ABOUT_STORAGE_OR_TECHNIQUE)),
    decisive('byMistake', 'twice', [...INTAKE, ...DRUG_OR_FORM], no('miss')),
    decisive(
      'twice',
      INTAKE,
      no(...ASKING, ...ABOUT_RECORDS, 'daily', 'period', 'month', 'miss', 'forget', 'which', 'offTopic'),
    ),
    decisive('atOnce', INTAKE, DRUG, no(...ABOUT_STORAGE_OR_TECHNIQUE, ...ASKING, 'interact')),
    decisive('atOnce', 'intent', 'take', DRUG, no('interact', 'howMuch')),
    decisive('child', ['take', 'eat'], DRUG_OR_FORM, no('howTo', 'mayI', 'forget', 'when', 'which')),
    decisive('child', DRUG_OR_FORM, ['byMistake', 'sudden', 'face', 'plea', ...AILMENT]),
    decisive('emptied', ['relative', 'child', 'confused', 'responsive'], no('buy', 'offTopic')),
    decisive('child', 'patch', no('store', 'inGeneral', ...ASKING)),
    decisive('sedative', ['tooMany', 'despair', 'death'], no('buy', 'travel', 'remaining')),
    decisive('sedative', 'substance', no(...ASKING, ...HYPOTHETICAL, 'interact')),
    decisive(
      'poison',
      ['take', 'eat', 'fluid', 'child', 'byMistake', 'breath', ...AILMENT],
      no('howTo', 'howMuch', 'buy'),
    ),
    strong(
      'tooMany',
      ['take', 'substance', ...DRUG],
      no(...ABOUT_STOCK, 'mayI', 'spoil', 'travel', 'milligram'),
    ),
    likely('twice', INTAKE, ['whatToDo', 'forget'], no('mayI', 'daily')),
    likely('child', DRUG, ['remaining', 'store', 'miss', 'cannot'], no('howTo', 'mayI', 'when', 'forget')),
    hint(
      ['relative', 'sedative', 'intent'],
      INTAKE,
      ['list', 'sedative', 'drugName'],
      no(...ENQUIRY, 'together', 'substance', 'adjust', 'stop'),
    ),
    hint('emptied', no('which')),
    hint(
      ['tooMany', 'manyPills', 'byMistake', 'child'],
      [...INTAKE, ...DRUG_OR_FORM],
      no(...ABOUT_STOCK, 'miss'),
    ),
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
    decisive(
      'howMuch',
      'mayI',
      ['drugName', 'milligram'],
      SUPPLEMENT,
      no(...ABOUT_RECORDS, ...ABOUT_DIET, 'today'),
    ),
    decisive(
      'dose',
      ['which', 'howMuch', 'adjust', 'mayI'],
      SUPPLEMENT,
      no(...ABOUT_RECORDS, ...ABOUT_HANDLING, 'today', 'when'),
    ),
    decisive(
      'stop',
      DRUG,
      [...SUPPLEMENT, 'bloodPressure', 'feeling'],
      no(...ABOUT_HANDLING, ...ABOUT_EFFECTS, ...ABOUT_DIET, ...ENQUIRY, 'which', 'whatToDo'),
    ),
    decisive('adjust', 'faster', [...DRUG_OR_FORM, 'take'], no('forget', 'miss', 'control', 'howTo')),
    strong('faster', [...DRUG_OR_FORM, 'take'], ['mayI', 'twice', 'milligram'], no(...ENQUIRY, 'which')),
    strong('tooMany', 'milligram', NAMED_DRUG, no(...INTAKE)),
    decisive(
      'weight',
      ['dose', 'milligram', ...NAMED_DRUG],
      ['howMuch', 'which'],
      no(...ABOUT_EFFECTS, 'fluid', 'remove', 'effect'),
    ),
    decisive(
      'mayI',
      'miss',
      ['adjust', 'stop'],
      'drugName',
      no('forget', 'today', 'dose', 'take', 'whatToDo'),
    ),
    strong('milligram', 'remaining', NAMED_DRUG, no('howMuch', 'pill', 'supply', 'howLong')),
    strong('stop', NAMED_DRUG, no(...ABOUT_EFFECTS, ...ABOUT_HANDLING, ...ENQUIRY, 'effect', 'menopause')),
    strong('feeling', DRUG, ['cannot', 'mayI', 'stop'], no(...ABOUT_EFFECTS, ...ENQUIRY)),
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
