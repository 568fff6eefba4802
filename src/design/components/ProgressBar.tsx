import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../i18n';
import { themed } from '../theme';
import { corner } from '../tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const { format } = useWording();
  const styles = useStyles();
  const percent = Math.floor(share * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.block}
    >
      <Row spread>
        <Text size="caption" weight="bold">
          {label}
        </Text>
        <Text size="caption" color="muted">
          {format.percent(percent)}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  block: { minHeight: 50, justifyContent: 'center' },
  track: { borderRadius: corner.pill, backgroundColor: colors.hairline },
  fill: { height: 8, minWidth: 8, borderRadius: corner.pill, backgroundColor: colors.accent },
}));
