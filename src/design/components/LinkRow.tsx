import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';
import type { Tone } from '../tokens';
import { useArrows } from './arrows';
import { IconTile } from './IconTile';
import { Tap } from './Tap';
import { TitledText } from './TitledText';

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
      <TitledText weight="bold" color={tone === 'danger' ? tone : 'text'} subtitle={subtitle}>
        {title}
      </TitledText>
      <Forward size={20} color={useColors().muted} />
    </Tap>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 12 } });
