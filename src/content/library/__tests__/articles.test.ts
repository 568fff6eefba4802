import fc from 'fast-check';
import {
  assembleArticles,
  createArticleSearch,
  facetOptions,
  type ArticleFilter,
} from '../../../core/library';
import { LIBRARY_CATALOGUE } from '../catalogue';
import { articlesIn, wordsIn } from './words';

const article = (id: string, locale = 'en') =>
  assembleArticles(LIBRARY_CATALOGUE, wordsIn('en'), locale).filter((each) => each.id === id)[0];

describe('assembling articles', () => {
  it('writes a figure for the locale, unrounded and joined to its unit', () => {
    expect(article('gnrh-agonists', 'vi').dosageGuide.rows[0]).toMatchObject({
      range: '3,75–7,5\u00a0mg a month',
      citation: 'WPATH Standards of Care 8, 2022',
    });
  });

  it('never writes a thousand milligrams like a decimal', () => {
    expect(article('testosterone-undecanoate', 'de').dosageGuide.rows[2]).toMatchObject({
      range: '1000\u00a0mg every 10–14 weeks',
      citation: 'Nebido product information, undated',
    });
  });

  it('turns months and years into weeks', () => {
    expect(article('estradiol-tablets').timeline).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ effect: 'Lower sex drive', weekFrom: 4, weekTo: 13, full: null }),
        expect.objectContaining({
          effect: 'Breast growth',
          when: '3–6 months',
          full: { weekFrom: 104, weekTo: 260, when: '2–5 years' },
        }),
        expect.objectContaining({
          weekFrom: 26,
          weekTo: 52,
          full: { weekFrom: 156, weekTo: null, when: 'over 3 years' },
        }),
      ]),
    );
  });

  it('refuses to leave out a warning or a figure', () => {
    const words = wordsIn('en');
    expect(() => assembleArticles(LIBRARY_CATALOGUE, { ...words, warning: {} }, 'en')).toThrow(
      'no passage "warning.injectionRanges"',
    );
    expect(() => assembleArticles({ ...LIBRARY_CATALOGUE, figures: {} }, words, 'en')).toThrow('no figure');
  });
});

describe('searching articles', () => {
  const articles = articlesIn('en');
  const search = createArticleSearch(articles);
  const ids = (filter: ArticleFilter) => search(filter).map(({ id }) => id);

  it('keeps everything in order for a blank query', () => {
    expect(search({ query: '  ' })).toEqual(articles);
  });

  it('combines filters with the query', () => {
    expect(ids({ hormone: 'estradiol', route: 'gel' })).toEqual(['estradiol-gel', 'menopause-gel']);
    expect(ids({ group: 'menopausal', query: 'progynova' })).toEqual(['menopause-tablets']);
  });

  it('ignores case, accents, punctuation and word order', () => {
    expect(ids({ query: 'GEL, testostérone' })[0]).toBe('testosterone-gel');
  });

  it('puts a match in the title before one in the body', () => {
    expect(ids({ group: 'feminising', query: 'patches' })).toEqual([
      'estradiol-patches',
      'estradiol-tablets',
      'estradiol-gel',
    ]);
  });

  it('only narrows as words are added', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 3 }), (more) => {
        expect(ids({ query: 'clots' })).toEqual(expect.arrayContaining(ids({ query: `clots ${more}` })));
      }),
    );
    expect(ids({ query: 'clots zebra' })).toEqual([]);
  });

  it('offers only the filter values that have articles', () => {
    expect(facetOptions(search({ group: 'masculinising' }), 'route')).toEqual([
      { value: 'injection', label: 'Injection' },
      { value: 'gel', label: 'Gel' },
      { value: 'patch', label: 'Patch' },
    ]);
  });
});
