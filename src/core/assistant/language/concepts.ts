const ASKING = ['when', 'howMuch', 'howLong', 'howTo', 'which', 'mayI', 'explain', 'whatToDo'] as const;
const TIME = ['next', 'today', 'daily', 'month', 'period'] as const;
const RECORDS = [
  'average',
  'rate',
  'trend',
  'summary',
  'record',
  'list',
  'adherent',
  'attend',
  'remaining',
  'supply',
  'forget',
  'miss',
  'often',
] as const;
const MEDICINES = [
  'medicine',
  'pill',
  'dose',
  'take',
  'drugName',
  'milligram',
  'adjust',
  'faster',
  'stop',
  'store',
  'spoil',
  'travel',
  'interact',
  'together',
  'substance',
] as const;
const HORMONES = [
  'hormone',
  'estrogen',
  'testosterone',
  'blocker',
  'menopause',
  'injection',
  'needle',
  'patch',
  'stick',
  'effect',
  'bodyChange',
  'sideEffect',
  'complaint',
  'bloodTest',
  'level',
  'measure',
  'vietnam',
  'buy',
] as const;
const KIDNEYS = [
  'kidney',
  'dialysis',
  'hemo',
  'peritoneal',
  'session',
  'access',
  'bloodPressure',
  'pressure',
  'control',
  'fluid',
  'fluidLimit',
  'remove',
  'ultrafiltration',
  'weight',
  'feeling',
  'stage',
  'stage1or2',
  'stage3',
  'stage4or5',
  'egfr',
  'phosphorus',
  'phosphorusFood',
  'potassium',
  'potassiumFood',
  'anemia',
  'tired',
  'bone',
  'boneMineral',
  'eat',
  'meal',
  'exercise',
  'warning',
  'symptom',
  'seekCare',
] as const;
const URGENCY = [
  'selfHarm',
  'living',
  'despair',
  'death',
  'hoard',
  'emptied',
  'overdose',
  'tooMany',
  'swallowed',
  'byMistake',
  'responsive',
  'crisis',
  'acuteIllness',
  'urgentSign',
  'sudden',
  'severe',
  'cannot',
  'nonstop',
  'pain',
  'bleed',
  'swollen',
  'numb',
  'dizzy',
  'vomit',
  'fever',
  'infected',
  'dislodged',
  'cloudy',
  'irregular',
  'chest',
  'breath',
  'heart',
  'head',
  'face',
  'limb',
  'belly',
  'sightOrSpeech',
  'thrill',
  'body',
  'excreta',
  'discoloured',
  'rash',
  'cramp',
  'confused',
  'injury',
  'unwell',
  'plea',
  'poison',
  'sedative',
  'twice',
  'atOnce',
] as const;
const CIRCUMSTANCES = ['child', 'relative', 'inGeneral', 'intent'] as const;
const MEASURES = ['sugar', 'temperature', 'oxygen', 'largeNumber', 'unit'] as const;

/** Meanings shared by all languages. Each language file lists its own words for them. */
export const WORD_CONCEPTS = [
  'filler',
  'offTopic',
  ...ASKING,
  ...TIME,
  ...RECORDS,
  ...MEDICINES,
  ...HORMONES,
  ...KIDNEYS,
  ...URGENCY,
  ...CIRCUMSTANCES,
  ...MEASURES,
] as const;

export type WordConcept = (typeof WORD_CONCEPTS)[number];

/** Read from the numbers in a question. */
export type NumberConcept = 'manyPills' | 'tenfold' | 'pressure' | 'extremePressure' | 'extremeReading';

export type Concept = WordConcept | NumberConcept | 'ownMedication';

export const HORMONE: Concept[] = ['hormone', 'estrogen', 'testosterone', 'blocker'];
export const NAMED_DRUG: Concept[] = ['drugName', ...HORMONE];
export const DRUG: Concept[] = ['medicine', 'pill', 'dose', ...NAMED_DRUG];
export const DRUG_OR_FORM: Concept[] = [...DRUG, 'injection', 'patch'];
/** Topics whose words also name a drug: iron, calcium, a phosphate binder. */
export const SUPPLEMENT: Concept[] = ['anemia', 'boneMineral', 'phosphorus'];
export const DIALYSIS: Concept[] = ['dialysis', 'hemo', 'peritoneal'];
export const RENAL: Concept[] = ['kidney', 'access', ...DIALYSIS];
export const NAMED_STAGE: Concept[] = ['stage1or2', 'stage3', 'stage4or5'];

export const ENQUIRY: Concept[] = ['when', 'howMuch', 'howLong', 'howTo', 'explain'];
export const HYPOTHETICAL: Concept[] = ['inGeneral', 'warning', 'sideEffect'];
export const AILMENT: Concept[] = [
  'pain',
  'bleed',
  'swollen',
  'numb',
  'dizzy',
  'vomit',
  'fever',
  'confused',
  'unwell',
];
export const BODY: Concept[] = [
  'chest',
  'breath',
  'heart',
  'head',
  'face',
  'limb',
  'belly',
  'sightOrSpeech',
  'access',
  'body',
];

/** Concepts whose phrases show how an emergency is worded. */
export const ALARMING = new Set<Concept>(URGENCY);

/** Concepts that show by themselves that a question is about health. */
export const MEDICAL: Concept[] = [
  ...DRUG,
  ...RENAL,
  ...NAMED_STAGE,
  'injection',
  'symptom',
  'menopause',
  'sideEffect',
  'bloodTest',
  'bloodPressure',
  'fluidLimit',
  'ultrafiltration',
  'egfr',
  'phosphorus',
  'potassium',
  'anemia',
  'bone',
  'boneMineral',
  'seekCare',
];
