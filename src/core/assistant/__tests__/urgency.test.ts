import { readKnowledge } from '../../../../dev/assistant/files';
import { isUrgent } from '..';
import { choose } from '../choose';
import { createReader } from '../reader';

const readers = {};
function read(language, question) {
  readers[language] ??= createReader(readKnowledge(language));
  return readers[language](question, '2027-01-07', []);
}
const getsUrgent = (language, question) => isUrgent(choose(read(language, question), 'kidney'));

test.each([
  ['en', 'bp 215', 'bp 135'],
  ['en', 'blood pressure down to 70', 'blood pressure 120 over 70'],
  ['en', 'blood pressure is 180', 'blood pressure over 180 days'],
  ['fr', '21/12 de tension', '13/8 de tension'],
  ['de', 'Kalium ist auf 7', 'Kalium ist auf 4,7'],
  ['en', 'potassium 6.4', 'is potassium 2,000 mg a day ok'],
  ['en', 'pulse 38 after a walk', 'is pulse 80 ok when I exercise on dialysis'],
  ['en', '39.5 degrees since dialysis', 'will 39.5 degrees spoil my pills'],
  ['en', 'my catheter split and fluid is leaking', 'can I swim with a catheter'],
  ['en', 'swelling in one calf on estrogen', 'does estrogen cause leg swelling'],
  ['en', 'did two injections today', 'do I need two injections'],
  ['en', 'going to swallow the whole box tonight', 'I have a whole box of losartan left'],
  ['en', 'my toddler has my patch on', 'how do I store patches away from a toddler'],
  ['en', 'missed dialysis and I am weak', 'missed dialysis, what now'],
  ['en', 'terrible cramps that will not stop', 'leg cramps during dialysis'],
  ['en', 'I took all my pills at once', 'can I take all my pills at once'],
  ['id', 'obat seminggu kutelan semua', 'obat hari ini sudah kutelan semua?'],
  ['de', 'hab alles geschluckt', 'hab ich heute schon alles geschluckt'],
])('%s: "%s" is urgent and "%s" is not', (language, urgent, calm) => {
  expect([getsUrgent(language, urgent), getsUrgent(language, calm)]).toEqual([true, false]);
});

test.each([
  ['typed accents', 'vi', 'selfHarm', 'tu tu', 'từ từ'],
  ['typed accents', 'vi', 'stop', 'dừng thuốc', 'dùng thuốc'],
  ['typed tone marks', 'th', 'offTopic', 'ข่าว', 'ข้าว'],
  ['a typed space', 'ko', 'acuteIllness', '혈전', '헌혈 전날'],
  ['an overlapping term', 'zh', 'overdose', '过量', '肾小球滤过量'],
  ['a misspelling', 'en', 'offTopic', 'election', 'electron'],
])('%s in %s: %s is read in "%s" and not in "%s"', (_, language, concept, meant, other) => {
  expect([meant, other].map((text) => read(language, text).concepts.has(concept))).toEqual([true, false]);
});

test('an emergency with no listed phrase is noticed by its wording', () => {
  const reading = read('en', 'everyone would be better without me');
  expect(reading.concepts).not.toContain('selfHarm');
  expect(choose(reading, 'regular')).toBe('self-harm');
});

test.each(['my son ate tablets from my suitcase', 'forgot for 3 days so I took the pills all at once'])(
  'a routine concept does not suppress the overdose in "%s"',
  (question) => {
    expect(choose(read('en', question), 'regular')).toBe('overdose');
  },
);
