export const space = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export type Space = keyof typeof space;

export const corner = { field: 14, card: 24, pill: 999 } as const;

/** The smallest touch target. */
export const TARGET = 44;
export const MAX_SHEET_WIDTH = 480;

export const LIGHT = {
  page: '#F4F6FB',
  card: '#FFFFFF',
  hairline: '#E6EAF2',
  text: '#0F172A',
  muted: '#475569',
  border: '#7C8BA1',
  accent: '#0369A1',
  onAccent: '#FFFFFF',
  header: '#0369A1',
  onHeader: '#FFFFFF',
  good: '#15803D',
  caution: '#B45309',
  danger: '#B91C1C',
  accentTint: '#E0F2FE',
  goodTint: '#E7FAEE',
  cautionTint: '#FEF6DC',
  dangerTint: '#FEECEC',
  mutedTint: '#EDF1F7',
  scrim: 'rgba(11, 18, 32, 0.55)',
};

export type Colors = typeof LIGHT;

export const DARK: Colors = {
  page: '#0B1220',
  card: '#141D31',
  hairline: '#24304A',
  text: '#F1F5F9',
  muted: '#94A3B8',
  border: '#64748B',
  accent: '#38BDF8',
  onAccent: '#0B1220',
  header: '#075985',
  onHeader: '#FFFFFF',
  good: '#4ADE80',
  caution: '#FBBF24',
  danger: '#F87171',
  accentTint: '#12324D',
  goodTint: '#12332B',
  cautionTint: '#362C16',
  dangerTint: '#3A1D28',
  mutedTint: '#1E2941',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** A colour that has a tint to sit on. */
export type Tone = 'accent' | 'good' | 'caution' | 'danger' | 'muted';
