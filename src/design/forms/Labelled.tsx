import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../components/Layout';
import { Text } from '../components/Text';
import { useRoom } from '../useRoom';

const HALF_WIDTH = 116;

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a wrapping row with another field. */
  half?: boolean;
}

/** A field's frame: the label above, and the error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  half,
  children,
}: PropsWithChildren<LabelledProps>): ReactNode {
  const room = useRoom(HALF_WIDTH);
  return (
    <Column style={[styles.field, half && room]}>
      <Text size="caption" weight="semibold" color="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" size="caption" weight="semibold" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text size="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
