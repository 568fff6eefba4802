import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { assembleArticles, type LibraryWords } from '../../../core/library';
import { LIBRARY_CATALOGUE } from '../catalogue';

const FOLDER = join(__dirname, '..');

export const languagesPresent = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.jsonc'))
  .map((file) => basename(file, '.jsonc'));

export const wordsIn = (language: string): LibraryWords =>
  JSON.parse(readFileSync(join(FOLDER, `${language}.jsonc`), 'utf8'));

export const articlesIn = (language: string) =>
  assembleArticles(LIBRARY_CATALOGUE, wordsIn(language), language);

export const passagesIn = (language: string) =>
  Object.entries(wordsIn(language)).flatMap(([section, passages]) =>
    Object.entries(passages).map(([name, text]) => ({
      key: `${section}.${name}`,
      text,
      prose: text.replace(/\{\{\w+\}\}/g, ''),
      placeholders: [...text.matchAll(/\{\{(\w+)\}\}/g)].map((match) => match[1]).sort(),
    })),
  );
