import type { LibraryCatalogue } from '../../core/library';
import { FEMINISING } from './feminising';
import { FIGURES } from './figures';
import { MASCULINISING } from './masculinising';
import { MENOPAUSAL } from './menopausal';

export const LIBRARY_CATALOGUE: LibraryCatalogue = {
  figures: FIGURES,
  articles: [...FEMINISING, ...MASCULINISING, ...MENOPAUSAL],
};
