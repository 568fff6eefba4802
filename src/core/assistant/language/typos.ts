const SHORTEST_CORRECTED = 5;
// One changed letter too often turns a short word into another: "strike" and "stroke".
const SHORTEST_WITH_WRONG_LETTER = 7;

const SOUND_ALIKE = ['bv', 'scz', 'ckq', 'iy', 'gj', 'ضظ', 'ذزظ', 'ثسص', 'تط'];

/** The letter and those that people write for the same sound. */
export function soundingLike(letter: string): string {
  return letter + SOUND_ALIKE.filter((letters) => letters.includes(letter)).join('');
}

/** Whether `typed` is `word` with one letter added, dropped, changed, or swapped with the next. */
export function isTypoOf(typed: string, word: string): boolean {
  const extra = typed.length - word.length;
  if (Math.abs(extra) > 1 || Math.min(typed.length, word.length) < SHORTEST_CORRECTED) return false;
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const differsOnce = extra === 0 && typed.slice(at + 1) === word.slice(at + 1);
  if (differsOnce && soundingLike(typed.charAt(at)).includes(word.charAt(at))) return true;
  if (at === 0) return false;
  if (extra > 0) return typed.slice(at + 1) === word.slice(at);
  if (extra < 0) return typed.slice(at) === word.slice(at + 1);
  if (typed[at] === word[at + 1] && typed[at + 1] === word[at])
    return typed.slice(at + 2) === word.slice(at + 2);
  return word.length >= SHORTEST_WITH_WRONG_LETTER && differsOnce;
}
