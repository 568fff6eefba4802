import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { DAY_MARKS, dayMarks, futureDoses, type DayMark } from '../../core/doses/calendar';
import { monthRange, type LocalDate, type Month } from '../../core/time';
import { countDoses } from '../../db/doses';
import { currentMedications } from '../../db/medications';
import { Loaded, Row, Tap, Text, WeekdayHeader, themed, useColors } from '../../design';
import { useWording } from '../../i18n';
import { useMoment, useRecords } from '../../runtime';
import { DayMarkIcon, MARK_TONES } from './DayMarkIcon';

interface Props {
  month: Month;
  selected: LocalDate;
  onSelect(date: LocalDate): void;
}

const DayContext = createContext<(Omit<Props, 'month'> & { marks: Record<LocalDate, DayMark> }) | null>(null);

function Day({ date }: { date?: DateData }): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const colors = useColors();
  const { today } = useMoment();
  const context = use(DayContext);
  if (!date || !context) return null;

  const day = date.dateString;
  const mark = context.marks[day];
  const selected = day === context.selected;
  const tint = mark && mark !== 'coming' && { backgroundColor: colors[`${MARK_TONES[mark]}Tint`] };
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      label={format.list([format.date(day, 'long'), t(`history.mark.${mark ?? 'empty'}`)])}
      onPress={() => context.onSelect(day)}
      style={[styles.day, tint, day === today && styles.today, selected && styles.selected]}
    >
      <Text size="caption" weight="bold" color={selected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.4}>
        {format.number(date.day)}
      </Text>
      <View style={styles.mark}>{mark && <DayMarkIcon mark={mark} inverted={selected} />}</View>
    </Tap>
  );
}

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };

export function DoseCalendar({ month, selected, onSelect }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const query = useRecords(['dayMarks', month], async (db, moment) => {
    const dates = monthRange(month);
    return {
      month,
      marks: dayMarks(await countDoses(db, dates), futureDoses(await currentMedications(db), dates, moment)),
    };
  });

  return (
    <>
      <Loaded query={query}>
        {({ month, marks }) => (
          <DayContext value={{ marks, selected, onSelect }}>
            <Calendar
              initialDate={`${month}-01`}
              firstDay={(format.week[0] ?? 1) % 7}
              hideExtraDays
              customHeader={WeekdayHeader}
              dayComponent={Day}
              theme={THEME}
              style={styles.calendar}
            />
          </DayContext>
        )}
      </Loaded>
      <Row wrap style={styles.legend}>
        {DAY_MARKS.map((mark) => (
          <Row key={mark} gap="xs">
            <DayMarkIcon mark={mark} />
            <Text size="small" color="muted">
              {t(`history.mark.${mark}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const useStyles = themed((colors) => ({
  calendar: { marginHorizontal: -9 },
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 2,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  mark: { height: 13 },
  legend: { justifyContent: 'center', columnGap: 12 },
}));
