import type { ReactNode } from 'react';
import type { Tally } from '../../core/backup/backup';
import { Column, Row, Text, space, themed } from '../../design';
import { useWording } from '../../i18n';

const LISTS = ['medications', 'doseEvents', 'sessions'] as const;

interface Props {
  inFile: Tally;
  onPhone: Tally;
  /** The phone's records are about to go. */
  removing: boolean;
}

export function TallyTable({ inFile, onPhone, removing }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const phoneColor = removing ? 'danger' : 'muted';
  return (
    <Column role="table" aria-label={t('backup.tally.records')} style={styles.table}>
      <Row role="row" align="end">
        <Text role="columnheader" size="caption" color="muted" style={styles.name}>
          {t('backup.tally.records')}
        </Text>
        <Text role="columnheader" size="caption" color="muted" center style={styles.count}>
          {t('backup.tally.inFile')}
        </Text>
        <Text role="columnheader" size="caption" color={phoneColor} center style={styles.count}>
          {t(removing ? 'backup.tally.removed' : 'backup.tally.onPhone')}
        </Text>
      </Row>
      {LISTS.map((list) => (
        <Row key={list} role="row">
          <Text role="rowheader" size="caption" weight="bold" style={styles.name}>
            {t(`backup.tally.${list}`)}
          </Text>
          <Text role="cell" weight="bold" center style={styles.count}>
            {format.number(inFile[list])}
          </Text>
          <Text role="cell" weight="bold" color={phoneColor} center style={styles.count}>
            {format.number(onPhone[list])}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  table: { padding: space.md, borderRadius: 18, backgroundColor: colors.mutedTint },
  name: { flex: 4 },
  count: { flex: 3 },
}));
