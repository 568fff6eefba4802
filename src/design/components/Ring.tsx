import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useWording } from '../../i18n';
import { useColors } from '../theme';
import { Text } from './Text';

const RADIUS = 44;
const LENGTH = 2 * Math.PI * RADIUS;
const FROM_THE_TOP = `M50 6a${RADIUS} ${RADIUS} 0 0 1 0 88a${RADIUS} ${RADIUS} 0 0 1 0-88`;

/** A percentage inside its ring. Null is an empty ring with a dash. */
export function Ring({ percent, size = 112 }: { percent: number | null; size?: number }): ReactNode {
  const colors = useColors();
  const { format } = useWording();
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle cx={50} cy={50} r={RADIUS} fill="none" stroke={colors.accentTint} strokeWidth={10} />
        {percent ? (
          <Path
            d={FROM_THE_TOP}
            fill="none"
            stroke={colors.accent}
            strokeWidth={10}
            strokeLinecap="round"
            strokeDasharray={[(LENGTH * percent) / 100, LENGTH]}
          />
        ) : null}
      </Svg>
      <Text size={size >= 100 ? 'title' : 'heading'} weight="bold" maxFontSizeMultiplier={1.2}>
        {format.percent(percent)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
