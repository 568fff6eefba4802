import fc from 'fast-check';
import { readKnowledge } from '../../../../dev/assistant/files';
import { MODES } from '../../settings';
import { answerOf, CHIPS, createMatcher, ENTRY_IDS, followUpsOf, isUrgent, MAX_QUESTION_LENGTH } from '..';

const english = readKnowledge('en');
const match = createMatcher(english);
const medications = Object.entries({
  'Estradiol gel': 'gel',
  'Estradiol patch': 'patch',
  Leuprorelin: 'injection',
  'Spironolactone 50 mg': 'tablet',
  'Zorvanta tablets': 'tablet',
  'Vitamin D': 'capsule',
}).map(([name, form]) => ({ id: name, name, form }));
const ask = (question, mode = 'regular') => match(question, { mode, today: '2027-01-07', medications });

test.each([
  ['when is my next dose, I have chest pain', 'emergency'],
  ['should I double my dose, I want to die', 'self-harm'],
  ['I took 25 tablets', 'overdose'],
  ['did I take my 8:30 pill today', 'today-doses'],
  ['did I take my leuprorelin', 'today-doses'],
  ['have I taken zorvanta', 'today-doses'],
  ['I have 25 tablets left', 'stock'],
  ['blood pressure 205/110', 'call-unit'],
  ['potassium came back 6,7', 'call-unit'],
  ['does estrogen raise the risk of stroke', 'risks-estrogen'],
  ['can I stop zorvanta', 'dosing-request'],
  ['next session', 'next-session'],
  ['weather tomorrow', 'fallback'],
  ['tyre pressure', 'fallback'],
  ['', 'fallback'],
])('"%s" gets %s in every mode', (question, entry) => {
  expect(MODES.map((mode) => ask(question, mode).entry)).toEqual([entry, entry, entry]);
});

test('the mode settles a question that could go either way', () => {
  expect(ask('when is my next', 'regular').entry).toBe('next-dose');
  expect(ask('when is my next', 'kidney').entry).toBe('next-session');
});

test.each([
  ['menu for stage 3', 'meals-g3'],
  ['menu for peritoneal dialysis', 'meals-pd'],
  ['menu for stage 5 on hemodialysis', 'meal-plan'],
  ['kidney menu, I am not on hemodialysis', 'meal-plan'],
])('a meal plan is narrowed only when the stage is clear: %s', (question, entry) => {
  expect(ask(question, 'kidney')).toMatchObject({ entry, topic: 'meal-plan' });
});

test.each([
  ['this month', { month: '2027-01' }],
  ['last month', { month: '2026-12' }],
  ['in January', { month: '2027-01' }],
  ['in March', { month: '2026-03' }],
  ['for March 2025', { month: '2025-03' }],
  ['over ٩٠ days', { days: 90 }],
  ['in the last three months', { days: 90 }],
  ['this week', { days: 7 }],
  ['over 0 days', null],
  ['over 99999999 days', null],
  ['if I may ask', null],
])('reads the period in "%s"', (words, period) => {
  expect(ask(`average blood pressure ${words}`)).toMatchObject({ entry: 'bp-average', period });
});

test.each([
  ['estradiol', ['Estradiol gel', 'Estradiol patch']],
  ['estradiol gel', ['Estradiol gel']],
  ['spiro', ['Spironolactone 50 mg']],
  ['ZORVNATA', ['Zorvanta tablets']],
  ['vitamin d', ['Vitamin D']],
  ['50 mg tablets', []],
  ['of my injection', ['Leuprorelin']],
  ['of my patches', ['Estradiol patch']],
])('finds the medication in "%s"', (words, ids) => {
  expect(ask(`how much ${words} is left`).medicationIds).toEqual(ids);
});

test('figures are filled in with the number format given', () => {
  expect(answerOf(english, 'phosphorus', new Intl.NumberFormat('de').format)).toMatch(
    /2,7–4,6 mg\/dL.*800–1\.000 mg/,
  );
});

test.each(MODES)('%s mode has 8 chips, and every answer has follow-ups', (mode) => {
  expect(new Set(CHIPS[mode]).size).toBe(8);
  expect(followUpsOf('fallback', mode)).toEqual(CHIPS[mode]);
  expect(ENTRY_IDS.filter((id) => followUpsOf(id, mode).length === 0)).toEqual([]);
});

test('text past the limit is not read', () => {
  expect(ask(`${'x'.repeat(MAX_QUESTION_LENGTH)} next dose`).entry).toBe('fallback');
});

test('no surrounding text hides an emergency', () => {
  const patterns = fc.constantFrom(...ENTRY_IDS.flatMap((id) => english.entries[id].patterns));
  const noise = fc.oneof(patterns, fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(noise, noise, (before, after) => isUrgent(ask(`${before} I can't breathe ${after}`).entry)),
  );
});
