import { createPhraseFinder } from '../language/phrases';
import { createNormaliser } from '../language/spelling';

function tagsIn(text, lists, settings) {
  const spelling = {
    spaces: true,
    accents: false,
    grams: [3],
    prefixes: '',
    suffixes: '',
    rewrites: '',
    ...settings,
  };
  const normalise = createNormaliser(spelling);
  const { find } = createPhraseFinder(Object.entries(lists), spelling, normalise);
  return find(normalise([text])[0]).map(({ tag }) => tag);
}

test('a word matches whole unless it has a star', () => {
  expect(tagsIn('Tablettenvorrat warm', { pill: 'tablette*', supply: '*vorrat', limb: 'arm' })).toEqual([
    'pill',
    'supply',
  ]);
});

test('clitics may surround a word', () => {
  expect(
    tagsIn('وبالكُلى صدري مصدر', { kidney: 'كلى', chest: 'صدر' }, { prefixes: 'ال|وبال', suffixes: 'ي' }),
  ).toEqual(['kidney', 'chest']);
});

test('a longer phrase hides a shorter one, in either kind of Chinese characters', () => {
  expect(
    tagsIn('我的血壓', { bleed: '血', bloodPressure: '血压' }, { spaces: false, rewrites: '壓>压' }),
  ).toEqual(['bloodPressure']);
});

test('without spaces, particles and spacing do not matter but Latin words stay whole', () => {
  expect(
    tagsIn('eGFR은 혈액 검사로', { egfr: 'egfr', estrogen: 'e', bloodTest: '혈액검사' }, { spaces: false }),
  ).toEqual(['egfr', 'bloodTest']);
});

test('Thai matches with or without tone marks', () => {
  expect(tagsIn('ดืมนำได้เท่าไหร่', { fluid: 'ดื่มน้ำ', howMuch: 'เท่าไหร' }, { spaces: false })).toEqual([
    'fluid',
    'howMuch',
  ]);
});
