import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Display, { AstRenderer, MarkdownIt, type RenderFunction } from 'react-native-markdown-display';
import { Column } from '../components/Layout';
import { Text } from '../components/Text';
import { ListItem, Prose } from './Prose';

// CommonMark does not close bold between punctuation and a letter, which is how Chinese and Japanese
// sentences meet. An invisible joiner inside each pair of marks lets it, and is dropped after parsing.
const BOLD = /\*\*((?:\\.|[^*\\\n])+)\*\*/g;
const JOINER = '\u2060';

const list: RenderFunction = ({ key }, children) => (
  <Column key={key} role="list" gap="xs" style={styles.list}>
    {children}
  </Column>
);

// Whatever is not enabled here stays plain text: links, images and HTML among it.
const parser = MarkdownIt('zero').enable(['emphasis', 'escape', 'list']);

const renderer = new AstRenderer(
  {
    body: ({ key }, children) => (
      <Column key={key} style={styles.body}>
        {children}
      </Column>
    ),
    paragraph: (_, children) => children,
    textgroup: ({ key }, children) => (
      <Prose key={key} selectable>
        {children}
      </Prose>
    ),
    text: ({ content }) => content.replaceAll(JOINER, ''),
    hardbreak: () => null,
    strong: ({ key }, children) => (
      <Prose key={key} weight="bold">
        {children}
      </Prose>
    ),
    em: ({ key }, children) => (
      <Text key={key} size="caption" weight="semibold" color="muted">
        {children}
      </Text>
    ),
    bullet_list: list,
    ordered_list: list,
    list_item: ({ key, index }, children, [parent]) => (
      <ListItem key={key} number={parent?.type === 'ordered_list' ? String(index + 1) : undefined}>
        {children}
      </ListItem>
    ),
  },
  {},
);

/** Paragraphs, lists, bold and *quiet asides*, in the app's type and reading direction. */
export function Markdown({ text }: { text: string }): ReactNode {
  return (
    <Display markdownit={parser} renderer={renderer}>
      {text.replace(BOLD, `**${JOINER}$1${JOINER}**`)}
    </Display>
  );
}

const styles = StyleSheet.create({ body: { gap: 14 }, list: { marginTop: -8 } });
