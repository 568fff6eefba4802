import fc from 'fast-check';
import { medicationInput } from '../../../test/builders';
import { startPhone } from '../../../test/phone';
import { isLogged, slotKey } from '../../core/doses/dose';
import { groupBy, sum } from '../../core/lists';
import { MINUTE } from '../../core/time';
import { logDoses, snoozeDoses, undoDoses } from '../../db/doseLog';
import { currentMedications } from '../../db/medications';
import { recordedReminders } from '../../db/reminders';
import { catchUp } from '../catchUp';

const STOCK = 3.3;
const times = fc.subarray(['00:10', '02:30', '08:00', '13:00', '23:45'], { minLength: 1, maxLength: 3 });
const of = (scheduleType, fields) =>
  fc.record({
    scheduleType: fc.constant(scheduleType),
    times,
    doseAmount: fc.constantFrom(0.2, 1, 2),
    ...fields,
  });
const small = fc.integer({ min: 1, max: 9 });
const schedule = fc.oneof(
  of('dailyTimes', {}),
  of('everyNDays', { intervalDays: small }),
  of('everyNHours', {
    intervalHours: fc.constantFrom(6, 8, 36),
    times: fc.constantFrom(['06:00'], ['23:45']),
  }),
  of('weekly', { weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }) }),
  of('cycle', { cycleOnDays: small, cycleOffDays: small }),
);
const step = fc.record({
  action: fc.constantFrom(
    'add',
    'edit',
    'edit',
    'delete',
    'take',
    'take',
    'take',
    'skip',
    'snooze',
    'undo',
    'wait',
    'wait',
    'fly',
  ),
  pick: fc.nat(),
  schedule,
  minutes: fc.constantFrom(7, 95, 300, 1440, 30_000),
  zone: fc.constantFrom('America/New_York', 'Europe/Paris', 'Pacific/Auckland', 'Pacific/Honolulu'),
});

async function perform(phone, logs, { action, pick, schedule, minutes, zone }) {
  const one = (items) => items[pick % items.length];
  const medication = one(await phone.runtime.read(currentMedications));
  const dose = one(await phone.agenda())?.dose;
  if (action === 'add') await phone.add({ ...schedule, stock: STOCK });
  if (action === 'edit' && medication)
    await phone.edit(
      medication.id,
      medicationInput({ ...schedule, startDate: medication.startDate, stock: undefined }),
    );
  if (action === 'delete' && medication) await phone.remove(medication.id);
  if (action === 'fly') await phone.flyTo(zone);
  if (action === 'wait') {
    phone.clock.instant += minutes * MINUTE;
    await phone.runtime.refresh();
  }
  if (!dose) return;
  if (action === 'snooze') await phone.write((db, moment) => snoozeDoses(db, [dose.id], moment));
  if (action === 'undo') {
    await phone.write((db, moment) => undoDoses(db, [dose.id], moment));
    logs.delete(dose.id);
  }
  if (action === 'take' || action === 'skip') {
    const status = action === 'take' ? 'taken' : 'skipped';
    await phone.write((db, moment) => logDoses(db, [dose.id], status, moment));
    if (!logs.has(dose.id)) logs.set(dose.id, [status, dose.amount]);
  }
}

async function expectSound(phone, logs) {
  const doses = await phone.doses();
  const now = phone.clock.now();
  expect(new Map(doses.filter(isLogged).map(({ id, status, amount }) => [id, [status, amount]]))).toEqual(
    logs,
  );

  for (const [id, own] of groupBy(doses, (dose) => dose.medicationId)) {
    const { stock, times, scheduleType, scheduledSince } = await phone.medication(id);
    expect(stock).toBeGreaterThanOrEqual(0);
    expect(stock + sum(own.map((dose) => dose.stockTaken))).toBeCloseTo(STOCK, 9);
    expect(new Set(own.map(slotKey)).size).toBe(own.length);
    const today = own.filter((dose) => dose.slot && dose.localDate === phone.local(now).slice(0, 10));
    const pending = today.filter((dose) => dose.status === 'pending').length;
    const answered = today.filter(
      (dose) => dose.status === 'taken' || (isLogged(dose) && dose.updatedAt <= scheduledSince),
    );
    const allowed = scheduleType === 'everyNHours' ? 0 : Math.max(0, times.length - answered.length);
    expect(pending).toBeLessThanOrEqual(allowed);
  }

  const pending = phone.reminders.pending();
  expect(pending.length).toBeLessThanOrEqual(60);
  const reminded = (await phone.runtime.read(recordedReminders))
    .filter(({ fireAt }) => fireAt > now)
    .flatMap(({ doseIds }) => doseIds);
  const reach = pending.at(-1)?.fireAt ?? Infinity;
  const due = doses.filter(
    (dose) => dose.status === 'pending' && dose.scheduledAt > now && dose.scheduledAt < reach,
  );
  expect(due.filter(({ id }) => !reminded.includes(id))).toEqual([]);
  expect(reminded.filter((id, index) => logs.has(id) || reminded.indexOf(id) < index)).toEqual([]);
  expect(await phone.runtime.read(catchUp)).toBe(false);
}

test('a random life never doubles a dose, loses a log or a reminder, invents stock or exceeds 60 reminders', async () => {
  await fc.assert(
    fc.asyncProperty(schedule, fc.array(step, { minLength: 10, maxLength: 25 }), async (first, steps) => {
      const phone = await startPhone({ at: '2027-03-12 07:00', zone: 'America/New_York' });
      const logs = new Map();
      await phone.add({ ...first, stock: STOCK });
      for (const next of steps) {
        await perform(phone, logs, next);
        await expectSound(phone, logs);
      }
    }),
    { numRuns: 30 },
  );
});
