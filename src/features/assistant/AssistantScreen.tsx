import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { KNOWLEDGE } from '../../content/knowledge';
import { questionOf, type Knowledge } from '../../core/assistant';
import { ConfirmSheet, IconButton, Loaded, Page } from '../../design';
import { useWording } from '../../i18n';
import { useContent } from '../../runtime';
import { Composer } from './Composer';
import type { Asker } from './Questions';
import { Transcript } from './Transcript';
import { useChat, type Chat } from './useChat';
import { useMatcher } from './useMatcher';

function ClearButton({ onClear }: { onClear(): Promise<unknown> }): ReactNode {
  const { t } = useWording();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={t('assistant.clear')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          danger
          title={t('assistant.clear')}
          body={t('assistant.clearBody')}
          confirmLabel={t('common.delete')}
          onConfirm={onClear}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Conversation({ chat, knowledge }: { chat: Chat; knowledge: Knowledge }): ReactNode {
  const match = useMatcher(knowledge);
  const { ask } = chat;
  const asker: Asker = {
    textOf: (entry) => questionOf(knowledge, entry),
    ask: (entry) => ask(questionOf(knowledge, entry), { entry, period: null, medicationIds: [] }, knowledge),
  };
  return (
    <>
      <Transcript chat={chat} asker={asker} />
      <Composer asker={asker} onSend={(text) => ask(text, match(text), knowledge)} />
    </>
  );
}

export function AssistantScreen(): ReactNode {
  const { t, language } = useWording();
  const query = useContent<Knowledge>(KNOWLEDGE[language]);
  const chat = useChat();
  return (
    <Page
      title={t('tab.assistant')}
      subtitle={t('disclaimer.short')}
      actions={chat.turns.length > 0 && <ClearButton onClear={chat.clear} />}
      scroll={!query.isSuccess}
    >
      <Loaded query={query}>{(knowledge) => <Conversation chat={chat} knowledge={knowledge} />}</Loaded>
    </Page>
  );
}
