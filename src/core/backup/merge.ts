import type { Session } from '../dialysis/session';
import type { Dose } from '../doses/dose';
import { hasLapsed } from '../doses/reconcile';
import { byId, groupBy } from '../lists';
import { sameTiming } from '../medications/changes';
import type { Medication } from '../medications/medication';
import { dateAt, type Instant, type Moment } from '../time';
import type { Backup, DeletedSession, Records } from './backup';
import { joinUnpaired, pairDoses } from './mergeDoses';

interface Treatment {
  medication: Medication;
  doses: Dose[];
}

function treatmentsOf({ medications, doseEvents }: Records): Map<string, Treatment> {
  const doses = groupBy(doseEvents, ({ medicationId }) => medicationId);
  return new Map(
    medications.map((medication) => [medication.id, { medication, doses: doses.get(medication.id) ?? [] }]),
  );
}

const isSettled = ({ status }: Dose): boolean => status !== 'pending';

/** Nobody knows what became of a dose that fell due after the export. Today's can still be logged; older ones go. */
function sinceExport(doses: Dose[], { now, today }: Moment): Dose[] {
  return doses.flatMap((dose) => {
    if (isSettled(dose) || !hasLapsed(dose, now)) return dose;
    return dose.localDate < today ? [] : { ...dose, graceFrom: now };
  });
}

/** A schedule from an earlier day's file starts on this phone now, as that of a medication just added does. */
function followedSince({ scheduledSince }: Medication, exportedAt: Instant, moment: Moment): Instant {
  return dateAt(exportedAt, moment.zone) < moment.today ? moment.now : scheduledSince;
}

function mergeTreatment(phone: Treatment, file: Treatment, exportedAt: Instant, moment: Moment): Treatment {
  const { now, zone } = moment;
  const [own, other] = [phone.medication, file.medication];
  const { stock, stockUpdatedAt } = other.stockUpdatedAt > own.stockUpdatedAt ? other : own;
  const { shared, phoneOnly, fileOnly } = pairDoses(phone.doses, file.doses);

  if (other.updatedAt <= own.updatedAt) {
    const lead = { medication: own, doses: phoneOnly, knownUntil: now };
    return {
      medication: { ...own, stock, stockUpdatedAt },
      doses: [...shared, ...joinUnpaired(lead, fileOnly.filter(isSettled), shared, zone)],
    };
  }
  const sameDoses = sameTiming(own, other) && own.endDate === other.endDate && own.deletedAt === null;
  const scheduledSince = sameDoses ? own.scheduledSince : followedSince(other, exportedAt, moment);
  const lead = { medication: other, doses: sinceExport(fileOnly, moment), knownUntil: exportedAt };
  return {
    medication: { ...other, stock, stockUpdatedAt, scheduledSince },
    doses: [...shared, ...joinUnpaired(lead, phoneOnly, shared, zone)],
  };
}

function arrival({ medication, doses }: Treatment, exportedAt: Instant, moment: Moment): Treatment {
  return {
    medication: { ...medication, scheduledSince: followedSince(medication, exportedAt, moment) },
    doses: sinceExport(doses, moment),
  };
}

/** A deletion is one more version of a session, and the latest version stays. */
function mergeSessions(phone: Records, file: Records): Pick<Records, 'sessions' | 'deletedSessions'> {
  const changedAt = (one: Session | DeletedSession): Instant =>
    'deletedAt' in one ? one.deletedAt : one.updatedAt;
  const latest = byId<Session | DeletedSession>([...phone.deletedSessions, ...phone.sessions]);
  for (const version of [...file.sessions, ...file.deletedSessions]) {
    const held = latest.get(version.id);
    if (!held || changedAt(version) > changedAt(held)) latest.set(version.id, version);
  }
  const versions = [...latest.values()];
  return {
    sessions: versions.filter((one) => 'updatedAt' in one),
    deletedSessions: versions.filter((one) => 'deletedAt' in one),
  };
}

/** Every record after a merge. A dose or session that it leaves alone is the same object as in `phone`. */
export function mergeRecords(phone: Records, backup: Backup, moment: Moment): Records {
  const { exportedAt } = backup;
  const treatments = treatmentsOf(phone);
  for (const [id, file] of treatmentsOf(backup)) {
    const own = treatments.get(id);
    treatments.set(
      id,
      own ? mergeTreatment(own, file, exportedAt, moment) : arrival(file, exportedAt, moment),
    );
  }
  const merged = [...treatments.values()];
  return {
    medications: merged.map(({ medication }) => medication),
    doseEvents: merged.flatMap(({ medication, doses }) =>
      medication.deletedAt === null ? doses : doses.filter(isSettled),
    ),
    ...mergeSessions(phone, backup),
  };
}
