import { bestReading, linesOf, prescriptionOf, readingOf, readsWell } from '..';
import { draftOf } from '../../prescription';
import { tesseractOutput } from './frames';

const sure = (text) => ({ text, doubtful: [] });
const read = (...lines) => readingOf(linesOf(tesseractOutput(...lines)));
const readTwice = (own, english) => readingOf(linesOf(tesseractOutput(own), tesseractOutput(english)));
const firstDraft = (reading) => draftOf(prescriptionOf(reading, 'en-US').drugs[0], '2027-01-07');

describe('choosing a reading', () => {
  test('the right script wins over the noise of a wrong one', () => {
    const japanese = sure('処方箋\nアムロジピン錠 5mg\n1回1錠 1日1回 朝食後');
    expect(bestReading([sure('nis\n7 LOY KE 5mg\n1[)15E 1H1 ARE'), japanese])).toBe(japanese);
  });

  test('the earlier of two equal readings stays, unless it is empty', () => {
    const [first, second] = [sure('Metformin 500 mg daily'), sure('Metformin 600 mg daily')];
    expect(bestReading([sure(''), first, second])).toBe(first);
  });

  test('a schedule reads well by its own words', () => {
    expect(readsWell(sure('Hemodialysis schedule for January\nStart  Duration  Chair  Shift\nMonday'))).toBe(
      true,
    );
    expect(readsWell(sure('JSYI 32s Logs lie 2 2215 goss\nMetformin 500 mg'))).toBe(false);
  });
});

describe("Tesseract's words", () => {
  test('a wide gap is a column, and a line of specks is dropped', () => {
    expect(read('Ramipril   5 mg', '7@10 ~@5').text).toBe('Ramipril  5 mg');
  });

  test.each([
    ['타이레놀정 500019@75', 'Etol2f@0 500mg@92', '타이레놀정 500mg'],
    ['วันละ 2  ครั้ง', 'Sua:@30  2 ASL@30', 'วันละ 2  ครั้ง'],
    ['다이아벡스정50009', 'CHOIOf500mg@0', '다이아벡스정500mg'],
    ['เพ๑1@0 5 ทาด@60 วันละ@93', 'Amlodipine 5 mg Sua:@88', 'Amlodipine 5 mg วันละ'],
  ])('"%s" takes its Latin print from the English reading', (own, english, text) => {
    expect(readTwice(own, english)).toEqual(sure(text));
  });

  test.each([
    ['노바스크정500', 'LHH85mg@0', '노바스크정5mg'],
    ['포사맥스정70070', 'ZAH@0', '포사맥스정70070'],
    ['氨氯地平片 smg', 'EMF@0 5mg@16', '氨氯地平片 5mg'],
    ['ทุก ๕ ชั่วโมง', 'nn@70 c@80 OUY@0', 'ทุก ๕ ชั่วโมง'],
  ])('the number in "%s" stays in doubt', (own, english, text) => {
    expect(readTwice(own, english)).toEqual({ text, doubtful: [text] });
  });
});

describe('drafts', () => {
  test('a doubtful number is left out, and the other lines still fill their fields', () => {
    const draft = firstDraft(read('Metformin 500@40 mg', 'Take 1 tablet twice daily'));
    expect(draft).toMatchObject({ name: 'Metformin', scheduleType: 'dailyTimes' });
    expect(draft.strength).toBeUndefined();
  });

  test('directions below a doubtful line may belong to another drug', () => {
    const draft = firstDraft(read('Folic acid 5 mg', '2,5@40 rnq', 'Take 1 tablet once a week'));
    expect(draft.strength).toBe(5);
    expect(draft.scheduleType).toBeUndefined();
  });

  test('"every 3 weeks" in Arabic does not become weekly when its digit is read as a sign', () => {
    const reading = sure('Sustanon 250 mg\nأمبول بالعضل مرة كل ¥ أسابيع');
    expect(firstDraft(reading).strength).toBe(250);
    expect(firstDraft(reading).scheduleType).toBeUndefined();
  });

  test('the evening dose survives 夕 being read as a kana', () => {
    expect(firstDraft(sure('処方箋\nメトホルミン錠 500mg 朝・タ食後')).times).toHaveLength(2);
  });

  test('a pack size is no dose when the column gaps are lost', () => {
    const draft = firstDraft(sure('处方笺\n阿托伐他汀钙片 20mg*7片 4盒 20mg 每晚一次 口服'));
    expect(draft.strength).toBe(20);
    expect(draft.doseAmount).toBeUndefined();
  });
});
