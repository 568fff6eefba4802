import { useState, type ReactNode } from 'react';
import type { Dose } from '../../core/doses/dose';
import type { Medication } from '../../core/medications/medication';
import { timeAt } from '../../core/time';
import { Column, Row, Tap, Text, useRoom } from '../../design';
import { amountText, useWording, whenText } from '../../i18n';
import { useMoment } from '../../runtime';
import { DoseBadge } from './DoseBadge';
import { DoseLogSheet } from './DoseLogSheet';

/** A stored dose. Tapping it edits its log. */
export function DoseRow({
  title,
  dose,
  medication,
}: {
  title: string;
  dose: Dose;
  medication: Medication;
}): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  const [editing, setEditing] = useState(false);
  const time = format.time(timeAt(dose.scheduledAt, moment.zone));
  return (
    <>
      <Tap
        label={format.list([title, time, t(`dose.status.${dose.status}`)])}
        accessibilityHint={t('history.editLog')}
        onPress={() => setEditing(true)}
      >
        <Row wrap>
          <Column gap="none" style={useRoom(140)}>
            <Text weight="bold">{title}</Text>
            <Text size="caption" color="muted">
              {t('common.pair', { first: time, second: amountText(dose.amount, dose.doseUnit, wording) })}
            </Text>
            {dose.takenAt !== null && (
              <Text size="caption" color="muted">
                {t('dose.takenAt', { when: whenText(dose.takenAt, moment, wording) })}
              </Text>
            )}
            {medication.deletedAt !== null && (
              <Text size="caption" weight="semibold" color="caution">
                {t('medication.deleted')}
              </Text>
            )}
          </Column>
          <DoseBadge status={dose.status} />
        </Row>
      </Tap>
      {editing && <DoseLogSheet dose={dose} medication={medication} onClose={() => setEditing(false)} />}
    </>
  );
}
