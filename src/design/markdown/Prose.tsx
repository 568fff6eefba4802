import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Column, Row } from '../components/Layout';
import { Text } from '../components/Text';
import type { Weight } from '../type';

/** Body text with the open line spacing that longer reading needs. */
export function Prose({ style, ...rest }: TextProps & { weight?: Weight }): ReactNode {
  return <Text {...rest} style={[styles.prose, style]} />;
}

/** A list's item, after a bullet or its `number`. */
export function ListItem({ number, children }: PropsWithChildren<{ number?: string }>): ReactNode {
  return (
    <Row role="listitem" align="start">
      <Prose aria-hidden={!number} weight="bold" style={styles.marker}>
        {number ? `${number}.` : '•'}
      </Prose>
      <Column fill gap="xs">
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ prose: { lineHeight: 25 }, marker: { flexShrink: 0 } });
