import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { MAX_SESSIONS_A_DAY, repeatStarts, timingSchema } from '../../../core/dialysis/repeat';
import { dateAt, type Instant } from '../../../core/time';
import {
  Banner,
  Button,
  FormDate,
  FormTime,
  FormToggle,
  FormWeekdays,
  IconButton,
  createReader,
} from '../../../design';
import { useWording } from '../../../i18n';
import { useMoment } from '../../../runtime';
import { useValues } from './useTypedSession';
import { readTiming, type SessionForm } from './values';

/** The day's other times. The start time is the first. */
function MoreTimes({ form: { control } }: { form: SessionForm }): ReactNode {
  const { t } = useWording();
  const times = useFieldArray({ control, name: 'moreTimes' });
  return (
    <>
      {times.fields.map(({ id }, index) => {
        const place = { number: index + 2 };
        return (
          <FormTime
            key={id}
            control={control}
            name={`moreTimes.${index}.time`}
            label={t('editor.timeNumbered', place)}
          >
            <IconButton
              kind="plain"
              icon={X}
              label={t('editor.removeTime', place)}
              onPress={() => times.remove(index)}
            />
          </FormTime>
        );
      })}
      {times.fields.length + 1 < MAX_SESSIONS_A_DAY && (
        <Button
          compact
          kind="tinted"
          icon={Plus}
          label={t('editor.addTime')}
          onPress={() => times.append({ time: '' })}
        />
      )}
    </>
  );
}

function RepeatPreview({ form }: { form: SessionForm }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { now, zone } = useMoment();
  const timing = timingSchema.safeParse(readTiming(useValues(form), createReader(wording))).data;
  const starts = timing ? repeatStarts(timing, zone) : [];
  const [first, last] = [starts[0], starts.at(-1)];
  if (first === undefined || last === undefined) return null;

  const day = (start: Instant): string => format.date(dateAt(start, zone));
  return (
    <>
      <Banner
        icon={Repeat}
        title={t('dialysis.repeat.count', { count: starts.length })}
        body={t('schedule.fromTo', { from: day(first), to: day(last) })}
      />
      {first < now && <Banner tone="caution" body={t('dialysis.repeat.past')} />}
    </>
  );
}

export function RepeatFields({ form }: { form: SessionForm }): ReactNode {
  const { t } = useWording();
  const { today } = useMoment();
  const { control } = form;
  const repeats = useWatch({ control, name: 'repeats' });
  return (
    <>
      <FormToggle control={control} name="repeats" label={t('dialysis.field.repeat')} />
      {repeats && (
        <>
          <FormWeekdays control={control} name="weekdays" label={t('editor.weekdays')} />
          <MoreTimes form={form} />
          <FormDate control={control} name="until" label={t('dialysis.field.until')} today={today} />
          <RepeatPreview form={form} />
        </>
      )}
    </>
  );
}
