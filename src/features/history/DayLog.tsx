import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactNode } from 'react';
import { futureDoses, type ComingDose } from '../../core/doses/calendar';
import { isLogged, slotKey, type Dose } from '../../core/doses/dose';
import { isDaily } from '../../core/medications/schedule';
import { timeAt, type LocalDate } from '../../core/time';
import { takeMissedDoses } from '../../db/doseLog';
import { dosesOn } from '../../db/doses';
import { currentMedications } from '../../db/medications';
import { Button, Card, CardHeading, Loaded, Row, Text, TitledText, useNotices } from '../../design';
import { amountText, medicationTitle, useWording } from '../../i18n';
import { useMoment, useRecords, useWrite } from '../../runtime';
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

function ComingRow({ dose, stored }: { dose: ComingDose; stored?: Dose }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { zone } = useMoment();
  const { medication, scheduledAt } = dose;
  const title = medicationTitle(medication, wording);
  // An injection can be given early, and a flight west can turn a date with logs into tomorrow.
  if (stored && (!isDaily(medication) || isLogged(stored)))
    return <DoseRow title={title} dose={stored} medication={medication} />;
  const amount = amountText(medication.doseAmount, medication.doseUnit, wording);
  return (
    <Row>
      <TitledText
        weight="bold"
        subtitle={t('common.pair', { first: format.time(timeAt(scheduledAt, zone)), second: amount })}
      >
        {title}
      </TitledText>
      <DoseBadge status="pending" />
    </Row>
  );
}

function FutureDoses({ date }: { date: LocalDate }): ReactNode {
  const { t } = useWording();
  const query = useRecords(['futureDoses', date], async (db, moment) => {
    const entries = await dosesOn(db, date);
    return futureDoses(await currentMedications(db), { from: date, to: date }, moment).map((dose) => ({
      dose,
      stored: entries.find(
        (entry) => entry.medication.id === dose.medication.id && slotKey(entry.dose) === slotKey(dose),
      )?.dose,
    }));
  });
  return (
    <Loaded query={query}>
      {(rows) =>
        rows.length === 0 ? (
          <Text color="muted">{t('history.noDoses')}</Text>
        ) : (
          rows.map((row) => <ComingRow key={`${row.dose.medication.id} ${slotKey(row.dose)}`} {...row} />)
        )
      }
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
