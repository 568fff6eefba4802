import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../i18n';
import { useArrows } from '../components/arrows';
import { Row } from '../components/Layout';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { useColors } from '../theme';
import { space } from '../tokens';

export interface ValueLinkProps {
  label: string;
  value?: string;
  onPress(): unknown;
}

/** A row that leads from a figure to the record behind it. */
export function ValueLink({ label, value, onPress }: ValueLinkProps): ReactNode {
  const { format } = useWording();
  const { Forward } = useArrows();
  const colors = useColors();
  return (
    <Tap label={value ? format.list([label, value]) : label} onPress={onPress} style={styles.row}>
      <Row fill spread wrap gap="xs">
        <Text size="caption" weight="bold" color="accent">
          {label}
        </Text>
        {value ? (
          <Text size="caption" weight="semibold">
            {value}
          </Text>
        ) : null}
      </Row>
      <Forward size={18} color={colors.accent} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
});
