import type { Files } from './files/files';
import type { Picker } from './picker/picker';
import type { Printer } from './printer/printer';
import type { Rating } from './rating/rating';
import type { NotificationCenter, ReminderScheduler } from './reminders/reminders';
import type { Scanner } from './scanner/scanner';
import type { Assets, Storage } from './storage/storage';
import type { Clock, Device } from './system/system';

/** Everything the app asks of the device. The entry point hands it in. */
export interface Services {
  assets: Assets;
  clock: Clock;
  device: Device;
  files: Files;
  notifications: NotificationCenter;
  picker: Picker;
  printer: Printer;
  rating: Rating;
  scanner: Scanner;
  scheduler: ReminderScheduler;
  storage: Storage;
}
