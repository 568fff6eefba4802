import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { createDrugLookup, type DrugList } from '..';

const drugs: DrugList = JSON.parse(readFileSync(join(__dirname, '../../../content/drugs.jsonc'), 'utf8'));
const lookUp = createDrugLookup(drugs);
const names = (typed: string) => lookUp(typed).map(({ name }) => name);

describe('the drug list', () => {
  it('has at least 700 generics besides combinations, each with a plain id', () => {
    expect(Object.values(drugs).filter(([generic]) => !generic.includes('/')).length).toBeGreaterThanOrEqual(
      700,
    );
    expect(Object.keys(drugs).filter((id) => !/^[a-z][a-z0-9-]{0,59}$/.test(id))).toEqual([]);
  });

  it('names at least 100 drugs in all five other scripts', () => {
    const scripts = [/\p{sc=Han}/u, /\p{sc=Katakana}/u, /\p{sc=Hangul}/u, /\p{sc=Arabic}/u, /\p{sc=Thai}/u];
    const covered = Object.values(drugs).filter((all) => scripts.every((script) => script.test(all.join())));
    expect(covered.length).toBeGreaterThanOrEqual(100);
  });

  it('leads from every name back to that name and its own drug', () => {
    for (const [id, all] of Object.entries(drugs)) {
      for (const name of all) expect(lookUp(name, 1)).toEqual([{ id, name, generic: all[0] }]);
    }
  });
});

describe('looking up a drug', () => {
  it.each([
    ['  PROGYNOV', 'Progynova', 'estradiol-valerate'],
    ['acido fol', 'Ácido fólico', 'folic-acid'],
    ['sat sul', 'Sắt sulfat', 'ferrous-sulfate'],
    ['Œstrog', 'Oestrogel', 'estradiol'],
    ['diane 35', 'Diane-35', 'ethinylestradiol-cyproterone'],
    ['sacubitril+val', 'Sacubitril / valsartan', 'sacubitril-valsartan'],
    ['ｌａｓｉｘ', 'Lasix', 'furosemide'],
    ['螺', '螺内酯', 'spironolactone'],
    ['あむろし', 'アムロジピン', 'amlodipine'],
    ['암로ㄷ', '암로디핀', 'amlodipine'],
    ['املود', 'أملوديبين', 'amlodipine'],
    ['พารา', 'พาราเซตามอล', 'paracetamol'],
  ])('finds %s', (typed, name, id) => {
    expect(lookUp(typed)[0]).toMatchObject({ name, id });
  });

  it('ranks a whole name, then starts of generics, of brands and of words, then the rest', () => {
    const ranked = createDrugLookup({
      a: ['Xabc'],
      b: ['X abc'],
      c: ['X', 'Abcx'],
      d: ['Abcy'],
      e: ['Y', 'Abc'],
    });
    expect(ranked('abc').map(({ id }) => id)).toEqual(['e', 'd', 'c', 'b', 'a']);
    expect(ranked('bc')).toEqual([]);
  });

  it('keeps look-alike drugs apart and offers each once', () => {
    expect(names('prednis')).toEqual(['Prednisolone', 'Prednisone', 'Methylprednisolone']);
  });

  it('offers nothing for blank, unknown or overlong text', () => {
    for (const typed of ['', ' - ', '.*', 'zzzz', 'a'.repeat(1_000_000)]) expect(names(typed)).toEqual([]);
  });

  it('returns only listed names, within the limit, for any text', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z]{1,3}$/));
    fc.assert(
      fc.property(text, fc.nat(10), (typed, limit) => {
        const matches = lookUp(typed, limit);
        expect(matches.length).toBeLessThanOrEqual(limit);
        for (const { id, name } of matches) expect(drugs[id]).toContain(name);
      }),
    );
  });
});
