import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import type { Language } from '../core/languages';

export const FONT_FILES = { Manrope_500Medium, Manrope_600SemiBold, Manrope_700Bold };

export const TEXT_SIZES = { display: 28, title: 22, heading: 18, body: 16, caption: 13, small: 12 } as const;
export type TextSize = keyof typeof TEXT_SIZES;
export type Weight = 'regular' | 'semibold' | 'bold';

const MANROPE = { regular: 'Manrope_500Medium', semibold: 'Manrope_600SemiBold', bold: 'Manrope_700Bold' };
const SYSTEM_WEIGHT = { regular: '400', semibold: '600', bold: '700' } as const;

// Manrope lacks these scripts, and their marks need taller lines.
const SYSTEM_LEADING: Partial<Record<Language, number>> = { ar: 1.6, th: 1.6, zh: 1.45, ja: 1.45, ko: 1.45 };

const built = new Map<string, TextStyle>();

function buildType(size: TextSize, weight: Weight, language: Language): TextStyle {
  const fontSize = TEXT_SIZES[size];
  const leading = SYSTEM_LEADING[language];
  return StyleSheet.create({
    type: {
      fontSize,
      lineHeight: Math.round(fontSize * (leading ?? (fontSize > TEXT_SIZES.heading ? 1.25 : 1.4))),
      ...(leading ? { fontWeight: SYSTEM_WEIGHT[weight] } : { fontFamily: MANROPE[weight] }),
      writingDirection: language === 'ar' ? 'rtl' : 'ltr',
      // On a phone "left" means the start, and iOS does not flip the default.
      textAlign: Platform.select({ native: 'left' }),
    },
  }).type;
}

export function typeStyle(size: TextSize, weight: Weight, language: Language): TextStyle {
  const key = `${size} ${weight} ${language}`;
  const style = built.get(key) ?? buildType(size, weight, language);
  built.set(key, style);
  return style;
}
