import { range, sortBy } from '../lists';
import { firstInstant, type DoseTime } from '../medications/schedule';
import { HOUR, MINUTE, dateAt, timeAt, type Instant } from '../time';
import type { FileDose, FileMedication } from './fields';

// A file may give only a dose's instant, and may come from another time zone. These find its place in the schedule.

const QUARTER_HOUR = 15 * MINUTE;
const UTC_OFFSETS = range(26 * 4 + 1).map((quarters) => quarters * QUARTER_HOUR - 12 * HOUR);
const SAMPLE_SIZE = 6;

/** The latest doses due after the last edit, which must follow the present schedule. */
function onSchedule({ updatedAt }: FileMedication, doses: FileDose[]): Instant[] {
  const instants = doses.map(({ scheduledAt }) => scheduledAt).filter((at) => at > updatedAt);
  return sortBy(instants, (at) => -at).slice(0, SAMPLE_SIZE);
}

/** The instant that keeps an hourly schedule in step with the file's doses. */
export function anchorOf(medication: FileMedication, doses: FileDose[], zone: string): Instant | null {
  if (medication.intervalHours === null) return null;
  if (typeof medication.anchorAt === 'number') return medication.anchorAt;
  const first = firstInstant(medication, zone);
  const step = medication.intervalHours * HOUR;
  const [latest = first] = onSchedule(medication, doses);
  return latest - Math.round((latest - first) / step) * step;
}

/** How far the clock that the doses follow is ahead of this phone's: the least shift that fits best. */
function clockShift(medication: FileMedication, doses: FileDose[], zone: string): number {
  const sample = onSchedule(medication, doses);
  const [latest] = sample;
  const misses = (shift: number): number =>
    sample.filter((at) => !medication.times.includes(timeAt(at + shift, zone))).length;
  if (latest === undefined || misses(0) === 0) return 0;

  const ownOffset = Date.parse(`${dateAt(latest, zone)}T${timeAt(latest, zone)}:00Z`) - latest;
  const shifts = UTC_OFFSETS.map((offset) => offset - Math.round(ownOffset / QUARTER_HOUR) * QUARTER_HOUR);
  return sortBy(shifts, Math.abs).reduce((best, shift) => (misses(shift) < misses(best) ? shift : best), 0);
}

export function dosePlacer(
  medication: FileMedication,
  doses: FileDose[],
  zone: string,
): (dose: FileDose) => DoseTime {
  const hourly = medication.scheduleType === 'everyNHours';
  const unplaced = doses.filter(({ localDate, slot }) => !localDate || slot === undefined);
  const shift = hourly ? 0 : clockShift(medication, unplaced, zone);
  return ({ scheduledAt, localDate, slot }) => {
    if (localDate && slot !== undefined) return { scheduledAt, localDate, slot };
    const wall = scheduledAt + shift;
    return { scheduledAt, localDate: dateAt(wall, zone), slot: hourly ? null : timeAt(wall, zone) };
  };
}
