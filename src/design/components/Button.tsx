import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { themed, useColors } from '../theme';
import { TARGET, corner, space } from '../tokens';
import { Tap, type TapProps } from './Tap';
import { Text, type TextColor } from './Text';

const INK = {
  primary: 'onAccent',
  tinted: 'accent',
  plain: 'accent',
  danger: 'onAccent',
  dangerTinted: 'danger',
} as const satisfies Record<string, TextColor>;

interface Props extends TapProps {
  kind?: keyof typeof INK;
  icon?: LucideIcon;
  /** A fuller name for screen readers. It should contain the label. */
  spoken?: string;
  compact?: boolean;
  /** Shares a row's spare room. */
  grow?: boolean;
}

export function Button({
  kind = 'primary',
  icon: Icon,
  label,
  spoken,
  compact,
  grow,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tap
      {...rest}
      label={spoken ?? label}
      style={[styles.pill, compact ? styles.compact : styles.full, styles[kind], grow && styles.grow, style]}
    >
      {Icon && <Icon size={18} color={colors[INK[kind]]} strokeWidth={2.4} style={styles.icon} />}
      <Text size={compact ? 'caption' : 'body'} weight="bold" color={INK[kind]} center>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({
  kind = 'tinted',
  icon: Icon,
  style,
  ...rest
}: TapProps & { kind?: Props['kind']; icon: LucideIcon }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tap {...rest} style={[styles.pill, styles.round, styles[kind], style]}>
      <Icon size={22} color={colors[INK[kind]]} />
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: corner.pill,
    maxWidth: '100%',
  },
  full: { minHeight: 50, paddingHorizontal: space.lg, paddingVertical: space.sm },
  compact: { minWidth: TARGET, paddingHorizontal: 14, paddingVertical: space.xs },
  round: { width: TARGET, height: TARGET },
  icon: { flexShrink: 0 },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint },
  plain: {},
  danger: { backgroundColor: colors.danger },
  dangerTinted: { backgroundColor: colors.dangerTint },
}));
