import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text, space, useColors, type Tone } from '../../design';
import { ListItem, Prose } from '../../design/markdown/Prose';

export function Paragraphs({ texts }: { texts: string[] }): ReactNode {
  return texts.map((text) => <Prose key={text}>{text}</Prose>);
}

export function Bullets({ texts }: { texts: string[] }): ReactNode {
  return (
    <Column role="list">
      {texts.map((text) => (
        <ListItem key={text}>
          <Prose>{text}</Prose>
        </ListItem>
      ))}
    </Column>
  );
}

interface CalloutProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
}

export function Callout({ tone, icon: Icon, title, children }: PropsWithChildren<CalloutProps>): ReactNode {
  const colors = useColors();
  return (
    <Column style={[styles.callout, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Row>
        <Icon size={20} color={colors[tone]} />
        <Column fill>
          <Text weight="bold" color={tone}>
            {title}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ callout: { borderRadius: 18, padding: space.md } });
