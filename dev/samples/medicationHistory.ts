import { newDose, type Dose } from '../../src/core/doses/dose';
import { newMedication } from '../../src/core/medications/changes';
import type { MedicationInput } from '../../src/core/medications/medication';
import { doseTimes } from '../../src/core/medications/schedule';
import { HOUR, MINUTE, addDays, instantAt, momentAt, type Moment } from '../../src/core/time';
import type { Db } from '../../src/db/database';
import { saveDoses } from '../../src/db/doses';
import { saveMedications } from '../../src/db/medications';
import { medicationInput } from '../../test/builders';
import { seededRandom } from './sample';

function lived(dose: Dose, random: () => number): Dose {
  const luck = random();
  const at = dose.scheduledAt + Math.floor(random() * 25) * MINUTE;
  if (luck < 0.025) return { ...dose, status: 'missed', notLogged: true };
  if (luck < 0.04) return { ...dose, status: 'skipped', updatedAt: at };
  return { ...dose, status: 'taken', takenAt: at, stockTaken: dose.amount, updatedAt: at };
}

/** Adds medications that began `days` ago, mostly taken on time up to an hour ago. */
export async function addMedicationHistory(
  db: Db,
  { now, zone, today }: Moment,
  days: number,
  inputs: Partial<MedicationInput>[],
): Promise<void> {
  const startDate = addDays(today, -days);
  const began = momentAt(instantAt(startDate, '00:00', zone), zone);
  const random = seededRandom(days);
  for (const input of inputs) {
    const medication = newMedication(crypto.randomUUID(), medicationInput({ startDate, ...input }), began);
    const past = [...doseTimes(medication, { from: startDate, to: today }, zone)].filter(
      ({ scheduledAt }) => scheduledAt < now - HOUR,
    );
    await saveMedications(db, [{ ...medication, openFrom: today }]);
    await saveDoses(
      db,
      past.map((time) => lived(newDose(medication, time), random)),
    );
  }
}
