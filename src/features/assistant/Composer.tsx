import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactNode } from 'react';
import { MAX_QUESTION_LENGTH } from '../../core/assistant';
import { Column, IconButton, Row, Sheet, TextBox, space, themed } from '../../design';
import { useWording } from '../../i18n';
import { Suggestions } from './Greeting';
import type { Asker } from './Questions';

function SuggestionsButton({ asker }: { asker: Asker }): ReactNode {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const closeAndAsk: Asker['ask'] = (entry) => {
    setOpen(false);
    return asker.ask(entry);
  };
  return (
    <>
      <IconButton icon={Lightbulb} label={t('assistant.suggestions')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('assistant.suggestions')} onClose={() => setOpen(false)}>
          <Suggestions asker={{ ...asker, ask: closeAndAsk }} />
        </Sheet>
      )}
    </>
  );
}

interface Props {
  asker: Asker;
  /** Resolves to whether the question was answered. If not, the text comes back. */
  onSend(text: string): Promise<boolean>;
}

export function Composer({ asker, onSend }: Props): ReactNode {
  const { t } = useWording();
  const [draft, setDraft] = useState('');
  const text = draft.trim().normalize('NFC');

  async function send(): Promise<void> {
    if (!text) return;
    setDraft('');
    if (!(await onSend(text))) setDraft((typedSince) => typedSince || text);
  }

  return (
    <Row style={useStyles().bar}>
      <SuggestionsButton asker={asker} />
      <Column fill>
        <TextBox
          label={t('assistant.ask')}
          placeholder={t('assistant.ask')}
          value={draft}
          onChangeText={setDraft}
          maxLength={MAX_QUESTION_LENGTH}
          returnKeyType="send"
          onSubmitEditing={send}
        />
      </Column>
      <IconButton kind="primary" icon={ArrowUp} label={t('assistant.send')} disabled={!text} onPress={send} />
    </Row>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
