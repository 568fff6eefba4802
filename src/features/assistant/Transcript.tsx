import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Loaded, space } from '../../design';
import { useWording } from '../../i18n';
import { Greeting } from './Greeting';
import type { Asker } from './Questions';
import { TurnView } from './TurnView';
import type { Chat } from './useChat';

const GREETING = 'greeting';

function bringToTop(scroll: ScrollView | null, item: View | null): void {
  if (item) scroll?.scrollTo({ y: item.offsetTop - space.sm, animated: false });
}

export function Transcript({ chat, asker }: { chat: Chat; asker: Asker }): ReactNode {
  const { t } = useWording();
  const { turns, greets, history } = chat;
  const first = turns[0]?.answer.id;
  const last = greets ? GREETING : turns.at(-1)?.answer.id;

  // A long answer is read from its start, so the view goes to the top of the last item and not to the end.
  // Loading earlier messages instead keeps the place, until something new is asked.
  const [kept, setKept] = useState<{ first?: string; last?: string }>();
  const anchored = kept && kept.last === last ? kept.first : last;
  const scroll = useRef<ScrollView>(null);
  const anchor = useRef<View>(null);
  useLayoutEffect(() => bringToTop(scroll.current, anchor.current), [first, anchored]);

  return (
    <ScrollView
      ref={scroll}
      onContentSizeChange={() => bringToTop(scroll.current, anchor.current)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {history.isError && <Loaded query={history}>{() => null}</Loaded>}
      {chat.hasEarlier && (
        <Button
          compact
          kind="tinted"
          label={t('assistant.earlier')}
          onPress={() => {
            setKept({ first, last });
            chat.showEarlier();
          }}
        />
      )}
      {turns.map(({ question, answer }) => (
        <View key={answer.id} ref={answer.id === anchored ? anchor : undefined}>
          <TurnView question={question} answer={answer} latest={answer.id === last} asker={asker} />
        </View>
      ))}
      {greets && (
        <View ref={anchored === GREETING ? anchor : undefined}>
          <Greeting asker={asker} />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: space.md, paddingTop: space.sm, gap: space.lg } });
