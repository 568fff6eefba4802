import { sortBy } from '../lists';
import { fold } from '../text';

/** Each drug's names by its id: the generic name, then spellings and brands. Commoner drugs come first. */
export type DrugList = Record<string, string[]>;

export interface DrugMatch {
  id: string;
  /** The name that matched, which may be a brand or a local spelling. */
  name: string;
  generic: string;
}

export type DrugLookup = (typed: string, limit?: number) => DrugMatch[];

const LONGEST_QUERY = 100;
const SEPARATORS = /[ \t/+,.'’・–-]+/g;
/** One or two Latin letters occur inside too many names to mean anything. */
const TOO_COMMON = /^[a-z0-9]{1,2}$/;

const RANK = { exact: 0, genericStart: 1, nameStart: 2, wordStart: 3, inside: 4 };

/** Decomposed, so that a Korean syllable or a kana that is still being typed already matches. */
function searchKey(text: string): string {
  return fold(text).normalize('NFD').replace(SEPARATORS, ' ');
}

function rankOf(query: string, key: string, { name, generic }: DrugMatch): number | undefined {
  if (key === query) return RANK.exact;
  if (key.startsWith(query)) return name === generic ? RANK.genericStart : RANK.nameStart;
  if (key.includes(` ${query}`)) return RANK.wordStart;
  return TOO_COMMON.test(query) ? undefined : RANK.inside;
}

/** Indexes the list once. A lookup gives each drug once, under the name that matches best. */
export function createDrugLookup(drugs: DrugList): DrugLookup {
  const entries = Object.entries(drugs).flatMap(([id, names]) =>
    names.map((name) => ({ id, name, generic: names[0] ?? name })),
  );
  // Folding one long text is several times faster than folding each name.
  const keys = searchKey(entries.map(({ name }) => name).join('\n')).split('\n');

  return (typed, limit = 6) => {
    const query = typed.length > LONGEST_QUERY ? '' : searchKey(typed).trim();
    if (!query) return [];

    const best = new Map<string, { match: DrugMatch; rank: number }>();
    entries.forEach((match, index) => {
      const key = keys[index];
      const rank = key?.includes(query) ? rankOf(query, key, match) : undefined;
      if (rank !== undefined && rank < (best.get(match.id)?.rank ?? Infinity))
        best.set(match.id, { match, rank });
    });
    return sortBy(best.values(), ({ rank }) => rank)
      .slice(0, limit)
      .map(({ match }) => match);
  };
}
