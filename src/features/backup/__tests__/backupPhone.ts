import { session } from '../../../../test/builders';
import { startPhone } from '../../../../test/phone';
import { instantAt } from '../../../core/time';
import { allRecords } from '../../../db/backupImport';
import { saveSessions } from '../../../db/sessions';
import { deleteSession } from '../../../db/sessionsChanges';
import { exportBackup, importBackup, openBackup } from '../actions';
import { refusalText } from '../refusalText';

const ignore = () => {};
const inOrder = (rows) => [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));

export function pickedFile(content) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return { name: 'backup.json', bytes: text.length, text: async () => text, discard: ignore };
}

/** A test phone that can export, import and show what it stores. */
export async function backupPhone(options = {}) {
  const cache = new Map();
  const files = {
    share: async (name, text) => void cache.set(name, text),
    clearCache: async () => cache.clear(),
  };
  const phone = await startPhone({ ...options, services: { files } });
  const { runtime, connection, clock } = phone;
  const tables = () =>
    Object.fromEntries(
      connection.sqlite
        .prepare("select name from sqlite_master where type = 'table'")
        .pluck()
        .all()
        .map((name) => [name, connection.sqlite.prepare(`select * from ${name} order by 1`).all()]),
    );

  return {
    ...phone,
    cache,
    tables,
    async exported() {
      await exportBackup(runtime, ignore);
      return [...cache.values()].at(-1);
    },
    async imports(content, way = 'replace') {
      await importBackup(runtime, await openBackup(runtime, pickedFile(content), ignore), way, ignore);
      await runtime.reminders.settled();
    },
    refusal: (content) =>
      openBackup(runtime, pickedFile(content), ignore).then(
        () => null,
        (error) => refusalText(error, clock.zone(), runtime.wording.get()),
      ),
    /** Every record by id. A deleted medication's `openFrom` has no meaning. */
    async records() {
      const lists = await runtime.read(allRecords);
      lists.medications = lists.medications.map((one) => (one.deletedAt ? { ...one, openFrom: null } : one));
      return Object.fromEntries(Object.entries(lists).map(([name, rows]) => [name, inOrder(rows)]));
    },
    /** The tables, the notifications and the settings. */
    async everything() {
      await runtime.reminders.settled();
      return JSON.stringify([tables(), phone.reminders.pending(), runtime.settings.get()]);
    },
    saveSession: (id, at, fields = {}) =>
      phone.write((db, { now, zone }) =>
        saveSessions(db, [
          session({
            id,
            scheduledStart: instantAt(at.slice(0, 10), at.slice(11), zone),
            timeZone: zone,
            updatedAt: now,
            ...fields,
          }),
        ]),
      ),
    deleteSession: (id) => phone.write((db, moment) => deleteSession(db, id, 'one', moment.now)),
  };
}

/** A little of everything: a log, a deleted medication, a completed, a planned and a deleted session. */
export async function usedPhone() {
  const phone = await backupPhone();
  await phone.add({ stock: 30, endDate: '2027-01-06' }, 'estradiol');
  await phone.add(
    { name: 'Cefalexin', scheduleType: 'everyNHours', intervalHours: 8, times: ['07:30'] },
    'cefalexin',
  );
  await phone.openAt('2027-01-04 08:05');
  await phone.log('2027-01-04 0');
  await phone.remove('cefalexin');
  await phone.saveSession('done', '2027-01-02 07:00', {
    status: 'completed',
    bpPreSys: 150,
    bpPreDia: 90,
    weightPreKg: 72.85,
  });
  await phone.saveSession('next', '2027-01-06 07:00');
  await phone.saveSession('gone', '2027-01-08 07:00');
  await phone.deleteSession('gone');
  return phone;
}
