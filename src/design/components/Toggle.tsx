import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed, useColors } from '../theme';
import { corner } from '../tokens';
import { Tap } from './Tap';
import { TitledText } from './TitledText';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <TitledText weight="semibold" subtitle={hint}>
        {label}
      </TitledText>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

export function Checkbox({ label, hint, value, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tap
      role="checkbox"
      aria-checked={value}
      label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.boxOn]}>
        {value && <Check size={18} strokeWidth={3} color={colors.onAccent} />}
      </View>
      <TitledText weight="semibold" subtitle={hint}>
        {label}
      </TitledText>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: {
    width: 52,
    padding: 4,
    borderRadius: corner.pill,
    backgroundColor: colors.border,
    alignItems: 'flex-start',
  },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: corner.pill, backgroundColor: colors.card },
  box: {
    width: 26,
    height: 26,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
  boxOn: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
