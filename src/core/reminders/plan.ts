import type { Session } from '../dialysis/session';
import { comingDoses, isRiskyToTake, type Course } from '../doses/course';
import { doseId, isLogged, type Dose } from '../doses/dose';
import { groupBy, sortBy } from '../lists';
import type { Medication } from '../medications/medication';
import type { DoseTime } from '../medications/schedule';
import { MINUTE, type Instant, type Moment } from '../time';
import type { Reminder } from './reminder';

export const MAX_REMINDERS = 60;
const LAST_CALLS = 3;

export interface PlannedReminder extends Reminder {
  medications: Medication[];
  session: Session | null;
  /** It lists a dose for which Take must ask first, and a notification's button cannot. */
  risky: boolean;
  /** One of the last before the cap, which asks the person to open the app. */
  lastCall: boolean;
}

interface DoseCall {
  course: Course;
  dose: Dose | DoseTime;
  fireAt: Instant;
}

const callTime = (dose: Dose | DoseTime): Instant =>
  Math.max(dose.scheduledAt, ('snoozedUntil' in dose && dose.snoozedUntil) || 0);

function callsOf(course: Course, moment: Moment): DoseCall[] {
  const { medication, doses } = course;
  const call = (dose: Dose | DoseTime): DoseCall => ({ course, dose, fireAt: callTime(dose) });
  // A snooze is a promise: it is kept with reminders off and past the 4-hour rule.
  const calls = doses
    .filter((dose) => !isLogged(dose) && callTime(dose) > Math.max(dose.scheduledAt, moment.now))
    .map(call);
  if (!medication.remindersOn) return calls;
  for (const dose of comingDoses(course, moment)) {
    if (calls.length > MAX_REMINDERS) break;
    if (dose.scheduledAt > moment.now && callTime(dose) === dose.scheduledAt) calls.push(call(dose));
  }
  return calls;
}

const minuteOf = ({ fireAt }: DoseCall): number => Math.floor(fireAt / MINUTE);

/** A snooze can run into a drug's next time. One Take must not log both, so only the later dose is listed. */
function oneEachMinute(calls: DoseCall[]): DoseCall[] {
  const latestFirst = sortBy(calls, ({ dose }) => -dose.scheduledAt);
  return [...groupBy(latestFirst, minuteOf).values()].map(([latest]) => latest);
}

function doseReminders(courses: readonly Course[], moment: Moment): PlannedReminder[] {
  const calls = sortBy(
    courses.flatMap((course) => oneEachMinute(callsOf(course, moment))),
    ({ fireAt }) => fireAt,
  );
  const minutes = [...groupBy(calls, minuteOf).values()];
  const idOf = ({ course, dose }: DoseCall): string =>
    'id' in dose ? dose.id : doseId(course.medication.id, dose);
  return minutes.slice(0, MAX_REMINDERS + 1).map((together) => ({
    targetType: 'dose',
    targetId: idOf(together[0]),
    fireAt: together[0].fireAt,
    doseIds: together.map(idOf),
    medications: together.map(({ course }) => course.medication),
    session: null,
    risky: together.some(({ course, dose, fireAt }) => isRiskyToTake(course, dose, fireAt)),
    lastCall: false,
  }));
}

function getLeadInstant({ scheduledStart, reminderLeadMin }: Session): Instant {
  return scheduledStart - reminderLeadMin * MINUTE;
}

function needsReminder(session: Session, recorded: readonly Reminder[], now: Instant): boolean {
  if (session.status !== 'planned' || !session.reminderOn || session.scheduledStart <= now) return false;
  const leadInstant = getLeadInstant(session);
  const wasDelivered =
    leadInstant <= now &&
    recorded.some(({ targetId, fireAt }) => targetId === session.id && fireAt === leadInstant);
  return !wasDelivered;
}

function planSessionReminder(session: Session, now: Instant): PlannedReminder {
  const leadInstant = getLeadInstant(session);
  const fireAt = leadInstant > now ? leadInstant : session.scheduledStart;
  return {
    targetType: 'session',
    targetId: session.id,
    fireAt,
    doseIds: [],
    medications: [],
    session,
    risky: false,
    lastCall: false,
  };
}

/** The soonest reminders, in order. `recorded` holds the reminders that were scheduled earlier. */
export function planReminders(
  courses: readonly Course[],
  sessions: readonly Session[],
  recorded: readonly Reminder[],
  moment: Moment,
): PlannedReminder[] {
  const sessionReminders = sessions
    .filter((session) => needsReminder(session, recorded, moment.now))
    .map((session) => planSessionReminder(session, moment.now));
  const all = sortBy([...doseReminders(courses, moment), ...sessionReminders], ({ fireAt }) => fireAt);
  if (all.length <= MAX_REMINDERS) return all;
  return all
    .slice(0, MAX_REMINDERS)
    .map((reminder, index) => ({ ...reminder, lastCall: index >= MAX_REMINDERS - LAST_CALLS }));
}

/** Whether a reminder whose time has come should stay in the phone's tray. */
export function stillWaiting(
  reminder: Reminder,
  courses: readonly Course[],
  sessions: readonly Session[],
): boolean {
  const { targetId, doseIds, fireAt } = reminder;
  const waits = (dose: Dose): boolean =>
    doseIds.includes(dose.id) && !isLogged(dose) && !dose.dismissed && callTime(dose) < fireAt + MINUTE;
  return (
    courses.some(({ doses }) => doses.some(waits)) ||
    sessions.some((session) => session.id === targetId && getLeadInstant(session) <= fireAt)
  );
}
