import type { Session } from '../dialysis/session';
import type { Dose } from '../doses/dose';
import type { Medication } from '../medications/medication';
import type { Settings } from '../settings';
import type { Instant } from '../time';

export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MB = 100;
/** Each one has two weeks of doses made for it, so this bounds the work that a file can ask for. */
export const MAX_CURRENT_MEDICATIONS = 1000;

export interface DeletedSession {
  id: string;
  deletedAt: Instant;
}

/** Every list that a backup holds, under its name in the file. */
export interface Records {
  medications: Medication[];
  doseEvents: Dose[];
  sessions: Session[];
  deletedSessions: DeletedSession[];
}

/** The settings that travel. The disclaimer and the notification permission belong to each phone. */
export type Profile = Pick<
  Settings,
  'mode' | 'language' | 'appearance' | 'remindByDefault' | 'sessionLeadMin' | 'showNames'
>;

export interface Backup extends Records {
  exportedAt: Instant;
  profile: Profile;
}

/** What a person would count: medications not deleted, doses no longer pending, and sessions. */
export interface Tally {
  medications: number;
  doseEvents: number;
  sessions: number;
}

export function tallyOf({ medications, doseEvents, sessions }: Records): Tally {
  return {
    medications: medications.filter(({ deletedAt }) => deletedAt === null).length,
    doseEvents: doseEvents.filter(({ status }) => status !== 'pending').length,
    sessions: sessions.length,
  };
}

/** Told the share done, from 0 to 1. The work waits for it, which lets a screen draw. */
export type Progress = (share: number) => unknown;

/** How many records are handled between two reports of progress. */
export const RECORDS_PER_STEP = 4000;
