import { createArticleSearch } from '../../../core/library';
import { articlesIn, languagesPresent, passagesIn, wordsIn } from './words';

const TIME_WORDS = {
  Minutes: /minut|phút|menit|分|분|دق|นาที/i,
  Hours: /hour|giờ|tiếng|hora|heure|stunde|jam|小时|時間|시간|ساع|ชั่วโมง/i,
  Days: /day|ngày|día|dia|jour|tag|täg|hari|天|日|일|يوم|أيام|วัน/i,
  Weeks: /week|tuần|semana|semaine|woche|minggu|周|週|주|أسبوع|أسابيع|สัปดาห์/i,
  Months: /month|tháng|mes|mois|monat|bulan|月|개월|شهر|شهور|เดือน/i,
  Years: /year|năm|año|ano|ans|jahr|tahun|年|년|سن|عام|أعوام|ปี/i,
};

const english = passagesIn('en');
const keysOf = (passages: typeof english) => passages.map(({ key }) => key);
const shapeOf = (passages: typeof english) =>
  Object.fromEntries(passages.map(({ key, placeholders }) => [key, [...new Set(placeholders)]]));

describe.each(languagesPresent)('the library in %s', (language) => {
  const passages = passagesIn(language);

  it('has the keys and placeholders of English', () => {
    expect(shapeOf(passages)).toEqual(shapeOf(english));
  });

  it('has no typed figure or broken placeholder', () => {
    expect(keysOf(passages.filter(({ prose }) => /[\p{Nd}\p{No}{}]/u.test(prose)))).toEqual([]);
  });

  it('leaves units to the figures', () => {
    const typed = passages.filter(
      ({ key, prose }) => !key.startsWith('unit.') && /\b(mg|mcg|ml)\b|[µμ]g|%/i.test(prose),
    );
    expect(keysOf(typed)).toEqual([]);
  });

  it('keeps milligrams and micrograms apart', () => {
    const { unit } = wordsIn(language);
    expect(unit.mg).toMatch(/mg|毫克|ملغ|ملجم|มก\.|มิลลิกรัม/);
    expect(unit.mcg).toMatch(/mcg|[µμ]g|微克|ميكرو|مكغ|มคก\.|ไมโครกรัม/);
  });

  it.each(Object.entries(TIME_WORDS))('follows a number of %s with that word', (period, word) => {
    const after = new RegExp(`(?<=${period}\\}\\}).{0,12}`, 'g');
    const wrong = passages.filter(({ text }) => text.match(after)?.some((next) => !word.test(next)));
    expect(keysOf(wrong)).toEqual([]);
  });

  it('is composed text with no link or price', () => {
    const wrong = passages.filter(
      ({ text }) => text !== text.normalize('NFC') || /https?:|www\.|\p{Sc}|VND/u.test(text),
    );
    expect(keysOf(wrong)).toEqual([]);
  });

  it('shares no sentence with another language', () => {
    const others = languagesPresent.filter((other) => other !== language).flatMap(passagesIn);
    const theirs = new Set(others.map(({ text }) => text));
    expect(keysOf(passages.filter(({ text, prose }) => prose.length > 60 && theirs.has(text)))).toEqual([]);
  });

  it('gives each article its own title, by which it is found', () => {
    const articles = articlesIn(language);
    const search = createArticleSearch(articles);
    expect(new Set(articles.map(({ title }) => title)).size).toBe(articles.length);
    for (const article of articles) expect(search({ query: article.title })).toContain(article);
  });
});
