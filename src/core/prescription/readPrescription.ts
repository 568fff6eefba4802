import { languageOf } from '../languages';
import { languageOfPieces } from './detectLanguage';
import { entriesOf, shareGroupDirections } from './entries';
import { lexiconOf } from './lexicon';
import { readDrug } from './readDrug';
import { MAX_TEXT_LENGTH, piecesOf, tidy } from './text';
import { tokenize } from './tokenize';
import type { Prescription } from './types';

/** Reads recognised text. `uiLocale` is a BCP-47 tag; its region settles numbers on a page in the same language. */
export function readPrescription(text: string, uiLocale: string): Prescription {
  const uiLanguage = languageOf(uiLocale);
  const fallback = uiLanguage ?? 'en';
  if (text.length > MAX_TEXT_LENGTH) return { language: fallback, detected: false, tooLong: true, drugs: [] };

  const lines = text
    .split(/[\r\n]+/)
    .map((line) => ({ printed: line.trim(), tidy: tidy(line) }))
    .filter((line) => line.tidy);
  const pieces = lines.map((line) => piecesOf(line.tidy));
  const detected = languageOfPieces(lines.map((line) => line.tidy).join('\n'), pieces.flat());
  const language = detected ?? fallback;
  const lexicon = lexiconOf(language);
  const locale = language === uiLanguage ? uiLocale : language;
  const entries = entriesOf(pieces.map((line, index) => tokenize(line, index, lexicon, locale)));
  const drugs = (language === 'ja' && entries[0]?.isNumbered ? shareGroupDirections(entries) : entries)
    .map((entry) => readDrug(entry, lines, lexicon))
    .filter((drug) => drug.strength ?? drug.printedStrength ?? drug.schedule ?? drug.form);
  return { language, detected: detected !== null, tooLong: false, drugs };
}
