import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AgendaItem } from '../../core/doses/agenda';
import { crowdedBy, isRiskyToTake } from '../../core/doses/course';
import { isLogged } from '../../core/doses/dose';
import { cyclePlace } from '../../core/medications/schedule';
import { timeAt } from '../../core/time';
import { Badge, Banner, Card, ConfirmSheet, Row } from '../../design';
import { amountText, cycleText, useWording, whenText } from '../../i18n';
import { useMoment } from '../../runtime';
import { DoseBadge } from '../history';
import { MedicationHeading } from '../medications';
import { DoseButtons } from './DoseButtons';
import { Swipe } from './Swipe';
import { useDoseActions, type Foresee } from './useDoseActions';

export function DoseCard({ course, dose, foresee }: AgendaItem & { foresee: Foresee }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  const { now, zone } = moment;
  const actions = useDoseActions([{ course, dose }], foresee);
  const [asking, setAsking] = useState(false);

  const { medication } = course;
  const amount = amountText(dose.amount, dose.doseUnit, wording);
  const place = cyclePlace(medication, dose.localDate);
  const crowding = isLogged(dose) ? null : crowdedBy(course, dose, Math.max(now, dose.scheduledAt));
  const take = (): void => (isRiskyToTake(course, dose, now) ? setAsking(true) : actions.take());

  return (
    <>
      <Swipe enabled={dose.status === 'pending'} onTake={take} onSkip={actions.skip}>
        <Card style={styles.card}>
          <MedicationHeading
            medication={medication}
            detail={place ? t('common.pair', { first: amount, second: cycleText(place, wording) }) : amount}
          >
            {dose.notLogged && <DoseBadge status="missed" />}
          </MedicationHeading>
          {crowding !== null && (
            <Banner
              tone="caution"
              icon={TriangleAlert}
              body={t('dose.lastTaken', { when: whenText(crowding, moment, wording) })}
            />
          )}
          {dose.snoozedUntil !== null && dose.snoozedUntil > now && (
            <Row>
              <Badge
                icon={AlarmClock}
                label={t('dose.snoozedUntil', { time: format.time(timeAt(dose.snoozedUntil, zone)) })}
              />
            </Row>
          )}
          <DoseButtons course={course} dose={dose} actions={{ ...actions, take }} />
        </Card>
      </Swipe>
      {asking && (
        <ConfirmSheet
          title={t('dose.crowdedTitle')}
          body={t('dose.crowdedBody', {
            name: medication.name,
            when: whenText(crowdedBy(course, dose, now) ?? now, moment, wording),
          })}
          confirmLabel={t('dose.takeAnyway')}
          onConfirm={() => {
            setAsking(false);
            actions.take();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
