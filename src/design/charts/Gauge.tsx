import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Direction } from '../components/Layout';
import { Text } from '../components/Text';
import { themed } from '../theme';
import { corner } from '../tokens';

export interface GaugeProps {
  value: number;
  /** The ends of the track. A value beyond one rests there. */
  track: readonly [number, number];
  /** The reference zone. One without `from` starts with the track. */
  zone: { from?: number; to: number };
  valueText(value: number): string;
}

const MARKER = 18;
const LIMIT_WIDTH = 80;

/** Where a value lies against a zone. It repeats the text beside it, so screen readers skip it. */
export function Gauge({ value, track, zone: { from, to }, valueText }: GaugeProps): ReactNode {
  const styles = useStyles();
  const percent = scaleLinear(track, [0, 100]).clamp(true);
  const at = (place: number): DimensionValue => `${percent(place)}%`;
  const limits = from === undefined ? [to] : [from, to];
  return (
    <Direction ltr aria-hidden style={styles.gauge}>
      <View style={styles.track}>
        <View style={[styles.zone, { left: at(from ?? track[0]), right: `${100 - percent(to)}%` }]} />
        {limits.map((limit) => (
          <View key={limit} style={[styles.limit, { left: at(limit) }]}>
            <View style={styles.tick} />
            <Text size="small" color="muted" allowFontScaling={false}>
              {valueText(limit)}
            </Text>
          </View>
        ))}
        <View style={[styles.marker, { left: at(value) }]} />
      </View>
    </Direction>
  );
}

const useStyles = themed((colors) => ({
  gauge: { paddingTop: 7, paddingBottom: 20 },
  track: { height: 8, borderRadius: corner.pill, backgroundColor: colors.hairline },
  zone: {
    position: 'absolute',
    height: 8,
    borderRadius: corner.pill,
    backgroundColor: colors.accent,
    opacity: 0.4,
  },
  limit: {
    position: 'absolute',
    top: -3,
    width: LIMIT_WIDTH,
    marginLeft: -LIMIT_WIDTH / 2,
    alignItems: 'center',
    gap: 2,
  },
  tick: { width: 2, height: 14, borderRadius: 1, backgroundColor: colors.border },
  marker: {
    position: 'absolute',
    top: -5,
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderRadius: corner.pill,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));
