import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';
import { space, type Tone } from '../tokens';
import { useRoom } from '../useRoom';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  body: string;
}

/** A tinted note. Children, such as a compact button, sit at its end and drop below when short of room. */
export function Banner({
  tone = 'accent',
  icon: Icon = Info,
  title,
  body,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const colors = useColors();
  return (
    <Row
      wrap
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Row align="start" style={[styles.message, useRoom(170)]}>
        <Icon size={20} color={colors[tone]} />
        <Column gap="none" fill>
          {title ? (
            <Text size="caption" weight="bold">
              {title}
            </Text>
          ) : null}
          <Text size="caption">{body}</Text>
        </Column>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 18, paddingHorizontal: space.md, paddingVertical: 12, justifyContent: 'flex-end' },
  message: { gap: 12 },
});
