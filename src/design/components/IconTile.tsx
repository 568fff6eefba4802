import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import type { Tone } from '../tokens';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'accent', size = 40 }: Props): ReactNode {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size / 3, backgroundColor: colors[`${tone}Tint`] };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      <Icon size={size * 0.52} color={colors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
