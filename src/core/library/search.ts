import { sortBy, sum } from '../lists';
import { fold } from '../text';
import type { Article } from './article';

export type Facet = keyof Article['names'];
export type ArticleFilter = Partial<Pick<Article, Facet>> & { query?: string };
export type ArticleSearch = (filter: ArticleFilter) => Article[];

const FACETS: Facet[] = ['group', 'hormone', 'route'];

/** An article's folded text in tiers, from the most telling to the least. */
function searchTiers(article: Article): string[] {
  const { warnings, rows, notes } = article.dosageGuide;
  return [
    [article.title],
    [article.summary, ...Object.values(article.names)],
    [...rows.flatMap((row) => [row.label, row.source]), article.vietnam.availability, ...warnings],
    [
      ...article.overview,
      ...notes,
      ...article.timeline.map((entry) => entry.effect),
      ...article.timelineNotes,
      ...article.monitoring,
      ...article.kidney,
      ...article.redFlags.flatMap((flags) => flags.signs),
    ],
  ].map((texts) => fold(texts.join(' ')));
}

/** A search keeps the articles that hold every word of the query, those with it in the title first. */
export function createArticleSearch(articles: readonly Article[]): ArticleSearch {
  const folded = new Map<Article, string[]>();

  function tierOf(word: string, article: Article): number {
    const tiers = folded.get(article) ?? searchTiers(article);
    folded.set(article, tiers);
    return tiers.findIndex((text) => text.includes(word));
  }

  return (filter) => {
    const words = fold(filter.query ?? '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    const matches = articles
      .filter((article) => FACETS.every((facet) => !filter[facet] || filter[facet] === article[facet]))
      .map((article) => ({ article, tiers: words.map((word) => tierOf(word, article)) }))
      .filter(({ tiers }) => !tiers.includes(-1));
    return sortBy(matches, ({ tiers }) => sum(tiers)).map(({ article }) => article);
  };
}

/** The values of one facet that these articles have, with their names, in article order. */
export function facetOptions<Key extends Facet>(
  articles: readonly Article[],
  facet: Key,
): { value: Article[Key]; label: string }[] {
  const labels = new Map(articles.map((article) => [article[facet], article.names[facet]]));
  return [...labels].map(([value, label]) => ({ value, label }));
}
