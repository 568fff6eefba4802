import { SNOOZE_MINUTES } from '../../core/doses/log';
import type { PlannedReminder } from '../../core/reminders/plan';
import { momentAt } from '../../core/time';
import { doseLine } from '../../i18n/medicationText';
import { whenText } from '../../i18n/phrases';
import type { Wording } from '../../i18n/wording';
import type { ReminderLabels, ReminderText } from '../../services/reminders/reminders';

export function reminderLabels({ t }: Wording): ReminderLabels {
  return {
    channel: t('reminder.channel'),
    take: t('dose.take'),
    skip: t('dose.skip'),
    snooze: t('dose.snooze', { minutes: SNOOZE_MINUTES }),
  };
}

function mainText(
  { session, medications, fireAt, risky }: PlannedReminder,
  showNames: boolean,
  zone: string,
  wording: Wording,
): ReminderText {
  const { t } = wording;
  if (session) {
    const when = whenText(session.scheduledStart, momentAt(fireAt, zone), wording);
    return {
      title: t(showNames ? `reminder.${session.type}` : 'reminder.neutralTitle'),
      body: t('reminder.startsAt', { when }),
    };
  }
  if (!showNames)
    return { title: t('reminder.neutralTitle'), body: t('reminder.neutralBody'), buttons: 'snoozeOnly' };
  return {
    title: risky ? t('reminder.checkFirst') : t('reminder.dosesDue', { count: medications.length }),
    body: medications.map((medication) => doseLine(medication, wording)).join('\n'),
    buttons: risky ? 'snoozeOnly' : 'all',
  };
}

/** Without `showNames` it names no treatment, because a lock screen is public. */
export function reminderText(
  reminder: PlannedReminder,
  showNames: boolean,
  zone: string,
  wording: Wording,
): ReminderText {
  const text = mainText(reminder, showNames, zone, wording);
  return reminder.lastCall
    ? { ...text, body: `${text.body}\n${wording.t('reminder.openToContinue')}` }
    : text;
}
