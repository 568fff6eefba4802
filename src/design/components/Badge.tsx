import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';
import { corner, space, type Tone } from '../tokens';
import { Row } from './Layout';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'accent',
  icon: Icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {Icon && <Icon size={14} color={colors[tone]} strokeWidth={2.6} style={styles.icon} />}
      <Text size="caption" weight="bold" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    borderRadius: corner.field,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
});
