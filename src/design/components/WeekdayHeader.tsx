import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../i18n';
import { space } from '../tokens';
import { Row } from './Layout';
import { Text } from './Text';

/** The weekday letters above a grid of seven columns. */
export function WeekdayHeader(): ReactNode {
  const { format } = useWording();
  return (
    <Row gap="none" aria-hidden>
      {format.week.map((day) => (
        <Text
          key={day}
          size="small"
          weight="semibold"
          color="muted"
          center
          maxFontSizeMultiplier={1.4}
          style={styles.day}
        >
          {format.weekday(day, 'narrow')}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ day: { flex: 1, paddingBottom: space.xs } });
