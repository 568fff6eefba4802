import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import type { SessionType } from '../../../core/dialysis/session';
import type { MonthFigures } from '../../../core/reports';
import type { Month } from '../../../core/time';
import { loadMonths } from '../../../db/reports';
import { Card, CardHeading, corner, Direction, Loaded, space, Tap, Text, themed } from '../../../design';
import { useWording } from '../../../i18n';
import { useRecords } from '../../../runtime';
import { monthHeading, monthRowsOf } from '../headlines';
import { MonthBars } from './MonthBars';

interface Props {
  last: Month;
  type: SessionType | null;
  onPick(month: Month): void;
}

/** A name of one word overhangs its column rather than break. */
function MonthName({ name }: { name: string }): ReactNode {
  const { word } = useStyles();
  return (
    <Text size="small" color="accent" center allowFontScaling={false} style={!name.includes(' ') && word}>
      {name}
    </Text>
  );
}

function Months({ months, onPick }: Pick<Props, 'onPick'> & { months: MonthFigures[] }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const styles = useStyles();
  const rows = monthRowsOf(months, wording);
  if (rows.length === 0) return null;
  return (
    <Card>
      <CardHeading
        icon={ChartColumn}
        title={t('reports.months.title')}
        subtitle={t('reports.months.subtitle')}
      />
      <Direction ltr style={styles.months}>
        {months.map((each) => (
          <Tap
            key={each.month}
            label={format.month(each.month)}
            onPress={() => onPick(each.month)}
            style={styles.month}
          >
            <MonthName name={monthHeading(each, wording)} />
          </Tap>
        ))}
      </Direction>
      {rows.map((row) => (
        <MonthBars key={row.key} row={row} />
      ))}
      {months.some((month) => month.unfinished) && (
        <Text size="small" color="muted">
          * {t('reports.months.unfinished')}
        </Text>
      )}
    </Card>
  );
}

export function MonthsCard({ last, type, onPick }: Props): ReactNode {
  const query = useRecords(['reportMonths', last, type], (db, moment) => loadMonths(db, moment, last, type));
  return <Loaded query={query}>{(months) => <Months months={months} onPick={onPick} />}</Loaded>;
}

const useStyles = themed((colors) => ({
  months: {
    flexDirection: 'row',
    marginHorizontal: -space.sm,
    borderRadius: corner.field,
    backgroundColor: colors.accentTint,
  },
  word: { marginHorizontal: -space.xs },
  month: { flex: 1, justifyContent: 'center' },
}));
