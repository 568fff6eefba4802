import fc from 'fast-check';
import {
  detectLanguage,
  draftOf,
  GOOD_KEYWORD_SCORE,
  keywordScore,
  MAX_TEXT_LENGTH,
  readPrescription,
} from '..';
import { isClockTime } from '../../time';
import { readDocuments } from './documents';

const drugOf = (text, locale = 'en') => readPrescription(text, locale).drugs[0];
const scheduleOf = (directions) => drugOf(`Methotrexate 2.5 mg\n${directions}`).schedule?.value;

describe('language', () => {
  test('falls back to the interface language, and says so', () => {
    expect(detectLanguage('Metformin 500 mg 1-0-1')).toBeNull();
    expect(readPrescription('Metformin 500 mg 1-0-1', 'th-TH')).toMatchObject({
      language: 'th',
      detected: false,
    });
  });

  test('a good reading outscores the same page read in the wrong script', () => {
    const thai = keywordScore('ใบสั่งยา ผู้ป่วย\nLosartan 50 mg\nรับประทานครั้งละ 1 เม็ด วันละ 2 ครั้ง หลังอาหารเช้า');
    expect(thai).toBeGreaterThanOrEqual(GOOD_KEYWORD_SCORE);
    expect(keywordScore('Tudven wihe\nLosartan 50 mg\nSuUs:mMuASIa: 1 ia Suaz 2 Ase')).toBeLessThan(
      GOOD_KEYWORD_SCORE,
    );
  });
});

describe('strength', () => {
  test.each([
    ['Carvedilol 3.125 mg tabletas', 'es-MX', 3.125],
    ['Carvedilol 3.125 mg tabletas', 'es-ES', undefined],
    ['Metformin 0.85 g tablets', 'en', 850],
    ['Calcium 1 250 mg comprimés', 'fr', 1250],
    ["Vitamin D3 20'000 IE Kapseln", 'de-CH', 20_000],
    ['แคลเซียมคาร์บอเนต 1,250 มก.', 'en', 1250],
    ['Oestrogel 80 g gel', 'en', undefined],
    ['Amoxicillin 875 mg + clavulanic acid 125 mg', 'en', undefined],
    ['Tramadol 50-100 mg', 'en', undefined],
  ])('%s in %s is %s', (text, locale, amount) => {
    expect(drugOf(text, locale).strength?.value.amount).toBe(amount);
  });
});

describe('amount of a dose', () => {
  test.each([
    ['Warfarin 1 mg\nTake one and a half tablets every evening', 1.5],
    ['Warfarin 1 mg\nTake 1½ tablets every evening', 1.5],
    ['Warfarin 1 mg\nTake one tablet in the morning and two at night', undefined],
    ['Warfarin 1 mg tablets 1-0-2', undefined],
    ['Warfarin 1 mg\nTake 1-2 tablets at night', undefined],
    ['Cefixim 200mg   10 viên\nUống buổi sáng', undefined],
    ['Cefixim 200mg\nNgày uống 4 viên chia 2 lần', undefined],
    ['カルタン錠500mg 6錠 1日3回 毎食後', undefined],
  ])('%j gives %s', (text, amount) => {
    const drug = drugOf(text);
    expect(drug.schedule).not.toBeNull();
    expect(drug.dose?.value.amount).toBe(amount);
  });
});

describe('a drug that is not taken every day', () => {
  const cases = {
    '1 tablet in the morning': [
      'weekly',
      'wcekly',
      'on Mondays',
      'every 2 wccks',
      'every nineteen days',
      'every 5th day',
      'monthly',
      'on dialysis days',
      'with a week off',
      'on days 1, 8 and 15',
      '3 days a week',
      'q3d',
      'M/W/F',
      'M W F',
      'Tu/Th/Sa',
      'on the 1st and 15th',
    ],
    '1 comprimido por la mañana': [
      'los lunes',
      'cada tercer día',
      'dos veces por semana',
      '10 días al mes',
      'cada 48 horas',
    ],
    '1 comprimé le matin': [
      '1 jour sur 3',
      '5 jours sur 7',
      '5j/7',
      'sauf le dimanche',
      '1x/sem',
      "puis 7 jours d'arrêt",
    ],
    '1 Tablette 1-0-0': ['nur Fr', 'Sonntagmorgen', '1x/Wo', 'jeden 3. Tag', '2-tägig', 'zweitägig'],
    '1 comprimido pela manhã': ['dia sim, dia não', 'de 3 em 3 dias', 'aos sábados', '7/7 dias'],
    'Uống buổi sáng': ['2 ngày 1 viên', 'cách ngày', 'tuần 2 lần', 'T2'],
    'Diminum pagi hari': ['sebelas hari sekali', '2x seminggu', 'selang 2 hari'],
    早上服用: ['三天一片', '每隔2天', '每周三次', '十三天一次'],
    '1日1回 朝食後に服用': ['週1回', '2日おき', '透析日', '月水金', '3日に1回'],
    '아침 식후 복용': ['3일에 1정', '사흘에 한 번', '주 2회', '격일'],
    'حبة صباحاً': ['كل ثلاثة أيام', 'مرتين في الأسبوع', 'يوم الجمعة'],
    รับประทานหลังอาหารเช้า: ['วันเว้นวัน', 'ทุก 3 วัน', 'วันเว้น 2 วัน', 'สัปดาห์ละ 3 ครั้ง'],
  };

  test.each(Object.entries(cases).flatMap(([daily, rest]) => rest.map((other) => [daily, other])))(
    'is not read as daily: %s, %s',
    (daily, other) => {
      for (const separator of [' ', ', ', '\n']) {
        expect(scheduleOf(daily + separator + other)?.type).not.toBe('dailyTimes');
        expect(scheduleOf(other + separator + daily)?.type).not.toBe('dailyTimes');
      }
    },
  );
});

