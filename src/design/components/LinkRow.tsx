import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';
import type { Tone } from '../tokens';
import { useArrows } from './arrows';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress(): unknown;
}

export function LinkRow({ icon, tone, title, subtitle, onPress }: Props): ReactNode {
  const { Forward } = useArrows();
  return (
    <Tap label={subtitle ? `${title}, ${subtitle}` : title} onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column gap="none" fill>
        <Text weight="bold" color={tone === 'danger' ? tone : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Forward size={20} color={useColors().muted} />
    </Tap>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 12 } });
