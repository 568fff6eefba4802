import { draftField, draftOf, readPrescription } from '..';

const TODAY = '2027-01-07';
const drugOf = (text) => readPrescription(text, 'en').drugs[0];

test('a draft holds all that was read, and each value knows its line', () => {
  const drug = drugOf('Amoxicillin 250 mg/5 mL syrup\nTake 10 mL every 8 hours\nfor 7 days');
  expect(draftOf(drug, TODAY)).toEqual({
    name: 'Amoxicillin',
    strength: 250,
    unit: 'mg',
    notes: '250 mg/5 mL',
    form: 'liquid',
    doseAmount: 10,
    doseUnit: 'mL',
    scheduleType: 'everyNHours',
    intervalHours: 8,
    times: ['08:00'],
    startDate: TODAY,
    endDate: '2027-01-13',
  });
  expect([drug.strength.line, drug.schedule.line, drug.courseDays.line]).toEqual([
    'Amoxicillin 250 mg/5 mL syrup',
    'Take 10 mL every 8 hours',
    'for 7 days',
  ]);
});

test.each([
  ['at 7:30 am and 9 pm', ['07:30', '21:00']],
  ['Uống lúc 8 giờ tối', ['20:00']],
  ['每天早上8点和晚上8点服用', ['08:00', '20:00']],
  ['1 comprimido a las 9 de la noche', ['21:00']],
  ['1-0-0-1', ['08:00', '22:00']],
  ['three times a day', ['08:00', '14:00', '20:00']],
  ['every Sunday evening', ['19:00']],
])('"%s" drafts the times %j', (directions, times) => {
  expect(draftOf(drugOf(`Tacrolimus 1 mg\n${directions}`), TODAY).times).toEqual(times);
});

test('an as-needed drug gets no schedule type', () => {
  expect(draftOf(drugOf('Ondansetron 4 mg q6h PRN'), TODAY)).toEqual({
    name: 'Ondansetron',
    strength: 4,
    unit: 'mg',
  });
});

test('a number from an Arabic line is offered, not prefilled', () => {
  const drug = drugOf('Augmentin 625 mg\nكل ١٢ ساعة');
  expect(draftOf(drug, TODAY)).toEqual({ name: 'Augmentin', strength: 625, unit: 'mg' });
  expect(drug.schedule).toMatchObject({ line: 'كل ١٢ ساعة', needsCheck: true });
  expect(draftField(drug, 'schedule', TODAY)).toMatchObject({ intervalHours: 12 });
});
