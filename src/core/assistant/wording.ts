import type { Tones } from './alarm';
import { isUrgent } from './entries';
import { isRecordEntry, type EntryId } from './entryIds';
import type { Knowledge } from './knowledge';
import { ALARMING } from './language/concepts';
import type { Lexicon } from './language/lexicon';
import type { Normalise } from './language/spelling';

/** A language's own text, joined up to be searched for a question's words. */
export interface Wording {
  /** Examples and answers as they are written. The rest is normalised. */
  prose: string;
  onTopic: string;
  ofEntry: (id: EntryId) => string;
  tones: () => Tones;
}

export function createWording(
  { entries, spelling }: Knowledge,
  examples: Map<EntryId, string[]>,
  lexicon: Lexicon,
  normalise: Normalise,
): Wording {
  const answersOf = (id: EntryId): string[] => (isRecordEntry(id) ? [] : [entries[id].answer]);
  const examplesWhere = (test: (id: EntryId) => boolean): string[] =>
    [...examples].flatMap(([id, texts]) => (test(id) ? texts : []));

  const byEntry = new Map<EntryId, string>();
  function ofEntry(id: EntryId): string {
    const text =
      byEntry.get(id) ?? ` ${[...(examples.get(id) ?? []), ...normalise(answersOf(id))].join(' ')} `;
    byEntry.set(id, text);
    return text;
  }

  let tones: Tones | undefined;
  const toneOf = (urgent: boolean): string =>
    examplesWhere((id) => isUrgent(id) === urgent)
      .concat(lexicon.phrasesWhere((concept) => ALARMING.has(concept) === urgent))
      .join(spelling.spaces ? ' | ' : '|');

  return {
    prose: [...examples.keys()].map((id) => entries[id].patterns.concat(answersOf(id)).join(' ')).join(' '),
    onTopic: ` ${examplesWhere((id) => id !== 'fallback').join(' ')} `,
    ofEntry,
    tones: () => (tones ??= { urgent: toneOf(true), calm: toneOf(false) }),
  };
}
