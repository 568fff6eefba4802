import type { Session } from '../../src/core/dialysis/session';
import { addDays, instantAt } from '../../src/core/time';
import { saveSessions } from '../../src/db/sessions';
import { session } from '../../test/builders';
import type { Sample } from './sample';

const BY_DAYS_AGO: [number, Partial<Session>][] = [
  [13, { status: 'completed' }],
  [10, { status: 'missed', notes: '<b>Bus</b> & taxi strike' }],
  [8, { status: 'completed', bpPreSys: 170, bpPreDia: 94, fluidRemovedMl: 0 }],
  [
    3,
    {
      status: 'completed',
      bpPreSys: 150,
      bpPreDia: 90,
      bpPostSys: 130,
      bpPostDia: 80,
      weightPreKg: 72.8,
      weightPostKg: 70,
      fluidRemovedMl: 2000,
      wellness: 4,
    },
  ],
];

export default {
  label: 'Four sessions',
  mode: 'kidney',
  fill: (db, { today, zone }) =>
    saveSessions(
      db,
      BY_DAYS_AGO.map(([days, fields]) =>
        session({
          id: crypto.randomUUID(),
          scheduledStart: instantAt(addDays(today, -days), '07:30', zone),
          timeZone: zone,
          ...fields,
        }),
      ),
    ),
} satisfies Sample;
