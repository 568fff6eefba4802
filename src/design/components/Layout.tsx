import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useWording } from '../../i18n';
import { themed } from '../theme';
import { space, type Space } from '../tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: 'start' | 'center' | 'end' | 'stretch';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'sm', align = 'stretch', fill, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[styles[gap], styles[align], fill && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  fill,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        styles[gap],
        styles[align],
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={useDivider().line} />;
}

/** Lays its children out in the language's direction, or left to right when `ltr` (charts, "120/80"). */
export function Direction({ ltr, style, ...rest }: ViewProps & { ltr?: boolean }): ReactNode {
  const { rtl, language } = useWording();
  const direction = rtl && !ltr ? 'rtl' : 'ltr';
  if (Platform.OS === 'web')
    return <View {...rest} {...{ dir: direction, lang: ltr ? undefined : language }} style={style} />;
  return <View {...rest} style={[{ direction }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1 },
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  none: { gap: space.none },
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

const useDivider = themed((colors) => ({ line: { height: 1, backgroundColor: colors.hairline } }));
