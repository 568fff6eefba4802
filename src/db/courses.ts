import { and, gte, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import { lastHeldDate, type Course } from '../core/doses/course';
import { ZONE_SLACK_DAYS } from '../core/doses/reconcile';
import { groupBy, sortBy } from '../core/lists';
import { addDays, type Moment } from '../core/time';
import type { Db } from './database';
import { currentMedications } from './medications';
import { doses } from './schema';

function isLatest(condition: SQL): SQL {
  return sql`${doses.id} in (
    select (select d.id from doses d where d.medicationId = m.id and ${condition} order by d.scheduledAt desc limit 1)
    from medications m where m.deletedAt is null)`;
}

/** Every current medication with its doses around now. Its cost does not grow with the history. */
export async function loadCourses(db: Db, { now, today }: Moment): Promise<Course[]> {
  const isNear = and(
    gte(doses.localDate, addDays(today, -ZONE_SLACK_DAYS)),
    or(lte(doses.localDate, lastHeldDate(today)), ne(doses.status, 'pending')),
  );
  const latest = db
    .select()
    .from(doses)
    .where(or(isLatest(sql`d.scheduledAt <= ${now}`), isLatest(sql`d.status = 'taken'`)));
  const rows = await db.select().from(doses).where(isNear).union(latest);
  const byMedication = groupBy(
    sortBy(rows, (dose) => dose.scheduledAt),
    (dose) => dose.medicationId,
  );
  return (await currentMedications(db)).map((medication) => ({
    medication,
    doses: byMedication.get(medication.id) ?? [],
  }));
}
