import { isLogged, type Dose } from '../core/doses/dose';
import { answerDose, snoozed, type DoseAnswer } from '../core/doses/log';
import { byId } from '../core/lists';
import type { LocalDate, Moment } from '../core/time';
import type { Db } from './database';
import { dosesById, dosesOn, saveDoses } from './doses';
import { updateDoses } from './doseUpkeep';
import { medicationsById, saveMedications } from './medications';

/** Records a person's answer for each dose, with its effect on stock. No answer leaves a dose alone. */
export async function answerDoses(
  db: Db,
  ids: readonly string[],
  answerFor: (dose: Dose) => DoseAnswer | null,
  moment: Moment,
): Promise<void> {
  const { now } = moment;
  const doses = await dosesById(db, ids);
  const before = await medicationsById(
    db,
    doses.map((dose) => dose.medicationId),
  );
  const medications = byId(before);

  const answered = doses.flatMap((dose) => {
    const medication = medications.get(dose.medicationId);
    const answer = answerFor(dose);
    if (!medication || !answer) return [];
    const { dose: next, stock } = answerDose(dose, medication.stock, answer, now);
    if (stock !== medication.stock)
      medications.set(medication.id, { ...medication, stock, stockUpdatedAt: now });
    return [next];
  });

  const after = [...medications.values()];
  await saveDoses(db, answered);
  await saveMedications(
    db,
    after.filter((medication) => !before.includes(medication)),
  );
  // Changing a log can change which doses are still due. Logging a pending dose cannot.
  if (doses.some(({ status }) => status !== 'pending')) await updateDoses(db, after, moment);
}

/** Takes or skips doses. One that is already logged stays as it is. */
export function logDoses(
  db: Db,
  ids: readonly string[],
  status: 'taken' | 'skipped',
  moment: Moment,
): Promise<void> {
  return answerDoses(db, ids, (dose) => (isLogged(dose) ? null : { status }), moment);
}

export function undoDoses(db: Db, ids: readonly string[], moment: Moment): Promise<void> {
  return answerDoses(db, ids, () => ({ status: 'pending' }), moment);
}

export async function snoozeDoses(db: Db, ids: readonly string[], { now }: Moment): Promise<void> {
  const waiting = (await dosesById(db, ids)).filter((dose) => !isLogged(dose));
  await saveDoses(
    db,
    waiting.map((dose) => snoozed(dose, now)),
  );
}

export async function dismissDose(db: Db, id: string): Promise<void> {
  const [dose] = await dosesById(db, [id]);
  if (dose && !isLogged(dose)) await saveDoses(db, [{ ...dose, dismissed: true }]);
}

/** Marks the doses of a day that went unlogged as taken at their own times. */
export async function takeMissedDoses(db: Db, date: LocalDate, moment: Moment): Promise<void> {
  const ids = (await dosesOn(db, date)).map(({ dose }) => dose.id);
  await answerDoses(
    db,
    ids,
    (dose) => (dose.notLogged ? { status: 'taken', takenAt: dose.scheduledAt } : null),
    moment,
  );
}
