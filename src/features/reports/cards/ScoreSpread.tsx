import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { WELLNESS_SCORES } from '../../../core/reports';
import { Column, corner, Divider, Row, Text, themed } from '../../../design';
import { useWording } from '../../../i18n';

const NAME_WIDTH = 100;

export function ScoreSpread({ spread }: { spread: readonly number[] }): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const most = Math.max(...spread);
  const bestFirst = WELLNESS_SCORES.map((score, index) => ({ score, count: spread[index] ?? 0 })).reverse();
  return (
    <>
      <Divider />
      <Column>
        <Text weight="bold">{t('reports.wellness.spread')}</Text>
        {bestFirst.map(({ score, count }) => (
          <Row key={score} accessible>
            <Text size="caption" color="muted" style={{ width: NAME_WIDTH * fontScale }}>
              {t('common.pair', { first: score, second: t(`dialysis.wellness.${score}`) })}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * count) / most}%` }]} />
            </View>
            <Text size="caption" weight="bold" center style={styles.count}>
              {format.number(count)}
            </Text>
          </Row>
        ))}
      </Column>
    </>
  );
}

const useStyles = themed((colors) => ({
  track: { flex: 1, minWidth: 48, borderRadius: corner.pill, backgroundColor: colors.mutedTint },
  bar: { height: 10, borderRadius: corner.pill, backgroundColor: colors.accent },
  count: { minWidth: 28 },
}));
