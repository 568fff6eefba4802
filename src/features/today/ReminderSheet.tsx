import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { agendaOf } from '../../core/doses/agenda';
import { Button, Loaded, Sheet, Text } from '../../design';
import { useWording } from '../../i18n';
import { useCourses, useMoment } from '../../runtime';
import { TimeSlot } from './TimeSlot';

function OldReminder({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useWording();

  function openHistory(): void {
    onClose();
    router.navigate('/history');
  }

  return (
    <>
      <Text color="muted">{t('reminder.old')}</Text>
      <Button label={t('assistant.step.history')} onPress={openHistory} />
    </>
  );
}

/** The doses of a tapped reminder, over whatever screen is open. */
export function ReminderSheet({ doseIds, onClose }: { doseIds: string[]; onClose(): void }): ReactNode {
  const { t } = useWording();
  const moment = useMoment();
  return (
    <Sheet title={t('reminder.sheetTitle')} onClose={onClose}>
      <Loaded query={useCourses()}>
        {(courses) => {
          const slots = agendaOf(courses, moment)
            .map(({ at, items }) => ({ at, items: items.filter(({ dose }) => doseIds.includes(dose.id)) }))
            .filter(({ items }) => items.length > 0);
          if (slots.length === 0) return <OldReminder onClose={onClose} />;
          return slots.map((slot) => <TimeSlot key={slot.at} {...slot} />);
        }}
      </Loaded>
      <Button kind="tinted" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
