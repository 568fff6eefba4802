import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SCHEDULE_TYPES, type Schedule } from '../../../core/medications/medication';
import {
  Card,
  CardHeading,
  FormChoices,
  FormDate,
  FormNumber,
  FormTime,
  FormWeekdays,
  Row,
} from '../../../design';
import { useWording } from '../../../i18n';
import { useMoment } from '../../../runtime';
import { SchedulePreview } from './SchedulePreview';
import { TimesField } from './TimesField';
import type { MedicationForm } from './values';

export function ScheduleCard({ form, saved }: { form: MedicationForm; saved?: Schedule }): ReactNode {
  const { t } = useWording();
  const { today } = useMoment();
  const { control } = form;
  const type = useWatch({ control, name: 'scheduleType' });
  return (
    <Card>
      <CardHeading icon={CalendarClock} title={t('editor.schedule')} />
      <FormChoices
        control={control}
        name="scheduleType"
        label={t('editor.repeats')}
        options={SCHEDULE_TYPES.map((value) => ({ value, label: t(`editor.type.${value}`) }))}
      />
      {type === 'everyNDays' && (
        <FormNumber
          whole
          control={control}
          name="intervalDays"
          label={t('editor.intervalDays')}
          hint={t('editor.intervalDaysHint')}
        />
      )}
      {type === 'everyNHours' && (
        <>
          <FormNumber
            whole
            control={control}
            name="intervalHours"
            label={t('editor.intervalHours')}
            hint={t('editor.intervalHoursHint')}
          />
          <FormTime control={control} name="times.0.time" label={t('editor.firstTime')} />
        </>
      )}
      {type === 'weekly' && <FormWeekdays control={control} name="weekdays" label={t('editor.weekdays')} />}
      {type === 'cycle' && (
        <Row wrap align="start">
          <FormNumber half whole control={control} name="cycleOnDays" label={t('editor.daysOn')} />
          <FormNumber half whole control={control} name="cycleOffDays" label={t('editor.daysOff')} />
        </Row>
      )}
      {type !== null && (
        <>
          {type !== 'everyNHours' && <TimesField form={form} />}
          <FormDate
            control={control}
            name="startDate"
            today={today}
            label={t(type === 'cycle' ? 'editor.cycleStart' : 'editor.startDate')}
          />
          <FormDate
            control={control}
            name="endDate"
            today={today}
            label={t('editor.endDate')}
            placeholder={t('common.optional')}
          />
          <SchedulePreview form={form} saved={saved} />
        </>
      )}
    </Card>
  );
}
