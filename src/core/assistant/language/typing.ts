import { fold } from '../../text';
import type { Normalise, Spelling } from './spelling';

/** Whether a phrase, as the lexicon writes it, is really meant where its normalised form was found. */
export type IsMeant = (written: string, start: number, end: number) => boolean;

/** Ends a phrase that counts only when it is typed with its accents. */
const EXACT = '!';

/** For texts whose original typing is not at hand. */
export const isMeantHoweverTyped: IsMeant = (written) => !written.endsWith(EXACT);

const THAI_TONES = /[\u0e47-\u0e4c]*/g;

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFC')
    .toLowerCase()
    .match(/[a-z\u00df-\u024f\u1e00-\u1eff]+|[\u0e01-\u0e4e]+/g) ?? [];

// Vietnamese writers put the tone on either vowel ("hoá", "hóa"), and often confuse the hook with the tilde.
const lettersOf = (word: string): string =>
  [...word.normalize('NFD').replace('\u0303', '\u0309')].sort().join('');

/** The ways the question spells a word, whatever their accents. */
function spellingsOf(word: string, question: string, spaces: boolean): string[] {
  if (spaces)
    return wordsOf(question).filter((typed) => typed.length === word.length && fold(typed) === fold(word));
  const letters = [...word.replace(THAI_TONES, ''), ''];
  return question.match(new RegExp(letters.join(THAI_TONES.source), 'g')) ?? [];
}

/** Where each typed word starts in the normalised text. */
function typedStarts(question: string, text: string, normalise: Normalise): number[] {
  let from = 0;
  return normalise(question.split(/[\s,.!?，。、！？]+/)).map((word) => {
    const start = text.indexOf(word, from);
    if (start >= 0) from = start + word.length;
    return start;
  });
}

/** Puts to use what normalising drops from a question: its accents and its spaces. */
export function createTypingCheck(
  { spaces, accents }: Spelling,
  normalise: Normalise,
  prose: string,
): (question: string, text: string) => IsMeant {
  // A word typed without accents, or with a slip in them, may still be the listed one.
  const isAnotherWord = (typed: string, word: string): boolean =>
    lettersOf(typed) !== lettersOf(word) &&
    typed.normalize('NFKC') !== fold(typed) &&
    prose.includes(spaces ? ` ${typed} ` : typed);

  function isTypedOtherwise(word: string, question: string): boolean {
    const spellings = spellingsOf(word, question, spaces);
    return spellings.length > 0 && spellings.every((typed) => isAnotherWord(typed, word));
  }

  return (question, text) => {
    const starts = spaces ? [] : typedStarts(question, text, normalise);
    return (written, start, end) => {
      if (written.endsWith(EXACT)) return wordsOf(written).every((word) => wordsOf(question).includes(word));
      const straddlesWords = !starts.includes(start) && starts.some((at) => at > start && at < end);
      if (straddlesWords && !written.includes(' ')) return false;
      return !accents || !wordsOf(written).some((word) => isTypedOtherwise(word, question));
    };
  };
}
