import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../design';
import { useWording } from '../../i18n';

const openEditor = (): void => router.navigate('/session/new');

export function AddSessionButton({ compact }: { compact?: boolean }): ReactNode {
  const label = useWording().t('dialysis.add');
  if (compact) return <Button compact kind="tinted" label={label} onPress={openEditor} />;
  return <Button icon={Plus} label={label} onPress={openEditor} />;
}

export function SessionListActions(): ReactNode {
  const { t } = useWording();
  return <IconButton kind="primary" icon={Plus} label={t('dialysis.add')} onPress={openEditor} />;
}
