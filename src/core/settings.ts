import type { Language } from './languages';
import type { Instant } from './time';

export const MODES = ['regular', 'hrt', 'kidney'] as const;
export type Mode = (typeof MODES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  mode: Mode;
  language: Language;
  appearance: Appearance;
  disclaimerAcceptedAt: Instant | null;
  onboarded: boolean;
  /** Whether a new medication or session starts with its reminder on. */
  remindByDefault: boolean;
  sessionLeadMin: number;
  showNames: boolean;
  lastExportAt: Instant | null;
}

export function defaultSettings(language: Language): Settings {
  return {
    mode: 'regular',
    language,
    appearance: 'system',
    disclaimerAcceptedAt: null,
    onboarded: false,
    remindByDefault: true,
    sessionLeadMin: 60,
    showNames: false,
    lastExportAt: null,
  };
}
