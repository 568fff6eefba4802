import { randomUUID } from 'node:crypto';
import { startPhone } from '../../../../test/phone';
import { draft } from '../../../core/dialysis/__tests__/drafts';
import { sessions } from '../../../db/schema';
import { deleteSession, saveDraft } from '../../../db/sessionsChanges';
import { savedOpening } from '../editor/opening';

/** A phone with what the editor and the list do. Sessions are named by their local start. */
export async function startPatient(options = {}) {
  const phone = await startPhone(options);
  const save = (id, typed, answers) =>
    phone.write((db, moment) => saveDraft(db, { id, draft: typed, newId: randomUUID, ...answers }, moment));
  const all = () => phone.runtime.read((db) => db.select().from(sessions).orderBy(sessions.scheduledStart));
  const find = async (start) =>
    (await all()).find((one) => phone.local(one.scheduledStart).startsWith(start));
  async function open(start) {
    const { id } = await find(start);
    return phone.runtime.read((db, moment) => savedOpening(db, id, moment));
  }

  return {
    ...phone,
    all,
    find,
    open,
    starts: async () => (await all()).map((one) => phone.local(one.scheduledStart).slice(5)),
    add: (fields = {}, answers = {}) => save(randomUUID(), draft(fields), answers),
    async edit(start, fields, answers = {}) {
      const opening = await open(start);
      return save(opening.saved.id, { ...opening.draft, ...fields }, answers);
    },
    async remove(start, scope) {
      const { id } = await find(start);
      await phone.write((db, { now }) => deleteSession(db, id, scope, now));
    },
  };
}
