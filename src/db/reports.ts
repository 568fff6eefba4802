import type { SessionType } from '../core/dialysis/session';
import type { Medication } from '../core/medications/medication';
import { isRunning } from '../core/medications/schedule';
import {
  buildReport,
  compareMonths,
  datesNeeded,
  monthDatesNeeded,
  type MonthFigures,
  type Period,
  type Report,
} from '../core/reports';
import { monthOf, type LocalDate, type Moment, type Month } from '../core/time';
import type { Db } from './database';
import { currentMedications } from './medications';
import { sessionsIn } from './sessionsList';

export async function loadReport(
  db: Db,
  moment: Moment,
  period: Period,
  type: SessionType | null = null,
): Promise<Report> {
  return buildReport(await sessionsIn(db, datesNeeded(period, moment), moment.zone), period, moment, type);
}

export async function loadMonths(
  db: Db,
  moment: Moment,
  last: Month,
  type: SessionType | null,
): Promise<MonthFigures[]> {
  return compareMonths(await sessionsIn(db, monthDatesNeeded(last), moment.zone), last, moment, type);
}

/** All that goes into the PDF. */
export interface Handout {
  report: Report;
  months: MonthFigures[];
  medications: Medication[];
  today: LocalDate;
}

export async function loadHandout(
  db: Db,
  moment: Moment,
  period: Period,
  type: SessionType | null,
): Promise<Handout> {
  const { today } = moment;
  const report = await loadReport(db, moment, period, type);
  const months = await loadMonths(db, moment, monthOf(report.range.to), report.only);
  const medications = (await currentMedications(db)).filter((medication) => isRunning(medication, today));
  return { report, months, medications, today };
}
