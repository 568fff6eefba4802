import 'intl-pluralrules';
import { createInstance, type FormatterModule, type TFunction, type i18n } from 'i18next';
import type { Language } from '../core/languages';
import { loadCatalogue } from './catalogues';
import { createFormat, isolated, type Format } from './format';
import type { DeviceLocale } from './locale';

/** All that it takes to put something into words in one language. */
export interface Wording {
  language: Language;
  rtl: boolean;
  i18n: i18n;
  t: TFunction;
  format: Format;
}

/** Numbers follow the locale. In Arabic each inserted text is isolated, so "Estradiol 2" keeps its order. */
function valueFormatter(format: Format, rtl: boolean): FormatterModule {
  return {
    type: 'formatter',
    init() {},
    add() {},
    addCached() {},
    format(value: unknown) {
      if (typeof value === 'number') return format.number(value);
      return rtl ? isolated(String(value)) : String(value);
    },
  };
}

export async function createWording(language: Language, device: DeviceLocale): Promise<Wording> {
  const rtl = language === 'ar';
  const format = createFormat(language, device);
  const i18n = createInstance().use(valueFormatter(format, rtl));
  const t = await i18n.init({
    lng: language,
    resources: { [language]: { translation: await loadCatalogue(language) } },
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return { language, rtl, i18n, t, format };
}
