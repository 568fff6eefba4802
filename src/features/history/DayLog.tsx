import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { futureDoses } from '../../core/doses/calendar';
import { timeAt, type LocalDate } from '../../core/time';
import { takeMissedDoses } from '../../db/doseLog';
import { dosesOn } from '../../db/doses';
import { Button, Card, CardHeading, Column, Loaded, Row, Text, useNotices } from '../../design';
import { amountText, medicationTitle, useWording } from '../../i18n';
import { useCourses, useMoment, useRecords, useWrite } from '../../runtime';
import { DoseBadge } from './DoseBadge';
import { DoseRow } from './DoseRow';

function StoredDoses({ date }: { date: LocalDate }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const write = useWrite();
  const notices = useNotices();
  const query = useRecords(['dosesOn', date], (db) => dosesOn(db, date));

  async function takeAll(): Promise<void> {
    if (await write((db, moment) => takeMissedDoses(db, date, moment)))
      notices.confirm(t('history.dayTaken'));
  }

  return (
    <Loaded query={query}>
      {(entries) => (
        <>
          {entries.length === 0 && <Text color="muted">{t('history.noDoses')}</Text>}
          {entries.some(({ dose }) => dose.notLogged) && (
            <Button kind="tinted" icon={CheckCheck} label={t('history.takeDay')} onPress={takeAll} />
          )}
          {entries.map(({ dose, medication }) => (
            <DoseRow
              key={dose.id}
              title={medicationTitle(medication, wording)}
              dose={dose}
              medication={medication}
            />
          ))}
        </>
      )}
    </Loaded>
  );
}

function FutureDoses({ date }: { date: LocalDate }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  return (
    <Loaded query={useCourses()}>
      {(courses) => {
        const doses = futureDoses(
          courses.map(({ medication }) => medication),
          { from: date, to: date },
          moment,
        );
        if (doses.length === 0) return <Text color="muted">{t('history.noDoses')}</Text>;
        return doses.map(({ medication, scheduledAt, slot }) => (
          <Row key={`${medication.id} ${slot ?? scheduledAt}`}>
            <Column gap="none" fill>
              <Text weight="bold">{medicationTitle(medication, wording)}</Text>
              <Text size="caption" color="muted">
                {t('common.pair', {
                  first: format.time(timeAt(scheduledAt, moment.zone)),
                  second: amountText(medication.doseAmount, medication.doseUnit, wording),
                })}
              </Text>
            </Column>
            <DoseBadge status="pending" />
          </Row>
        ));
      }}
    </Loaded>
  );
}

export function DayLog({ date }: { date: LocalDate }): ReactNode {
  const { format } = useWording();
  const { today } = useMoment();
  return (
    <Card>
      <CardHeading title={format.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'long' : 'full')} />
      {date > today ? <FutureDoses date={date} /> : <StoredDoses date={date} />}
    </Card>
  );
}
