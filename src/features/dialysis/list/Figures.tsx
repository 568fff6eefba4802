import type { ReactNode } from 'react';
import { fluidOf, type Session } from '../../../core/dialysis/session';
import { Column, Row, Text, corner, space, themed } from '../../../design';
import { NO_VALUE, fluidText, useWording } from '../../../i18n';

/** Blood pressure and fluid. It draws nothing when all three are blank, and `brief` leaves out each blank one. */
export function Figures({ session, brief }: { session: Session; brief?: boolean }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const styles = useStyles();
  const pressure = (systolic: number | null, diastolic: number | null): string =>
    systolic === null || diastolic === null ? NO_VALUE : format.pressure(systolic, diastolic);
  const figures = [
    { label: t('dialysis.list.bpBefore'), value: pressure(session.bpPreSys, session.bpPreDia) },
    { label: t('dialysis.list.bpAfter'), value: pressure(session.bpPostSys, session.bpPostDia) },
    { label: t('dialysis.field.fluid'), value: fluidText(fluidOf(session), wording) },
  ];
  const known = figures.filter(({ value }) => value !== NO_VALUE);
  if (known.length === 0) return null;

  return (
    <Row wrap align="start" style={styles.panel}>
      {(brief ? known : figures).map(({ label, value }) => (
        <Column
          key={label}
          accessible
          gap="none"
          style={[styles.figure, known.length === 1 && brief && styles.line]}
        >
          <Text size="small" color="muted">
            {label}
          </Text>
          <Text weight="bold">{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  panel: {
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: corner.field,
    backgroundColor: colors.page,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
}));
