import { NO_MEASUREMENTS, type Session } from '../src/core/dialysis/session';
import type { MedicationInput } from '../src/core/medications/medication';

/** One tablet each day at 08:00, unless told otherwise. */
export function medicationInput(fields: Partial<MedicationInput> = {}): MedicationInput {
  return {
    name: 'Estradiol',
    strength: 2,
    unit: 'mg',
    form: 'tablet',
    doseAmount: 1,
    doseUnit: 'tablet',
    scheduleType: 'dailyTimes',
    times: ['08:00'],
    intervalDays: null,
    intervalHours: null,
    weekdays: null,
    cycleOnDays: null,
    cycleOffDays: null,
    startDate: '2027-01-04',
    endDate: null,
    stock: null,
    refillThreshold: null,
    remindersOn: true,
    notes: '',
    externalDrugId: null,
    ...fields,
  };
}

/** A planned four-hour hemodialysis session, unless told otherwise. */
export function session(fields: Partial<Session> & Pick<Session, 'id' | 'scheduledStart'>): Session {
  return {
    ...NO_MEASUREMENTS,
    type: 'hemo',
    timeZone: 'Asia/Ho_Chi_Minh',
    durationMin: 240,
    status: 'planned',
    notLogged: false,
    reminderOn: true,
    reminderLeadMin: 60,
    notes: '',
    source: 'manual',
    seriesId: null,
    updatedAt: 0,
    ...fields,
  };
}
