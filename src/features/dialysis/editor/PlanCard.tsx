import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { USUAL_DURATION_MIN } from '../../../core/dialysis/plan';
import { SESSION_TYPES, type SessionType } from '../../../core/dialysis/session';
import { sortBy } from '../../../core/lists';
import {
  Card,
  CardHeading,
  Divider,
  FormChoices,
  FormDate,
  FormNumber,
  FormSelect,
  FormTime,
  FormToggle,
  Row,
  createReader,
  useRoom,
} from '../../../design';
import { durationText, useWording } from '../../../i18n';
import { useMoment } from '../../../runtime';
import { RepeatFields } from './RepeatFields';
import { USUAL_WEEKDAYS, type SessionForm } from './values';

const LEADS_MIN = [0, 15, 30, 60, 120, 180, 1440];

function ReminderFields({ form: { control } }: { form: SessionForm }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const [on, lead] = useWatch({ control, name: ['reminderOn', 'reminderLeadMin'] });
  const options = sortBy(new Set([...LEADS_MIN, lead]), Number).map((value) => ({
    value,
    label: value
      ? t('dialysis.field.leadBefore', { duration: durationText(value, wording) })
      : t('dialysis.field.atStart'),
  }));
  return (
    <>
      <FormToggle control={control} name="reminderOn" label={t('dialysis.field.reminder')} />
      {on && (
        <FormSelect
          control={control}
          name="reminderLeadMin"
          label={t('dialysis.field.lead')}
          options={options}
        />
      )}
    </>
  );
}

export function PlanCard({ form, isNew }: { form: SessionForm; isNew: boolean }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { today } = useMoment();
  const { control } = form;
  const minutes = createReader(wording).whole('durationMin', useWatch({ control, name: 'durationMin' }));
  const current = useWatch({ control, name: 'type' });
  // Wider than half a small phone, which would cut off "10:00 PM" beside the picker's button.
  const timeRoom = useRoom(150);

  function suggestFor(type: SessionType): void {
    if (!isNew || type === current) return;
    if (!form.getFieldState('durationMin').isDirty)
      form.resetField('durationMin', { defaultValue: format.typedNumber(USUAL_DURATION_MIN[type]) });
    if (!form.getFieldState('weekdays').isDirty) form.setValue('weekdays', USUAL_WEEKDAYS[type]);
  }

  return (
    <Card>
      <CardHeading icon={CalendarClock} title={t('editor.schedule')} />
      <FormChoices
        control={control}
        name="type"
        label={t('dialysis.field.type')}
        options={SESSION_TYPES.map((value) => ({ value, label: t(`dialysis.type.${value}`) }))}
        onChosen={suggestFor}
      />
      <FormDate control={control} name="date" label={t('dialysis.field.date')} today={today} />
      <Row wrap align="start">
        <View style={timeRoom}>
          <FormTime control={control} name="time" label={t('dialysis.field.time')} />
        </View>
        <FormNumber
          half
          whole
          control={control}
          name="durationMin"
          label={t('dialysis.field.duration')}
          unit={t('dialysis.unit.min')}
          hint={minutes && minutes >= 60 ? durationText(minutes, wording) : undefined}
        />
      </Row>
      <Divider />
      <ReminderFields form={form} />
      {isNew && <Divider />}
      {isNew && <RepeatFields form={form} />}
    </Card>
  );
}