describe('a line under the directions', () => {
  test.each([
    ['Take 1 tablet at night', 'Weigh yourself every morning'],
    ['1 comprimé le soir', 'Faire doser la TSH toutes les 6 semaines'],
    ['저녁 식후 1정', '매일 아침 혈압을 측정하세요'],
  ])('that is about monitoring changes nothing: %s, %s', (directions, advice) => {
    expect(scheduleOf(`${directions}\n${advice}`)).toMatchObject({ type: 'dailyTimes', parts: ['evening'] });
  });

  test.each(['Stretch every morning', 'Physio weekly'])(
    'with an unknown subject leaves a blank: %s',
    (remark) => {
      expect(scheduleOf(`Take 1 tablet at night\n${remark}`)).toBeUndefined();
    },
  );
});

test.each([
  ['Uống 1 viên sau bữa sáng', { type: 'dailyTimes', perDay: 1 }],
  ['Uống thứ 3, 5, 7 sau lọc máu', { weekdays: [2, 4, 6] }],
  ['Uong thu Hai, Tu, Sau sau loc mau', { weekdays: [1, 3, 5] }],
  ['Uống thứ Hai, Tư, Sáu mỗi lần 1 viên', { weekdays: [1, 3, 5] }],
  ['Uống thứ Hai Tư Sáu', { weekdays: [1, 3, 5] }],
  ['Uống từ thứ Năm đến thứ Bảy', { weekdays: [4, 5, 6] }],
  ['ทุก 3 วัน ครั้งละ 1 เม็ด', { intervalDays: 3 }],
])('words that differ only by their marks are told apart: %s', (directions, schedule) => {
  expect(scheduleOf(directions)).toMatchObject(schedule);
});

describe('any text', () => {
  const words = readDocuments('prescription').flatMap(({ input }) => input.text.split(/(?<=\s)/));
  const shuffled = fc
    .array(fc.nat(words.length - 1), { maxLength: 80, size: 'max' })
    .map((picks) => picks.map((pick) => words[pick]).join(''));

  test('gives drafts that the editor can hold', () => {
    fc.assert(
      fc.property(fc.oneof(shuffled, fc.string({ unit: 'binary', maxLength: 300, size: 'max' })), (text) => {
        for (const drug of readPrescription(`Aspirin 81 mg ${text}`, 'en').drugs) {
          const { name, times = [], ...fields } = draftOf(drug, '2027-01-07');
          expect(name).toMatch(/^.{1,80}$/s);
          expect(times).toEqual([...new Set(times)].filter(isClockTime).sort());
          for (const value of Object.values(fields).filter((field) => typeof field === 'number')) {
            expect(value).toBeGreaterThan(0);
          }
        }
      }),
      { numRuns: 300 },
    );
  });

  test.each(['1', '1-', 'a-1-', '(', ')5mg', '月 ', 'ก ', 'aspirin 5 mg ', 'aspirin 5 mg\n', 'Monday to '])(
    '%j repeated up to the limit is read',
    (piece) => {
      const text = 'Aspirin 81 mg\n'.padEnd(MAX_TEXT_LENGTH, piece);
      expect(drugOf(text).name.value).toBe('Aspirin');
    },
  );

  test('past the limit is refused', () => {
    expect(readPrescription('Aspirin 81 mg daily\n'.repeat(50_000), 'en')).toMatchObject({
      tooLong: true,
      drugs: [],
    });
  });
});
