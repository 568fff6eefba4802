import type { ReactNode } from 'react';
import { themed } from '../theme';
import { TARGET, corner, space } from '../tokens';
import { Row } from './Layout';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** A pill. With `selected` it is a radio button, or a checkbox when given that role. */
export function Chip({
  label,
  spoken,
  selected,
  style,
  ...rest
}: TapProps & { selected?: boolean; spoken?: string }): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...rest}
      label={spoken ?? label}
      style={[styles.chip, selected && styles.selected, style]}
    >
      <Text size="caption" weight="bold" color={selected ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Tap>
  );
}

export interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): unknown;
}

/** One of several, as pills that wrap. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
  ref,
}: ChoicesProps<Value> & Pick<TapProps, 'ref'>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <Chip
          key={String(option.value)}
          ref={index === 0 ? ref : undefined}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** One of two to four, as a single bar. */
export function Segments<Value>({ label, options, value, onChange }: ChoicesProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap gap="none" align="stretch" role="radiogroup" aria-label={label} style={styles.bar}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text size="caption" weight="bold" color={selected ? 'onAccent' : 'muted'} center>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}

const useStyles = themed((colors, dark) => ({
  chip: {
    minWidth: TARGET,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: TARGET / 2,
    backgroundColor: colors.mutedTint,
  },
  selected: { backgroundColor: colors.accent },
  bar: { borderRadius: corner.card, backgroundColor: dark ? colors.mutedTint : colors.hairline },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corner.card,
  },
}));
