import type { WordList } from './wordList';

export const en: WordList = {
  months: [
    'january|jan',
    'february|feb',
    'march|mar',
    'april|apr',
    'may',
    'june|jun',
    'july|jul',
    'august|aug',
    'september|sept|sep',
    'october|oct',
    'november|nov',
    'december|dec',
  ],
  weekdays: [
    'monday|mondays',
    'tuesday|tuesdays',
    'wednesday|wednesdays',
    'thursday|thursdays',
    'friday|fridays',
    'saturday|saturdays',
    'sunday|sundays',
  ],
  shortWeekdays: [
    'mon|mo|m',
    'tue|tues|tu',
    'wed|weds|we|w',
    'thu|thur|thurs|th',
    'fri|fr|f',
    'sat|sa',
    'sun|su',
  ],
  numbers: [
    'one',
    'two',
    'three',
    'four',
    'five',
    'six',
    'seven',
    'eight',
    'nine',
    'ten',
    'eleven',
    'twelve',
  ],
  ordinals: ['first', 'second', 'third', 'fourth'],
  duals: { weekUnit: 'fortnight' },
  cues: {
    to: 'to|until|till|through|thru|up to|up to and including|through to',
    and: 'and',
    between: 'between',
    from: `from|start|starts|starting|begin|begins|beginning|commencing|commences|effective|as of
      |first session|first treatment|first dialysis|first day|w.e.f|time on`,
    until: `end|ends|ending|finish|finishes|finishing|off|last|final|departure|expires|expiry
      |disconnect|take off`,
    at: 'at|time|times|@',
    clock: "o'clock|h|hrs|hr|hours",
    hours: 'hours|hour|hrs|hr|h',
    minutes: 'minutes|minute|mins|min|m',
    half: 'and a half',
    halfPast: 'half past',
    lasting: 'duration|length|lasts|lasting|for|each|run time|treatment time|tx time|dur|last',
    am: 'am|a.m|a',
    pm: 'pm|p.m|p',
    midnight: 'midnight|mn',
    morning: 'morning|mornings',
    midday: 'noon|midday|nn',
    afternoon: 'afternoon|afternoons',
    evening: 'evening|evenings|twilight|night|nights|nocturnal|overnight',
    shiftWord: 'shift|slot',
    sameTime: 'same time|same times|usual time|as above|ditto|idem|"|〃',
    dayBefore: 'dates|days',
    dayAfter: 'st|nd|rd|th',
    every: 'every|each',
    daily: `daily|every day|each day|nightly|every night|each night|every evening|7 days a week
      |7 nights a week`,
    everyOtherDay: 'every other day|alternate days|every second day|every 2 days',
    weekly: 'weekly|a week|per week|/week|/wk|each week|every week',
    monWedFri: 'mwf',
    tueThuSat: 'tts|tths|tthsa|tuthsa|tuths|t/t/s|t-t-s|t/th/s|t-th-s|t/th/sa|t-th-sa|t/th/sat|t,th,s',
    weekOf: 'week of|week commencing|week beginning|week starting|w/c',
    dayUnit: 'days|nights',
    weekUnit: 'week|weeks|wks|wk',
    monthUnit: 'month|months',
    sessionUnit: 'sessions|session|treatments|treatment|visits|visit|runs',
    dialysis: 'dialysis|session|sessions|treatment|treatments|schedule|extra|additional',
    hemo: 'hemodialysis|haemodialysis|hemodiafiltration|haemodiafiltration|hd|hdf',
    peritoneal: 'peritoneal|capd|apd|ccpd|pd|cycler',
    except: 'except|excluding|apart from|but not|not on|skip|exception|exceptions',
    cancelled: `cancelled|canceled|closed|closure|no dialysis|no session|no sessions|no treatment
      |no treatments|no hd|not take place|do not attend|do not come|suspended|rest day|day off`,
    moved: `moved|moves|move|rescheduled|postponed|replaced|replacement|changed|brought forward
      |make-up|makeup|instead`,
    insteadOf: `instead of|in place of|replaces|moved from|rescheduled from|make-up for|makeup for
      |rather than|in lieu of`,
    stamp: `dob|d.o.b|birth|born|birthdate|issued|issue|printed|print date|dated|signed|updated
      |revised|generated|prepared|created|admitted|since|admit date|date of letter`,
    early: 'arrive|arrival|check-in|check in|pick-up|pickup|before|early|prior|ahead|in advance|notice',
    other: `open|opens|opening|office|reception|unit hours|clinic hours|center hours|centre hours
      |business hours|hours of operation|operating hours|visiting|phone|telephone|tel|fax|call
      |contact|helpline|hotline|questions|enquiries|review|follow-up|follow up|consultation
      |consult|outpatient clinic|clinic appointment|clinic visit|nephrology clinic
      |nephrology appointment|nephrologist|doctor|dietitian|dietician|social worker|cardiology
      |dental|transplant|vascular|surgery|surgeon|ultrasound|doppler|fistulogram|scan|x-ray|ecg
      |echo|echocardiogram|blood|bloods|bloodwork|lab|labs|results|vaccine|vaccination|class
      |meeting|transport|taxi|ambulance|insurance|authorization|authorisation|payment|invoice
      |confirm by|other appointments|other appointment|address|consultant|physician|podiatry
      |eye clinic|renal clinic|kidney clinic|access clinic|check-up|checkup|assessment|gp|dentist
      |mri|angiogram|pharmacy|delivery`,
    filler: 'the|of|on|about|approx|approximately|next day|next morning|following morning|consecutive',
    plain: 'may be|you may|we may',
    place: 'chair|bed|room|station|bay|ward|machine|floor|page',
    makeUp: 'make-up|makeup|replacement',
    former: 'currently|previously|previous|old schedule',
    countOf: 'number|total',
    not: 'not',
  },
};
