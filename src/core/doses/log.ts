import { MAX_QUANTITY, addStock } from '../medications/stock';
import { MINUTE, type Instant } from '../time';
import type { Dose, DoseStatus } from './dose';

export const SNOOZE_MINUTES = 10;

/** What a person says of a dose. "pending" undoes a log. */
export interface DoseAnswer {
  status: DoseStatus;
  takenAt?: Instant;
}

/** The dose and its medication's stock after an answer. Giving the same answer again changes nothing. */
export function answerDose(
  dose: Dose,
  stock: number | null,
  answer: DoseAnswer,
  now: Instant,
): { dose: Dose; stock: number | null } {
  const { status } = answer;
  const takenAt = status === 'taken' ? (answer.takenAt ?? dose.takenAt ?? now) : null;
  if (status === dose.status && takenAt === dose.takenAt && !dose.notLogged) return { dose, stock };

  let stockTaken = 0;
  if (status === 'taken')
    stockTaken = dose.status === 'taken' ? dose.stockTaken : Math.min(stock ?? 0, dose.amount);
  return {
    dose: { ...dose, status, takenAt, stockTaken, notLogged: false, snoozedUntil: null, updatedAt: now },
    stock: stock === null ? null : Math.min(MAX_QUANTITY, addStock(stock, dose.stockTaken - stockTaken)),
  };
}

/** Snoozing a dose that is not yet due counts from its own time, so that reminder is never lost. */
export function snoozed(dose: Dose, now: Instant): Dose {
  return { ...dose, snoozedUntil: Math.max(now, dose.scheduledAt) + SNOOZE_MINUTES * MINUTE };
}
