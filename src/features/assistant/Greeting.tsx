import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { CHIPS } from '../../core/assistant';
import { Card, CardHeading, Column } from '../../design';
import { useWording } from '../../i18n';
import { useSettings } from '../../runtime';
import { Questions, type Asker } from './Questions';
import { Refills } from './Refills';

export function Suggestions({ asker }: { asker: Asker }): ReactNode {
  const { t } = useWording();
  return <Questions label={t('assistant.suggestions')} entries={CHIPS[useSettings().mode]} asker={asker} />;
}

export function Greeting({ asker }: { asker: Asker }): ReactNode {
  const { t } = useWording();
  return (
    <Column gap="md">
      <Card>
        <CardHeading
          icon={MessageCircle}
          title={t('assistant.greeting')}
          subtitle={t('assistant.greetingBody')}
        />
        <Refills />
      </Card>
      <Suggestions asker={asker} />
    </Column>
  );
}
