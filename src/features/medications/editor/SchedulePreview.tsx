import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { range } from '../../../core/lists';
import { sameTiming } from '../../../core/medications/changes';
import type { Schedule } from '../../../core/medications/medication';
import { doseTimes } from '../../../core/medications/schedule';
import { scheduleSchema } from '../../../core/medications/schema';
import { addDays, weekdayOf, type LocalDate } from '../../../core/time';
import { Column, Text, WeekGrid, createReader, space, themed } from '../../../design';
import { scheduleSpanText, scheduleText, useWording, whenText } from '../../../i18n';
import { useMoment } from '../../../runtime';
import { readSchedule, type MedicationForm, type MedicationValues } from './values';

const WEEKS = 5;
const LISTED = 3;

function DayGrid({ schedule, from }: { schedule: Schedule; from: LocalDate }): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const { zone } = useMoment();
  const to = addDays(from, WEEKS * 7 - 1 - format.week.indexOf(weekdayOf(from)));
  const doseDays = new Set([...doseTimes(schedule, { from, to }, zone)].map(({ localDate }) => localDate));
  return (
    <WeekGrid dates={{ from, to }}>
      {(date) => {
        const on = doseDays.has(date);
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t(on ? 'editor.doseDay' : 'editor.offDay', { date: format.date(date, 'long') })}
            style={[styles.day, on ? styles.on : styles.off]}
          >
            <Text
              size="caption"
              weight={on ? 'bold' : 'regular'}
              color={on ? 'onAccent' : 'muted'}
              maxFontSizeMultiplier={1.4}
            >
              {format.dayOfMonth(date)}
            </Text>
          </View>
        );
      }}
    </WeekGrid>
  );
}

/** The schedule in a sentence, with its coming dose days and off days. */
export function SchedulePreview({
  form: { control },
  saved,
}: {
  form: MedicationForm;
  saved?: Schedule;
}): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const styles = useStyles();
  const moment = useMoment();
  const typed = useWatch({
    control,
    compute: (values: MedicationValues) =>
      scheduleSchema.safeParse(readSchedule(values, createReader(wording))).data ?? null,
  });
  if (!typed)
    return (
      <Text size="caption" color="muted">
        {t('editor.previewHint')}
      </Text>
    );

  const schedule = { ...typed, anchorAt: saved && sameTiming(saved, typed) ? saved.anchorAt : null };
  const from = schedule.startDate > moment.today ? schedule.startDate : moment.today;
  const times = doseTimes(schedule, { from }, moment.zone);
  const coming = range(LISTED).flatMap(() => times.next().value ?? []);
  return (
    <Column gap="md" style={styles.preview}>
      <Column gap="xs">
        <Text weight="bold">{scheduleText(schedule, wording)}</Text>
        <Text size="caption" color="muted">
          {scheduleSpanText(schedule, wording)}
        </Text>
      </Column>
      <DayGrid schedule={schedule} from={from} />
      <Column gap="none">
        <Text size="caption" weight="bold">
          {t(coming.length > 0 ? 'editor.comingDoses' : 'editor.noComingDoses')}
        </Text>
        {coming.map(({ scheduledAt }, index) => (
          <Text key={index} size="caption" color="muted">
            {whenText(scheduledAt, moment, wording)}
          </Text>
        ))}
      </Column>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  preview: { padding: space.md, borderRadius: 18, backgroundColor: colors.page },
  day: {
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  on: { backgroundColor: colors.accent },
  off: { borderStyle: 'dashed', borderColor: colors.border },
}));
