import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useWording } from '../../i18n';
import { themed } from '../theme';
import type { Tone } from '../tokens';
import { typeStyle, type TextSize, type Weight } from '../type';

export type TextColor = Tone | 'text' | 'onAccent' | 'onHeader';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  weight?: Weight;
  color?: TextColor;
  center?: boolean;
}

const USUAL_WEIGHT: Partial<Record<TextSize, Weight>> = {
  display: 'bold',
  title: 'semibold',
  heading: 'bold',
};

export function Text({
  size = 'body',
  weight,
  color = 'text',
  center,
  maxFontSizeMultiplier = 2,
  style,
  ...rest
}: TextProps): ReactNode {
  const { language } = useWording();
  const styles = useStyles();
  const type = typeStyle(size, weight ?? USUAL_WEIGHT[size] ?? 'regular', language);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...rest}
      style={[type, styles.base, styles[color], center && styles.center, style]}
    />
  );
}

const useStyles = themed((colors) => ({
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  good: { color: colors.good },
  caution: { color: colors.caution },
  danger: { color: colors.danger },
  onAccent: { color: colors.onAccent },
  onHeader: { color: colors.onHeader },
}));
