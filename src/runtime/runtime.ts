import { QueryClient, notifyManager } from '@tanstack/react-query';
import { notificationIdOf, type Reminder } from '../core/reminders/reminder';
import type { Settings } from '../core/settings';
import { momentAt, type Moment } from '../core/time';
import type { Database, Db } from '../db/database';
import { logDoses, snoozeDoses } from '../db/doseLog';
import { recordedReminders } from '../db/reminders';
import type { ReminderResponse } from '../services/reminders/reminders';
import type { Services } from '../services/services';
import { catchUp } from './catchUp';
import { observable, type Observable } from './observable';
import type { Preferences } from './preferences';
import { createReminderKeeper, type ReminderKeeper } from './reminders/keeper';

export type Work<Result> = (db: Db, moment: Moment) => Promise<Result>;

export const RECORDS = 'records';

export interface Runtime extends Omit<Preferences, 'change'> {
  services: Services;
  /** Settles once the records are open and caught up. Reads and writes need not wait for it. */
  ready: Promise<void>;
  queries: QueryClient;
  reminders: ReminderKeeper;
  /** Moves each minute. */
  moment: Observable<Moment>;
  /** The reminder that was tapped, until a screen has shown it. */
  opened: Observable<Reminder | null>;
  read<Result>(work: Work<Result>): Promise<Result>;
  /** The one write path: a transaction, fresh queries, then reminders, which it does not wait for. */
  write<Result>(work: Work<Result>): Promise<Result>;
  changeSettings(changes: Partial<Settings>): Promise<void>;
  /** Catches up with the clock, the zone and the permission. */
  refresh(): Promise<void>;
  respond(response: ReminderResponse): Promise<void>;
}

function hasDateOrZoneChanged(previous: Moment, next: Moment): boolean {
  return next.today !== previous.today || next.zone !== previous.zone;
}

export function createRuntime(services: Services, database: Database, preferences: Preferences): Runtime {
  const { clock } = services;
  const current = (): Moment => momentAt(clock.now(), clock.zone());
  const moment = observable(current());
  const opened = observable<Reminder | null>(null);
  const reminders = createReminderKeeper(database, services, preferences);
  notifyManager.setScheduler(queueMicrotask);
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  async function requery(): Promise<void> {
    await queries.cancelQueries({ queryKey: [RECORDS] });
    await queries.invalidateQueries({ queryKey: [RECORDS] });
  }

  async function write<Result>(work: Work<Result>): Promise<Result> {
    // A reminder's button can wake an app that has slept for weeks.
    if (hasDateOrZoneChanged(moment.get(), current())) await keepTime().then(requery);
    const result = await database.transact((db) => work(db, current()));
    await requery();
    void reminders.rebuild();
    return result;
  }

  /** True when anything moved: a record, the date or the zone. */
  async function keepTime(): Promise<boolean> {
    const last = moment.get();
    const next = current();
    const changed = await database.transact((db) => catchUp(db, next));
    moment.set(next);
    return changed || hasDateOrZoneChanged(last, next);
  }

  async function publish(): Promise<void> {
    await requery();
    await reminders.rebuild();
  }

  const refresh = (): Promise<void> => keepTime().then(publish);

  // Android reports a button twice. The first report removes the record, so the second finds none.
  async function respond({ notificationId, action }: ReminderResponse): Promise<void> {
    const reminder = (await database.read(recordedReminders)).find(
      (one) => notificationIdOf(one) === notificationId,
    );
    if (!reminder) return;
    const { doseIds } = reminder;
    if (action === 'open') return opened.set(reminder);
    await write((db, at) =>
      action === 'snooze'
        ? snoozeDoses(db, doseIds, at)
        : logDoses(db, doseIds, action === 'take' ? 'taken' : 'skipped', at),
    );
    await reminders.settled();
  }

  function listen(): void {
    const showFailure = (): void => reminders.status.set({ ...reminders.status.get(), failed: true });
    services.notifications.onResponse((response) => void respond(response).catch(showFailure));
    services.device.onForeground(() => void refresh().catch(showFailure));
    clock.onMinute(
      () =>
        void keepTime()
          .then((moved) => (moved ? publish() : undefined))
          .catch(showFailure),
    );
  }

  return {
    services,
    ready: keepTime().then(listen),
    settings: preferences.settings,
    wording: preferences.wording,
    queries,
    reminders,
    moment,
    opened,
    read: (work) => database.read((db) => work(db, current())),
    write,
    async changeSettings(changes) {
      await preferences.change(changes);
      void reminders.rebuild();
    },
    refresh,
    respond,
  };
}
