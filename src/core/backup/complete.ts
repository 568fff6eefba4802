import { sessionEnd, type Session } from '../dialysis/session';
import { isLogged, slotKey, type Dose } from '../doses/dose';
import { languageOf, type Language } from '../languages';
import type { Medication } from '../medications/medication';
import type { DoseTime } from '../medications/schedule';
import { defaultSettings } from '../settings';
import { isSupportedTimeZone, type Instant, type Moment } from '../time';
import type { Profile } from './backup';
import type { FileDose, FileMedication, FileProfile, FileSession } from './fields';
import { anchorOf, dosePlacer } from './placeDoses';

// These fill in the fields that a file may leave out.

export function completeProfile(profile: FileProfile, ownLanguage: Language): Profile {
  const usual = defaultSettings(ownLanguage);
  return {
    mode: profile.mode,
    language: languageOf(profile.language) ?? ownLanguage,
    appearance: profile.appearance ?? usual.appearance,
    remindByDefault: profile.remindByDefault ?? usual.remindByDefault,
    sessionLeadMin: profile.sessionLeadMin ?? usual.sessionLeadMin,
    showNames: profile.showNames ?? usual.showNames,
  };
}

export function completeMedication(
  medication: FileMedication,
  doses: FileDose[],
  moment: Moment,
): Medication {
  return {
    ...medication,
    anchorAt: anchorOf(medication, doses, moment.zone),
    scheduledSince: medication.scheduledSince ?? medication.updatedAt,
    stockUpdatedAt: medication.stockUpdatedAt ?? medication.updatedAt,
    // Never from the file, so no day before the import is filled in as missed, however old its dates.
    openFrom: moment.today,
  };
}

function completeDose(dose: FileDose, time: DoseTime, exportedAt: Instant): Dose {
  const { status, scheduledAt } = dose;
  const notLogged = status === 'missed' && (dose.notLogged ?? !dose.updatedAt);
  const takenAt = status === 'taken' ? (dose.takenAt ?? scheduledAt) : null;
  const answeredAt = status === 'pending' || notLogged ? null : Math.min(takenAt ?? scheduledAt, exportedAt);
  return {
    id: dose.id,
    medicationId: dose.medicationId,
    scheduledAt,
    localDate: time.localDate,
    slot: time.slot,
    status,
    notLogged,
    takenAt,
    amount: dose.amount,
    doseUnit: dose.doseUnit ?? null,
    stockTaken: dose.stockTaken ?? 0,
    graceFrom: dose.graceFrom ?? null,
    snoozedUntil: dose.snoozedUntil ?? null,
    dismissed: dose.dismissed ?? false,
    updatedAt: dose.updatedAt ?? answeredAt,
  };
}

/** One medication's doses. Where ids differ but the place is the same, a dose that nobody logged is a double. */
export function completeDoses(
  medication: FileMedication,
  fileDoses: FileDose[],
  exportedAt: Instant,
  zone: string,
): Dose[] {
  const place = dosePlacer(medication, fileDoses, zone);
  const doses = fileDoses.map((dose) => completeDose(dose, place(dose), exportedAt));
  const logged = doses.filter(isLogged);
  const open = new Map(doses.filter((dose) => !isLogged(dose)).map((dose) => [slotKey(dose), dose]));
  for (const dose of logged) open.delete(slotKey(dose));
  return [...logged, ...open.values()];
}

export function completeSession(session: FileSession, exportedAt: Instant, deviceTimeZone: string): Session {
  const notLogged = session.status === 'missed' && (session.notLogged ?? true);
  const answered = session.status !== 'planned' && !notLogged;
  const answeredAt = answered ? Math.min(sessionEnd(session), exportedAt) : 0;
  // Another device can write a time zone name that this device does not support.
  const timeZone =
    session.timeZone && isSupportedTimeZone(session.timeZone) ? session.timeZone : deviceTimeZone;
  return { ...session, timeZone, notLogged, updatedAt: session.updatedAt ?? answeredAt };
}
