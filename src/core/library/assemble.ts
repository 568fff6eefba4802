import { URGENCIES, type Article, type Citation, type RedFlags } from './article';
import type { ArticleOutline, LibraryCatalogue, LibraryWords, Source } from './catalogue';
import { timelineEntry } from './timeline';
import { createWriter, type Writer } from './writer';

function cite({ name, year, isProductLabel }: Source, { passage, figure }: Writer): Citation {
  const source = isProductLabel ? passage('source', 'label', { name }) : name;
  const citation =
    year === null
      ? passage('source', 'undated', { source })
      : passage('source', 'dated', { source, year: figure({ from: year }) });
  return { source, year, citation };
}

function redFlags(outline: ArticleOutline, { passage }: Writer): RedFlags[] {
  return URGENCIES.map((urgency) => ({
    urgency,
    action: passage('urgency', urgency),
    signs: (outline.redFlags[urgency] ?? []).map((sign) => passage('sign', sign)),
  })).filter(({ signs }) => signs.length > 0);
}

function vietnam({ vietnamBrands }: ArticleOutline, { passage }: Writer): Article['vietnam'] {
  const status = vietnamBrands.length > 0 ? 'reported' : 'unconfirmed';
  return {
    status,
    availability: passage('vietnam', status, { brands: vietnamBrands.join(', ') }),
    rules: passage('vietnam', 'rules'),
  };
}

function assemble(outline: ArticleOutline, writer: Writer): Article {
  const { id, group, hormone, route, doses } = outline;
  const { passage } = writer;
  const passages = (section: string, names: string[]): string[] =>
    names.map((name) => passage(section, name));
  const sources = new Set([...doses.map(([, , source]) => source), ...outline.sources]);
  return {
    id,
    group,
    hormone,
    route,
    names: {
      group: passage('group', group),
      hormone: passage('hormone', hormone),
      route: passage('route', route),
    },
    title: passage('title', id),
    summary: passage('summary', id),
    overview: passages('overview', outline.overview),
    dosageGuide: {
      warnings: passages('warning', outline.warnings),
      rows: doses.map(([label, range, source]) => ({
        label: passage('doseLabel', label),
        range: passage('doseRange', range),
        ...cite(source, writer),
      })),
      notes: passages('doseNote', [...outline.doseNotes, 'notAdvice']),
    },
    timeline: outline.timeline.map((effect) => timelineEntry(effect, writer)),
    timelineNotes: passages('timelineNote', outline.timelineNotes),
    monitoring: passages('monitoring', outline.monitoring),
    kidney: passages('kidney', ['askTeam', ...outline.kidney]),
    redFlags: redFlags(outline, writer),
    vietnam: vietnam(outline, writer),
    sources: [...sources].map((source) => cite(source, writer).citation),
    disclaimer: passage('source', 'disclaimer'),
  };
}

/** Every article in the language of `words`, with its figures written as `locale` writes numbers. */
export function assembleArticles(
  catalogue: LibraryCatalogue,
  words: LibraryWords,
  locale: string,
): Article[] {
  const writer = createWriter(catalogue.figures, words, locale);
  return catalogue.articles.map((outline) => assemble(outline, writer));
}
