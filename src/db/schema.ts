import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { EntryId } from '../core/assistant';
import { SESSION_SOURCES, SESSION_STATUSES, SESSION_TYPES } from '../core/dialysis/session';
import { DOSE_STATUSES } from '../core/doses/dose';
import { DOSE_UNITS, SCHEDULE_TYPES, STRENGTH_UNITS } from '../core/medications/medication';
import { REMINDER_TARGETS } from '../core/reminders/reminder';

const BOOLEAN = { mode: 'boolean' } as const;
const JSON_TEXT = { mode: 'json' } as const;

export const medications = sqliteTable('medications', {
  id: text().primaryKey(),
  name: text().notNull(),
  strength: real(),
  unit: text({ enum: STRENGTH_UNITS }).notNull(),
  form: text().notNull(),
  doseAmount: real().notNull(),
  doseUnit: text({ enum: DOSE_UNITS }),
  scheduleType: text({ enum: SCHEDULE_TYPES }).notNull(),
  times: text(JSON_TEXT).$type<string[]>().notNull(),
  intervalDays: integer(),
  intervalHours: integer(),
  weekdays: text(JSON_TEXT).$type<number[]>(),
  cycleOnDays: integer(),
  cycleOffDays: integer(),
  startDate: text().notNull(),
  endDate: text(),
  anchorAt: integer(),
  scheduledSince: integer().notNull(),
  openFrom: text().notNull(),
  stock: real(),
  refillThreshold: real(),
  stockUpdatedAt: integer().notNull(),
  remindersOn: integer(BOOLEAN).notNull(),
  notes: text().notNull(),
  externalDrugId: text(),
  deletedAt: integer(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const doses = sqliteTable(
  'doses',
  {
    id: text().primaryKey(),
    medicationId: text()
      .notNull()
      .references(() => medications.id),
    scheduledAt: integer().notNull(),
    localDate: text().notNull(),
    slot: text(),
    status: text({ enum: DOSE_STATUSES }).notNull(),
    notLogged: integer(BOOLEAN).notNull(),
    takenAt: integer(),
    amount: real().notNull(),
    doseUnit: text({ enum: DOSE_UNITS }),
    stockTaken: real().notNull(),
    graceFrom: integer(),
    snoozedUntil: integer(),
    dismissed: integer(BOOLEAN).notNull(),
    updatedAt: integer(),
  },
  (table) => [
    index('dosesByDate').on(table.localDate, table.status, table.medicationId),
    index('dosesByMedication').on(table.medicationId, table.scheduledAt, table.status),
    index('pendingDoses')
      .on(table.localDate)
      .where(sql`status = 'pending'`),
  ],
);

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    type: text({ enum: SESSION_TYPES }).notNull(),
    scheduledStart: integer().notNull(),
    timeZone: text().notNull(),
    durationMin: integer().notNull(),
    status: text({ enum: SESSION_STATUSES }).notNull(),
    notLogged: integer(BOOLEAN).notNull(),
    reminderOn: integer(BOOLEAN).notNull(),
    reminderLeadMin: integer().notNull(),
    bpPreSys: integer(),
    bpPreDia: integer(),
    bpPostSys: integer(),
    bpPostDia: integer(),
    weightPreKg: real(),
    weightPostKg: real(),
    targetWeightKg: real(),
    fluidRemovedMl: integer(),
    fillMl: integer(),
    drainMl: integer(),
    wellness: integer(),
    notes: text().notNull(),
    source: text({ enum: SESSION_SOURCES }).notNull(),
    seriesId: text(),
    updatedAt: integer().notNull(),
  },
  (table) => [
    index('sessionsByStart').on(table.scheduledStart),
    index('sessionsByStatus').on(table.status, table.scheduledStart),
    index('sessionsByType').on(table.type, table.scheduledStart),
  ],
);

/** All that a deleted session leaves, so that a merge does not bring it back. */
export const deletedSessions = sqliteTable('deletedSessions', {
  id: text().primaryKey(),
  deletedAt: integer().notNull(),
});

export const chatMessages = sqliteTable('chatMessages', {
  id: text().primaryKey(),
  role: text({ enum: ['user', 'assistant'] }).notNull(),
  text: text().notNull(),
  chips: text(JSON_TEXT).$type<EntryId[]>().notNull(),
  urgent: integer(BOOLEAN).notNull(),
  /** The next step that an answer offers as a button. */
  action: text(),
  refillMedicationId: text(),
  createdAt: integer().notNull(),
});

export const reminders = sqliteTable('reminders', {
  notificationId: text().primaryKey(),
  targetType: text({ enum: REMINDER_TARGETS }).notNull(),
  targetId: text().notNull(),
  fireAt: integer().notNull(),
  doseIds: text(JSON_TEXT).$type<string[]>().notNull(),
});
