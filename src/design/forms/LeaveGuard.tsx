import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useWording } from '../../i18n';
import { ConfirmSheet } from '../components/Sheet';

interface Props {
  dirty: boolean;
  saved: boolean;
  /** Runs once `saved` is true and the guard has let go. */
  onSaved(): void;
}

/** Asks before a screen with unsaved typing is left. */
export function LeaveGuard({ dirty, saved, onSaved }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(dirty && !saved, ({ data }) => setLeaving(data.action));

  const finish = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) finish();
  }, [saved]);

  if (!leaving) return null;
  return (
    <ConfirmSheet
      danger
      title={t('leave.title')}
      body={t('leave.body')}
      confirmLabel={t('leave.discard')}
      cancelLabel={t('leave.keep')}
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(null)}
    />
  );
}
