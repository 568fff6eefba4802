import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useId, type ReactNode } from 'react';
import { EmptyNotice, Loaded, Page } from '../../../design';
import { useWording } from '../../../i18n';
import { goBack, useRecords, useSettings, type Work } from '../../../runtime';
import { newOpening, savedOpening, type Opening } from './opening';
import { SessionEditor } from './SessionEditor';

function EditorRoute({ title, load }: { title: string; load: Work<Opening | null> }): ReactNode {
  const { t } = useWording();
  // Each visit has its own key: a form filled from an earlier visit's cache would save old values over new.
  const query = useRecords(['sessionEditor', useId()], load);
  if (query.data) return <SessionEditor {...query.data} />;
  return (
    <Page title={title} onBack={goBack}>
      <Loaded query={query}>{() => <EmptyNotice icon={SearchX} title={t('dialysis.deleted')} />}</Loaded>
    </Page>
  );
}

export function NewSessionScreen(): ReactNode {
  const { t } = useWording();
  const settings = useSettings();
  const { extend } = useLocalSearchParams<{ extend?: string }>();
  return (
    <EditorRoute title={t('dialysis.add')} load={(db, moment) => newOpening(db, extend, settings, moment)} />
  );
}

export function EditSessionScreen(): ReactNode {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorRoute key={id} title={t('dialysis.edit')} load={(db, moment) => savedOpening(db, id, moment)} />
  );
}
