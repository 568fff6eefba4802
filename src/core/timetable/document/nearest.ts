import type { Entry } from './entries';

/**
 * Pairs entries that lack something with entries that have it. A page puts such lines either
 * above or below the ones they serve, and its first pair shows which.
 */
export function providerFor(entry: Entry, firstNeedy: Entry, providers: Entry[]): Entry | undefined {
  const sameRow = providers.find(({ row }) => row === entry.row);
  const above = providers.findLast(({ row }) => row < entry.row);
  const below = providers.find(({ row }) => row > entry.row);
  const servesDownwards = (providers[0]?.row ?? 0) <= firstNeedy.row;
  return sameRow ?? (servesDownwards ? (above ?? below) : (below ?? above));
}
