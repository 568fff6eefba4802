import { fold } from '../text';

test.each([
  ['Thuốc Đỏ', 'thuoc do'],
  ['Œstrogène', 'oestrogene'],
  ['GRÖßE', 'grosse'],
  ['ＣＫＤ４', 'ckd4'],
  ['ｼｬﾝﾄ パッチ', 'しゃんと ぱっち'],
  ['أَدْوِيَة الكُلى ٧٠', 'ادويه الكلي 70'],
  ['투석', '투석'],
  ['เรื้อรัง ๓', 'เรือรัง 3'],
])('folds %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
  expect(fold(text.normalize('NFD'))).toBe(folded);
  expect(fold(folded)).toBe(folded);
});
