import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactNode } from 'react';
import { futureDoses, type ComingDose } from '../../core/doses/calendar';
import type { Course } from '../../core/doses/course';
import { isLogged, slotKey } from '../../core/doses/dose';
import { timeAt, type LocalDate } from '../../core/time';
import { takeMissedDoses } from '../../db/doseLog';
import { dosesOn } from '../../db/doses';
import { Button, Card, CardHeading, Column, Loaded, Row, Text, useNotices } from '../../design';
import { amountText, medicationTitle, useWording } from '../../i18n';
import { useCourses, useMoment, useRecords, useWrite } from '../../runtime';
import { DoseBadge } from './DoseBadge';
import { DoseRow } from './DoseRow';

/** A longer day is folded, so that the adherence below it stays in reach. */
const FIRST_ROWS = 8;

function StoredDoses({ date }: { date: LocalDate }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const write = useWrite();
  const notices = useNotices();
  const [unfolded, setUnfolded] = useState(false);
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
          {(unfolded ? entries : entries.slice(0, FIRST_ROWS)).map(({ dose, medication }) => (
            <DoseRow
              key={dose.id}
              title={medicationTitle(medication, wording)}
              dose={dose}
              medication={medication}
            />
          ))}
          {!unfolded && entries.length > FIRST_ROWS && (
            <Button kind="tinted" compact label={t('common.showMore')} onPress={() => setUnfolded(true)} />
          )}
        </>
      )}
    </Loaded>
  );
}

function ComingRow({ dose, courses }: { dose: ComingDose; courses: Course[] }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { zone } = useMoment();
  const { medication, scheduledAt } = dose;
  const title = medicationTitle(medication, wording);
  // A flight west can turn a date that already has logs into tomorrow.
  const logged = courses
    .find((course) => course.medication === medication)
    ?.doses.find((held) => isLogged(held) && slotKey(held) === slotKey(dose));
  if (logged) return <DoseRow title={title} dose={logged} medication={medication} />;
  return (
    <Row>
      <Column gap="none" fill>
        <Text weight="bold">{title}</Text>
        <Text size="caption" color="muted">
          {t('common.pair', {
            first: format.time(timeAt(scheduledAt, zone)),
            second: amountText(medication.doseAmount, medication.doseUnit, wording),
          })}
        </Text>
      </Column>
      <DoseBadge status="pending" />
    </Row>
  );
}

function FutureDoses({ date }: { date: LocalDate }): ReactNode {
  const { t } = useWording();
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
        return doses.map((dose) => (
          <ComingRow key={`${dose.medication.id} ${slotKey(dose)}`} dose={dose} courses={courses} />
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
