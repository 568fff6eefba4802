import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DAY_MARKS, dayMarks, futureDoses, type DayMark } from '../../core/doses/calendar';
import { monthRange, type LocalDate, type Month } from '../../core/time';
import { countDoses } from '../../db/doses';
import { currentMedications } from '../../db/medications';
import { Loaded, Row, Tap, Text, WeekGrid, themed, useColors } from '../../design';
import { useWording } from '../../i18n';
import { useMoment, useRecords } from '../../runtime';
import { DayMarkIcon, MARK_TONES } from './DayMarkIcon';

interface Props {
  month: Month;
  selected: LocalDate;
  onSelect(date: LocalDate): void;
}

interface DayProps extends Pick<Props, 'onSelect'> {
  day: LocalDate;
  mark?: DayMark;
  selected: boolean;
}

function Day({ day, mark, selected, onSelect }: DayProps): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const colors = useColors();
  const { today } = useMoment();
  const tint = mark && mark !== 'coming' && { backgroundColor: colors[`${MARK_TONES[mark]}Tint`] };
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      label={format.list([format.date(day, 'long'), t(`history.mark.${mark ?? 'empty'}`)])}
      onPress={() => onSelect(day)}
      style={[styles.day, tint, day === today && styles.today, selected && styles.selected]}
    >
      <Text size="caption" weight="bold" color={selected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.4}>
        {format.dayOfMonth(day)}
      </Text>
      <View style={styles.mark}>{mark && <DayMarkIcon mark={mark} inverted={selected} />}</View>
    </Tap>
  );
}

export function DoseCalendar({ month, selected, onSelect }: Props): ReactNode {
  const { t } = useWording();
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
          <View style={styles.calendar}>
            <WeekGrid dates={monthRange(month)}>
              {(day) => <Day day={day} mark={marks[day]} selected={day === selected} onSelect={onSelect} />}
            </WeekGrid>
          </View>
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
  calendar: { marginHorizontal: -4 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  mark: { height: 13 },
  legend: { justifyContent: 'center', marginHorizontal: -8 },
}));
