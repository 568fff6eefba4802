import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { agendaOf } from '../src/core/doses/agenda';
import { dateAt, instantAt, timeAt } from '../src/core/time';
import { loadCourses } from '../src/db/courses';
import { logDoses, undoDoses } from '../src/db/doseLog';
import { recentAdherence } from '../src/db/doses';
import { addMedication, deleteMedication, editMedication } from '../src/db/medicationChanges';
import { findMedication } from '../src/db/medications';
import { doses } from '../src/db/schema';
import { createLauncher } from '../src/runtime/launcher';
import { medicationInput } from './builders';
import { testConnection } from './database';
import { TestClock } from './standIns/clock';
import { MemoryReminders } from './standIns/reminders';

/** The real runtime on real SQLite, with stand-ins for the device. Times are local: "2027-01-04 07:00", a Monday. */
export async function startPhone({
  at = '2027-01-04 07:00',
  zone = 'Asia/Ho_Chi_Minh',
  locale = 'en-US',
  connection = testConnection(),
  services = {},
} = {}) {
  const instant = (text, inZone) => instantAt(text.slice(0, 10), text.slice(11), inZone);
  const clock = new TestClock(instant(at, zone), zone);
  const reminders = new MemoryReminders(clock.now);
  reminders.state = 'granted';
  let settings = null;

  const launcher = createLauncher({
    assets: { readText: (path) => readFile(path, 'utf8') },
    clock,
    device: {
      locale: () => ({ tags: [locale], firstWeekday: null, uses24Hours: null }),
      newId: randomUUID,
      onForeground() {},
    },
    notifications: reminders,
    scheduler: reminders,
    storage: {
      connect: async () => connection,
      readSettings: async () => settings,
      writeSettings: async (json) => void (settings = json),
    },
    ...services,
  });
  const runtime = await launcher.start();
  await runtime.ready;
  const local = (moment) => `${dateAt(moment, clock.zone())} ${timeAt(moment, clock.zone())}`;

  const phone = {
    launcher,
    runtime,
    clock,
    reminders,
    connection,
    local,
    /** Writes, and waits for the reminders too. */
    async write(work) {
      const result = await runtime.write(work);
      await runtime.reminders.rebuild();
      return result;
    },
    /** Moves the clock with the app closed. */
    sleepUntil(text) {
      clock.instant = instant(text, clock.zone());
    },
    async openAt(text) {
      phone.sleepUntil(text);
      await runtime.refresh();
    },
    async flyTo(newZone) {
      clock.timeZone = newZone;
      await runtime.refresh();
    },
    async add(fields = {}, id = randomUUID()) {
      await phone.write((db, moment) =>
        addMedication(db, id, medicationInput({ startDate: moment.today, ...fields }), moment),
      );
      return id;
    },
    edit: (id, fields) =>
      phone.write(async (db, moment) =>
        editMedication(db, id, { ...(await findMedication(db, id)), ...fields }, moment),
      ),
    remove: (id) => phone.write((db, moment) => deleteMedication(db, id, moment)),
    medication: (id) => runtime.read((db) => findMedication(db, id)),
    /** The stored doses whose local time starts with `prefix`. */
    async doses(prefix = '') {
      const all = await runtime.read((db) => db.select().from(doses).orderBy(doses.scheduledAt));
      return all.filter((dose) => local(dose.scheduledAt).startsWith(prefix));
    },
    day: async (date) =>
      (await phone.doses(date)).map((dose) => `${local(dose.scheduledAt).slice(11)} ${dose.status}`),
    async log(prefix, status = 'taken') {
      const ids = (await phone.doses(prefix)).map(({ id }) => id);
      await phone.write((db, moment) =>
        status === 'pending' ? undoDoses(db, ids, moment) : logDoses(db, ids, status, moment),
      );
    },
    agenda: () =>
      runtime.read(async (db, moment) =>
        agendaOf(await loadCourses(db, moment), moment).flatMap(({ items }) => items),
      ),
    adherence: async () => (await runtime.read(recentAdherence)).percent,
    pendingTimes: () => reminders.pending().map(({ fireAt }) => local(fireAt)),
  };
  return phone;
}
