import fc from 'fast-check';
import { session } from '../../../../test/builders';
import { SESSION_SOURCES, SESSION_STATUSES, SESSION_TYPES } from '../../../core/dialysis/session';
import { DOSE_UNITS, STRENGTH_UNITS } from '../../../core/medications/medication';
import { DAY, HOUR, MINUTE, addDays } from '../../../core/time';
import { answerDoses, dismissDose, snoozeDoses } from '../../../db/doseLog';
import { refillMedication } from '../../../db/medicationChanges';
import { currentMedications } from '../../../db/medications';
import { saveSessions } from '../../../db/sessions';

// Things that a person does with the app, as fast-check values.

const whole = (min, max) => fc.integer({ min, max });
const oneOf = (values) => fc.constantFrom(...values);
const record = (fields) => fc.record(fields, { noNullPrototype: true });
const text = fc
  .oneof(fc.string({ unit: 'binary', maxLength: 8 }), oneOf(['"}],\\\n\'; --', 'Thuốc 薬 دواء 💊']))
  .map((one) => one.trim().normalize('NFC'));
const quantity = fc.oneof(
  oneOf([1, 0.2, 1 / 3, 0.0001, 1_000_000]),
  fc.double({ min: 0.0001, max: 1000, noNaN: true }),
);
const times = fc.subarray(['00:00', '08:00', '14:00', '23:45'], { minLength: 1, maxLength: 2 });
const NO_TYPE = {
  intervalDays: null,
  intervalHours: null,
  weekdays: null,
  cycleOnDays: null,
  cycleOffDays: null,
};
const ofType = (scheduleType, fields) =>
  record({ times, ...fields }).map((own) => ({ ...NO_TYPE, scheduleType, ...own }));

const schedule = fc.oneof(
  ofType('dailyTimes', {}),
  ofType('everyNDays', { intervalDays: whole(1, 4) }),
  ofType('everyNHours', { intervalHours: whole(9, 40), times: oneOf([['08:00'], ['21:30']]) }),
  ofType('weekly', { weekdays: fc.subarray([1, 2, 4, 7], { minLength: 1 }) }),
  ofType('cycle', { cycleOnDays: whole(1, 3), cycleOffDays: whole(1, 3) }),
);

const details = record({
  name: text.map((name) => name || 'Estradiol'),
  strength: fc.option(quantity),
  unit: oneOf(STRENGTH_UNITS),
  form: text,
  doseAmount: quantity,
  doseUnit: fc.option(oneOf(DOSE_UNITS)),
  stock: fc.option(quantity),
  refillThreshold: fc.option(quantity),
  remindersOn: fc.boolean(),
  notes: text,
  externalDrugId: fc.option(text),
  startDate: oneOf(['1950-01-01', '2027-01-04']),
  endDate: fc.option(
    whole(0, 30).map((days) => addDays('2027-01-04', days)),
    { freq: 2 },
  ),
});

const weight = fc.option(whole(2000, 30_000).map((hundredths) => hundredths / 100));
const sessionValues = record({
  type: oneOf(SESSION_TYPES),
  status: oneOf(SESSION_STATUSES),
  source: oneOf(SESSION_SOURCES),
  durationMin: whole(1, 1440),
  reminderOn: fc.boolean(),
  reminderLeadMin: whole(0, 1440),
  bpPreSys: whole(161, 260),
  bpPreDia: whole(30, 160),
  bpPostSys: whole(60, 260),
  bpPostDia: whole(30, 59),
  weightPreKg: weight,
  weightPostKg: weight,
  targetWeightKg: weight,
  fluidRemovedMl: fc.option(whole(0, 8000)),
  fillMl: fc.option(whole(0, 30_000)),
  drainMl: fc.option(whole(0, 30_000)),
  wellness: fc.option(whole(1, 5)),
  notes: text,
  seriesId: fc.option(fc.uuid()),
});

const act = (kind, fields = {}) => record({ kind: fc.constant(kind), which: fc.nat(50), ...fields });
const answer = (statuses) => act('answer', { status: oneOf(statuses) });
const add = act('add', { schedule, details });

/** A run of actions. With `undo`, a log may be taken back. */
export const actions = ({ undo = true } = {}) =>
  fc.array(
    fc.oneof(
      { weight: 6, arbitrary: answer(['taken', 'skipped', 'missed', ...(undo ? ['pending'] : [])]) },
      { weight: 4, arbitrary: act('wait', { hours: whole(1, 60) }) },
      { weight: 2, arbitrary: act('edit', { fields: fc.oneof(schedule, details) }) },
      add,
      act('session', {
        fields: fc.oneof(sessionValues, fc.constant({ status: 'planned' })),
        days: whole(-3, 3),
      }),
      act('fly', { zone: oneOf(['Europe/Paris', 'America/New_York', 'Pacific/Auckland']) }),
      act('refill', { quantity }),
      ...['snooze', 'dismiss', 'remove', 'deleteSession'].map((kind) => act(kind)),
    ),
    { maxLength: 14, size: 'max' },
  );

export const life = fc.tuple(add, actions()).map(([first, rest]) => [first, ...rest]);

async function perform(phone, { kind, which, ...values }) {
  const { clock, runtime } = phone;
  const pick = (items) => items[which % items.length]?.id;
  const medication = pick(await runtime.read(currentMedications));
  const dose = pick((await phone.doses()).filter(({ scheduledAt }) => scheduledAt < clock.now() + 12 * HOUR));
  const saved = pick(phone.tables().sessions);

  if (kind === 'add') await phone.add({ ...values.schedule, ...values.details }, `medication-${clock.now()}`);
  if (kind === 'wait') clock.instant += values.hours * HOUR;
  if (kind === 'fly') clock.timeZone = values.zone;
  if (kind === 'session') {
    const id = saved && which % 2 ? saved : `session-${clock.now()}`;
    const one = session({
      id,
      scheduledStart: clock.now() + values.days * DAY,
      timeZone: clock.zone(),
      updatedAt: clock.now(),
      ...values.fields,
    });
    await runtime.write((db) => saveSessions(db, [one]));
  }
  if (kind === 'deleteSession' && saved) await phone.deleteSession(saved);
  if (kind === 'edit' && medication) await phone.edit(medication, values.fields);
  if (kind === 'remove' && medication) await phone.remove(medication);
  if (kind === 'refill' && medication)
    await runtime.write((db, at) => refillMedication(db, medication, values.quantity, at));
  if (kind === 'answer' && dose) await runtime.write((db, at) => answerDoses(db, [dose], () => values, at));
  if (kind === 'snooze' && dose) await runtime.write((db, at) => snoozeDoses(db, [dose], at));
  if (kind === 'dismiss' && dose) await runtime.write((db) => dismissDose(db, dose));
}

/** Notifications go off, since planning reminders after each step would take most of the time. */
export async function live(phone, steps) {
  phone.reminders.state = 'denied';
  for (const step of steps) {
    phone.clock.instant += MINUTE + 2;
    await perform(phone, step);
    await phone.runtime.refresh();
  }
  return phone;
}
