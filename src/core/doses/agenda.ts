import { groupBy, sortBy } from '../lists';
import { doseTimes, isDaily } from '../medications/schedule';
import { HOUR, addDays, type Instant, type Moment } from '../time';
import { isRiskyToTake, type Course } from './course';
import { isLogged, type Dose } from './dose';
import { hasLapsed } from './reconcile';

export interface AgendaItem {
  course: Course;
  dose: Dose;
}

/** The doses due at one minute. */
export interface AgendaSlot {
  at: Instant;
  items: AgendaItem[];
}

/** How long a logged dose keeps its place on Today, so that Undo is at hand. */
const UNDO_WINDOW = HOUR / 4;

/** Whether a later dose has fallen due, stored or not: the days between an export and its import have none. */
function isOvertaken(
  { course: { medication, doses }, dose }: AgendaItem,
  { now, today, zone }: Moment,
): boolean {
  if (doses.findLast((other) => other.scheduledAt <= now) !== dose) return true;
  const between = doseTimes(medication, { from: addDays(dose.localDate, 1), to: addDays(today, -1) }, zone);
  return [...between].some(
    ({ scheduledAt }) => scheduledAt > Math.max(dose.scheduledAt, medication.updatedAt),
  );
}

function isOnAgenda({ course, dose }: AgendaItem, moment: Moment): boolean {
  const { now, today } = moment;
  if (dose.dismissed && !isLogged(dose)) return false;
  if (dose.localDate >= today) return dose.localDate === today;
  if (dose.status === 'pending') return true;
  if (isOvertaken({ course, dose }, moment)) return false;
  return isLogged(dose) ? now - (dose.updatedAt ?? 0) < UNDO_WINDOW : !isDaily(course.medication);
}

/** Today's doses by time, after earlier ones that are still pending and a non-daily medication's latest missed one. */
export function agendaOf(courses: readonly Course[], moment: Moment): AgendaSlot[] {
  const items = courses
    .flatMap((course) => course.doses.map((dose) => ({ course, dose })))
    .filter((item) => isOnAgenda(item, moment));
  const slots = [...groupBy(items, ({ dose }) => dose.scheduledAt)].map(([at, items]) => ({ at, items }));
  return sortBy(slots, ({ at }) => at);
}

/**
 * Moves the slots that are due at `now`, or within an hour of it, to the front.
 * Dose status is ignored, so logging a dose never reorders the list.
 */
export function sortDueSlotsFirst(slots: readonly AgendaSlot[], now: Instant): AgendaSlot[] {
  const isDue = ({ at, items }: AgendaSlot): boolean =>
    at <= now + HOUR && items.some(({ dose }) => !hasLapsed(dose, now));
  return [...slots.filter(isDue), ...slots.filter((slot) => !isDue(slot))];
}

/**
 * What one tap logs in a slot: the pending doses for which Take need not ask or, failing those, the missed doses
 * of daily medications. Never two of one medication.
 */
export function takeAllItems(items: readonly AgendaItem[], now: Instant): AgendaItem[] {
  const pending = items.filter(
    ({ course, dose }) => dose.status === 'pending' && !isRiskyToTake(course, dose, now),
  );
  const missed = items.filter(({ course, dose }) => dose.notLogged && isDaily(course.medication));
  const open = pending.length > 0 ? pending : missed;
  return [...groupBy(open, ({ course }) => course).values()].map(([first]) => first);
}

/** Whether a slot can move out of the way: all logged, and not while the person was watching. */
export function isSettled({ items }: AgendaSlot, watchingSince: Instant, now: Instant): boolean {
  return items.every(
    ({ dose }) => isLogged(dose) && (dose.updatedAt ?? 0) < Math.max(watchingSince, now - UNDO_WINDOW),
  );
}
