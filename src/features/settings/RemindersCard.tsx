import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { sortBy } from '../../core/lists';
import { dateAt } from '../../core/time';
import {
  Banner,
  Button,
  Card,
  CardHeading,
  Choices,
  Divider,
  Labelled,
  LinkRow,
  Toggle,
  useNotices,
} from '../../design';
import { durationText, useWording } from '../../i18n';
import { useChangeSettings, useMoment, useReminderStatus, useRuntime, useSettings } from '../../runtime';
import { ReminderBanner } from '../today';
import { ShowNamesToggle } from './ShowNamesToggle';
import { sendTestReminder } from './testReminder';

const LEAD_MINUTES = [15, 30, 60, 120];

function Reach(): ReactNode {
  const { t, format } = useWording();
  const { zone } = useMoment();
  const { reach } = useReminderStatus();
  if (reach === null) return null;
  const date = format.date(dateAt(reach, zone));
  return <Banner icon={CalendarCheck} title={t('settings.reach', { date })} body={t('settings.reachHint')} />;
}

function TestButton(): ReactNode {
  const { t } = useWording();
  const runtime = useRuntime();
  const notices = useNotices();
  const send = (): Promise<void> =>
    sendTestReminder(runtime).then(
      (sent) => (sent ? notices.confirm(t('settings.testSent')) : notices.fail(t('reminder.offBody'))),
      () => notices.fail(t('reminder.failed')),
    );
  return <Button kind="tinted" icon={BellRing} label={t('settings.test')} onPress={send} />;
}

export function RemindersCard(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const settings = useSettings();
  const change = useChangeSettings();
  const { openExactAlarmSettings } = useRuntime().services.notifications;
  const leads = sortBy(new Set([...LEAD_MINUTES, settings.sessionLeadMin]), Number);
  return (
    <Card>
      <CardHeading icon={Bell} title={t('reminder.channel')} />
      <ReminderBanner />
      <Reach />
      <Toggle
        label={t('settings.remindByDefault')}
        hint={t('settings.remindByDefaultHint')}
        value={settings.remindByDefault}
        onChange={(remindByDefault) => change({ remindByDefault })}
      />
      <Labelled label={t('settings.sessionLead')}>
        <Choices
          label={t('settings.sessionLead')}
          options={leads.map((value) => ({ value, label: durationText(value, wording) }))}
          value={settings.sessionLeadMin}
          onChange={(sessionLeadMin) => change({ sessionLeadMin })}
        />
      </Labelled>
      <Divider />
      <ShowNamesToggle />
      {openExactAlarmSettings && (
        <>
          <Divider />
          <LinkRow
            icon={AlarmClock}
            title={t('reminder.exactAlarms')}
            subtitle={t('reminder.exactAlarmsBody')}
            onPress={openExactAlarmSettings}
          />
        </>
      )}
      <TestButton />
    </Card>
  );
}
