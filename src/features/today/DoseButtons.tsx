import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AgendaItem } from '../../core/doses/agenda';
import { isLogged } from '../../core/doses/dose';
import { SNOOZE_MINUTES } from '../../core/doses/log';
import { isDaily } from '../../core/medications/schedule';
import { timeAt } from '../../core/time';
import { dismissDose } from '../../db/doseLog';
import { Button, Row, Text } from '../../design';
import { useWording, whenText } from '../../i18n';
import { useMoment, useWrite } from '../../runtime';
import { DoseBadge, DoseLogSheet } from '../history';
import type { DoseActions } from './useDoseActions';

/** A dose's buttons. A logged dose keeps the row, with nothing where Take was, so a double tap does no harm. */
export function DoseButtons({
  course: { medication },
  dose,
  actions,
}: AgendaItem & { actions: DoseActions }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  const write = useWrite();
  const [logging, setLogging] = useState(false);
  const time = format.time(timeAt(dose.scheduledAt, moment.zone));
  const named = (label: string): { label: string; spoken: string; compact: true } => ({
    label,
    spoken: format.list([label, medication.name, time]),
    compact: true,
  });

  if (isLogged(dose)) {
    return (
      <Row>
        <Row fill wrap>
          <DoseBadge status={dose.status} />
          {dose.takenAt !== null && (
            <Text size="caption" color="muted">
              {whenText(dose.takenAt, moment, wording)}
            </Text>
          )}
        </Row>
        <Button kind="plain" icon={Undo} {...named(t('common.undo'))} onPress={actions.undo} />
      </Row>
    );
  }

  const skip = <Button kind="tinted" {...named(t('dose.skip'))} onPress={actions.skip} />;
  if (dose.status === 'pending') {
    return (
      <Row wrap>
        <Button style={styles.take} icon={Check} {...named(t('dose.take'))} onPress={actions.take} />
        {skip}
        <Button
          grow
          kind="tinted"
          {...named(t('dose.snooze', { minutes: SNOOZE_MINUTES }))}
          onPress={actions.snooze}
        />
      </Row>
    );
  }

  const daily = isDaily(medication);
  return (
    <Row wrap>
      <Button
        grow
        kind="tinted"
        {...named(t(daily ? 'dose.takenLate' : 'dose.takenEarlier'))}
        onPress={daily ? actions.take : () => setLogging(true)}
      />
      {skip}
      {!daily && (
        <Button
          kind="plain"
          {...named(t('dose.dismiss'))}
          onPress={() => write((db) => dismissDose(db, dose.id))}
        />
      )}
      {logging && (
        <DoseLogSheet dose={dose} medication={medication} status="taken" onClose={() => setLogging(false)} />
      )}
    </Row>
  );
}

// Snooze grows only when it wraps onto its own line.
const styles = StyleSheet.create({ take: { flexGrow: 100 } });
