import fc from 'fast-check';
import { isLogged, slotKey } from '../../../core/doses/dose';
import { backupPhone } from './backupPhone';
import { actions, life, live } from './lives';

// Shrinking replays whole lives, which takes minutes.
const RUNS = { numRuns: Number(process.env.RUNS ?? 30), endOnFailure: true };

async function phoneBeside({ clock }) {
  const phone = await backupPhone();
  phone.clock.instant = clock.now();
  await phone.flyTo(clock.zone());
  return phone;
}

/** Two phones with a shared past and different lives since, brought to the same time and place. */
async function partedPhones(shared, onFirst, onSecond) {
  const first = await live(await backupPhone(), shared);
  const second = await phoneBeside(first);
  await second.imports(await first.exported());
  // An odd millisecond, so that no two actions tie.
  second.clock.instant += 1;
  const phones = [await live(first, onFirst), await live(second, onSecond)];
  const now = Math.max(first.clock.now(), second.clock.now());
  for (const phone of phones) {
    phone.clock.instant = now;
    await phone.flyTo(first.clock.zone());
  }
  return phones;
}

test('export then Replace restores every field, and the reminders', () =>
  fc.assert(
    fc.asyncProperty(life, async (steps) => {
      const source = await live(await backupPhone(), steps);
      const target = await phoneBeside(source);
      await target.add({ name: 'Replaced' });
      await target.imports(await source.exported());
      expect(await target.records()).toEqual(await source.records());
      source.reminders.state = 'granted';
      await source.runtime.refresh();
      expect(target.pendingTimes()).toEqual(source.pendingTimes());
    }),
    RUNS,
  ));

test('merging a file twice equals merging it once', () =>
  fc.assert(
    fc.asyncProperty(
      life,
      actions(),
      actions(),
      actions(),
      async (shared, onFirst, onSecond, sinceExport) => {
        const [phone, other] = await partedPhones(shared, onFirst, onSecond);
        const file = await other.exported();
        await live(phone, sinceExport);
        await phone.imports(file, 'merge');
        const once = await phone.records();
        await phone.imports(file, 'merge');
        expect(await phone.records()).toEqual(once);
      },
    ),
    RUNS,
  ));

test('merging its own earlier export changes nothing on a phone', () =>
  fc.assert(
    fc.asyncProperty(life, actions({ undo: false }), async (earlier, later) => {
      const phone = await live(await backupPhone(), earlier);
      const file = await phone.exported();
      const before = await (await live(phone, later)).records();
      await phone.imports(file, 'merge');
      expect(await phone.records()).toEqual(before);
    }),
    RUNS,
  ));

test('two phones merged either way keep every logged dose exactly once', () =>
  fc.assert(
    fc.asyncProperty(life, actions({ undo: false }), actions({ undo: false }), async (...lives) => {
      const phones = await partedPhones(...lives);
      const logs = [...(await phones[0].doses()), ...(await phones[1].doses())].filter(isLogged);
      const latest = new Map(logs.sort((a, b) => a.updatedAt - b.updatedAt).map((dose) => [dose.id, dose]));
      const files = [await phones[1].exported(), await phones[0].exported()];

      for (const [index, phone] of phones.entries()) {
        await phone.imports(files[index], 'merge');
        const doses = await phone.doses();
        expect(new Map(doses.filter(isLogged).map((dose) => [dose.id, dose]))).toEqual(latest);
        expect(new Set(doses.map((dose) => `${dose.medicationId} ${slotKey(dose)}`)).size).toBe(doses.length);
      }
      expect((await phones[0].records()).sessions).toEqual((await phones[1].records()).sessions);
    }),
    RUNS,
  ));
