import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { range } from '../../core/lists';
import { datesIn, weekdayOf, type DateRange, type LocalDate } from '../../core/time';
import { useWording } from '../../i18n';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Dates in rows of seven, under the local week's letters. `children` draws one date. */
export function WeekGrid({
  dates,
  children,
}: {
  dates: DateRange;
  children(date: LocalDate): ReactNode;
}): ReactNode {
  const { format } = useWording();
  const days = datesIn(dates);
  const blanks = format.week.indexOf(weekdayOf(dates.from));
  return (
    <Column gap="xs">
      <Row gap="xs" aria-hidden>
        {format.week.map((weekday) => (
          <Text
            key={weekday}
            size="small"
            weight="semibold"
            color="muted"
            center
            maxFontSizeMultiplier={1.4}
            style={styles.cell}
          >
            {format.weekday(weekday, 'narrow')}
          </Text>
        ))}
      </Row>
      {range(Math.ceil((blanks + days.length) / 7)).map((week) => (
        <Row key={week} gap="xs">
          {range(7).map((column) => {
            const date = days[week * 7 + column - blanks];
            return (
              <View key={column} style={styles.cell}>
                {date && children(date)}
              </View>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
