import type { Lexicon } from './lexicon';
import { recast, type Rule, rule } from './rewrite';

const SHORTEST_WORD = 6;

/** Whether two words differ by one letter, or by one letter read as two ("m" as "rn"). */
function isNearly(read: string, word: string): boolean {
  if (Math.abs(read.length - word.length) > 1) return false;
  const shortest = Math.min(read.length, word.length);
  let head = 0;
  let tail = 0;
  while (head < shortest && read[head] === word[head]) head += 1;
  while (head + tail < shortest && read.at(-1 - tail) === word.at(-1 - tail)) tail += 1;
  return head + tail >= word.length - 1;
}

const resembles = (read: string, word: string): boolean =>
  isNearly(read, word) || (word.length >= SHORTEST_WORD && read.includes(word));

/** "Wcekly" and "Sonntagnacht" give no schedule, but they still rule out a daily one. */
export function misreadNonDailyWords({ nonDailyWords }: Lexicon): Rule {
  return rule(['word'], ([token]) =>
    token.key.length >= SHORTEST_WORD && nonDailyWords.some((word) => resembles(token.key, word))
      ? [recast('notDaily', token)]
      : null,
  );
}
