import type { ResourceKey } from 'i18next';
import type { Language } from '../core/languages';
import assistant from './locales/en/assistant.json';
import base from './locales/en/base.json';
import dialysis from './locales/en/dialysis.json';
import library from './locales/en/library.json';
import reports from './locales/en/reports.json';
import scan from './locales/en/scan.json';
import settings from './locales/en/settings.json';

const en = { ...base, ...dialysis, ...reports, ...settings, ...assistant, ...library, ...scan };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export async function loadCatalogue(_language: Language): Promise<ResourceKey> {
  return en;
}
