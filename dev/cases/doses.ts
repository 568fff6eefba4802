import type { Schedule } from '../../src/core/medications/medication';
import { doseTimes } from '../../src/core/medications/schedule';
import type { DateRange } from '../../src/core/time';

export function answer({
  zone,
  medication,
  from,
  to,
}: DateRange & { zone: string; medication: Schedule }): Date[] {
  return [...doseTimes(medication, { from, to }, zone)].map(({ scheduledAt }) => new Date(scheduledAt));
}
