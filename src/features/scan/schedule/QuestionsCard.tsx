import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { USUAL_DURATION_MIN } from '../../../core/dialysis/plan';
import { SESSION_TYPES } from '../../../core/dialysis/session';
import type { Questions } from '../../../core/recognition';
import {
  Banner,
  Card,
  CardHeading,
  FormChoices,
  FormDate,
  FormNumber,
  FormTime,
  FormToggle,
} from '../../../design';
import { useWording } from '../../../i18n';
import type { AnswersForm } from './values';

export function QuestionsCard({ form, questions }: { form: AnswersForm; questions: Questions }): ReactNode {
  const { t, format } = useWording();
  const { control, setValue } = form;
  const { weekdays, asksTime, asksType, asksDuration, asksOrder, likelyStart } = questions;
  const asksRange = weekdays.length > 0;
  if (!(asksRange || asksTime || asksType || asksDuration || asksOrder)) return null;

  const days = format.list(weekdays.map((day) => format.weekday(day, 'long')));
  return (
    <Card>
      <CardHeading
        icon={CalendarRange}
        title={t('scan.schedule.questions')}
        subtitle={t('scan.schedule.questionsHint')}
      />
      {asksRange && (
        <>
          <Banner body={t('scan.schedule.weekdays', { days })} />
          <FormDate control={control} name="from" label={t('editor.startDate')} today={likelyStart} />
          <FormDate control={control} name="to" label={t('editor.endDate')} today={likelyStart} />
        </>
      )}
      {asksTime && <FormTime control={control} name="time" label={t('editor.time')} />}
      {asksType && (
        <FormChoices
          control={control}
          name="type"
          label={t('scan.schedule.type')}
          options={SESSION_TYPES.map((value) => ({ value, label: t(`dialysis.type.${value}`) }))}
          onChosen={(type) => setValue('durationMin', format.typedNumber(USUAL_DURATION_MIN[type]))}
        />
      )}
      {asksDuration && (
        <FormNumber whole control={control} name="durationMin" label={t('scan.schedule.duration')} />
      )}
      {asksOrder && (
        <FormToggle
          control={control}
          name="swapDayMonth"
          label={t('scan.schedule.swap')}
          hint={t('scan.schedule.swapHint')}
        />
      )}
    </Card>
  );
}
