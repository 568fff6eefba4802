import { ARTICLE_GROUPS, assembleArticles } from '../../../core/library';
import { LIBRARY_CATALOGUE } from '../catalogue';
import { articlesIn, languagesPresent, passagesIn, wordsIn } from './words';

describe.each(languagesPresent)('the editorial rules in %s', (language) => {
  // English numerals, so that one set of figures checks every language.
  const articles = () => assembleArticles(LIBRARY_CATALOGUE, wordsIn(language), 'en');
  const guide = (id: string) => articles().filter((article) => article.id === id)[0].dosageGuide;

  it('fill every section, disown a personal dose and send kidney patients to their team', () => {
    const words = wordsIn(language);
    for (const { overview, dosageGuide, timeline, monitoring, kidney, redFlags } of articles()) {
      for (const section of [overview, dosageGuide.rows, timeline, monitoring])
        expect(section).not.toEqual([]);
      expect(dosageGuide.notes).toContain(words.doseNote.notAdvice);
      expect(kidney).toContain(words.kidney.askTeam);
      expect(redFlags[0].urgency).toBe('emergency');
    }
  });

  it('lead cyproterone with 10 mg and warn of meningioma', () => {
    const { rows, warnings } = guide('cyproterone');
    expect(rows[0]).toMatchObject({ range: expect.stringMatching(/^\D*10\D+$/), year: 2022 });
    expect(warnings[0]).toContain('1–10');
  });

  it('put the 2024 caution before the ranges for injected estradiol', () => {
    const { rows, warnings } = guide('estradiol-injections');
    expect(rows.map(({ year }) => year)).toEqual([2024, 2022, 2022]);
    expect(warnings[0]).toMatch(/^\D*5\D+$/);
  });

  it('name the drug beside each 22.5 mg depot', () => {
    const depots = guide('gnrh-agonists').rows.filter(({ range }) => range.includes('22.5'));
    expect(depots).toMatchObject([
      { source: expect.stringContaining('Triptorelin'), range: expect.stringContaining('24') },
      { source: expect.stringContaining('Leuprorelin'), range: expect.stringContaining('12') },
    ]);
  });

  it('stop the 1.62% gel at 81 mg', () => {
    const strong = guide('testosterone-gel').rows.find(({ label }) => label.includes('1.62'));
    expect(strong?.range).toContain('20.25–81');
  });

  it('warn of potassium beside the spironolactone range', () => {
    expect(guide('spironolactone').warnings).toContain(wordsIn(language).warning.potassium);
  });
});

describe('the catalogue', () => {
  const { articles, figures } = LIBRARY_CATALOGUE;

  it('shares no dose range between groups', () => {
    const ranges = ARTICLE_GROUPS.flatMap((group) => {
      const doses = articles.filter((article) => article.group === group).flatMap((article) => article.doses);
      return [...new Set(doses.map(([, range]) => range))];
    });
    expect(new Set(ranges).size).toBe(ranges.length);
  });

  it('dates every dose that does not come from a product label', () => {
    const sources = articles.flatMap(({ doses }) => doses.map(([, , source]) => source));
    expect(sources.filter(({ year, isProductLabel }) => year === null && !isProductLabel)).toEqual([]);
  });

  it('says of Vietnam only "reported" or "could not confirm"', () => {
    for (const { vietnam } of articlesIn('en')) {
      expect(vietnam.availability).toMatch(vietnam.status === 'reported' ? /^Reported/ : /could not confirm/);
      expect(vietnam.availability).not.toMatch(/available/i);
    }
    expect(new Set(articles.flatMap(({ vietnamBrands }) => vietnamBrands))).toEqual(
      new Set(['Androgel', 'Oestrogel', 'Progendo', 'Progynova', 'Utrogestan', 'Verospiron']),
    );
  });

  it('uses every figure', () => {
    const used = new Set(passagesIn('en').flatMap(({ placeholders }) => placeholders));
    expect(Object.keys(figures).filter((name) => !used.has(name))).toEqual([]);
  });

  it('uses every passage', () => {
    const words = wordsIn('en');
    for (const [section, passages] of Object.entries(words)) {
      for (const name of Object.keys(passages)) passages[name] += `<${section}.${name}>`;
    }
    const shown = JSON.stringify(assembleArticles(LIBRARY_CATALOGUE, words, 'en'));
    expect(passagesIn('en').filter(({ key }) => !shown.includes(`<${key}>`))).toEqual([]);
  });
});
