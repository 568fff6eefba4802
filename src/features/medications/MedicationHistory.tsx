import ChartPie from 'lucide-react-native/icons/chart-pie';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { ADHERENCE_DAYS } from '../../core/doses/adherence';
import type { Medication } from '../../core/medications/medication';
import { pastDoses, recentAdherence } from '../../db/doses';
import { Button, Card, CardHeading, Loaded, Text } from '../../design';
import { dayText, useWording } from '../../i18n';
import { useMoment, useRecords } from '../../runtime';
import { AdherenceFigures, DoseRow } from '../history';

const FIRST_ROWS = 7;
const MORE_ROWS = 30;

export function MedicationHistory({ medication }: { medication: Medication }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { today } = useMoment();
  const { id } = medication;
  const [shown, setShown] = useState(FIRST_ROWS);
  const query = useRecords(['medicationHistory', id, shown], async (db, moment) => ({
    adherence: await recentAdherence(db, moment, id),
    doses: await pastDoses(db, id, shown + 1),
  }));

  return (
    <Loaded query={query}>
      {({ adherence, doses }) => (
        <>
          <Card>
            <CardHeading
              icon={ChartPie}
              title={t('adherence.title')}
              subtitle={t('common.lastDays', { count: ADHERENCE_DAYS })}
            />
            <AdherenceFigures adherence={adherence} />
          </Card>
          <Card>
            <CardHeading icon={ListChecks} title={t('medication.history')} />
            {doses.length === 0 && <Text color="muted">{t('medication.noHistory')}</Text>}
            {doses.slice(0, shown).map((dose) => (
              <DoseRow
                key={dose.id}
                title={dayText(dose.localDate, today, wording)}
                dose={dose}
                medication={medication}
              />
            ))}
            {doses.length > shown && (
              <Button
                kind="tinted"
                compact
                label={t('common.showMore')}
                onPress={() => setShown(shown + MORE_ROWS)}
              />
            )}
          </Card>
        </>
      )}
    </Loaded>
  );
}
