import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Direction, Row, space, Text, themed } from '../../../design';
import { useWording } from '../../../i18n';
import { rowCaption, type MonthRow } from '../headlines';

const HEIGHT = 40;

function Value({ text }: { text: string }): ReactNode {
  return (
    <Text size="small" weight="bold" center maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  );
}

/** One figure over the months. A bar starts at zero, or for a blood pressure spans diastolic to systolic. */
export function MonthBars({ row }: { row: MonthRow }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const styles = useStyles();
  const ends = row.cells.flatMap(({ headline }) => (headline ? [headline.value, headline.dia ?? 0] : []));
  const y = scaleLinear([Math.min(...ends), Math.max(...ends)], [HEIGHT, 0]);
  const spoken = row.cells.map(({ month, text }) =>
    t('reports.labelled', { label: format.month(month.month), value: text }),
  );
  return (
    <Column>
      <Row spread wrap gap="none" style={styles.heading}>
        <Text size="caption" weight="bold">
          {row.title}
        </Text>
        <Text size="small" color="muted">
          {rowCaption(row, wording)}
        </Text>
      </Row>
      <Direction ltr accessible role="img" aria-label={format.list(spoken)} style={styles.cells}>
        {row.cells.map(({ month, headline, text }) => {
          const [tip, base] = headline ? [y(headline.value), y(headline.dia ?? 0)] : [HEIGHT, HEIGHT];
          return (
            <View key={month.month} style={[styles.cell, { paddingTop: Math.min(tip, base) }]}>
              <Value text={headline?.dia ? format.number(headline.value) : text} />
              {headline && (
                <View
                  style={[
                    styles.bar,
                    month.unfinished && styles.unfinished,
                    { height: Math.abs(tip - base) },
                  ]}
                />
              )}
              {headline?.dia ? <Value text={format.number(headline.dia)} /> : null}
            </View>
          );
        })}
      </Direction>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  heading: {
    columnGap: space.sm,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  cells: { flexDirection: 'row', marginHorizontal: -space.sm },
  cell: { flex: 1, alignItems: 'center', gap: 2 },
  bar: {
    width: 18,
    minHeight: 3,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  unfinished: { backgroundColor: colors.accentTint },
}));
