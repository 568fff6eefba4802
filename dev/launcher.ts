import { createLauncher } from '../src/runtime/launcher';
import { phoneCamera } from '../src/services/scanner/phoneCamera';
import { phoneDevice } from '../src/services/system/phoneSystem';
import { browserAssets } from './standIns/assets';
import { devClock } from './standIns/clock';
import { browserFiles } from './standIns/files';
import { browserPicker } from './standIns/picker';
import { browserPrinter } from './standIns/printer';
import { devReminders } from './standIns/reminders';
import { browserPhotos } from './standIns/scanner/photos';
import { browserRecognizer } from './standIns/scanner/recognizer';
import { browserStorage } from './standIns/storage';

export const launcher = createLauncher({
  assets: browserAssets,
  clock: devClock,
  device: phoneDevice,
  files: browserFiles,
  notifications: devReminders,
  picker: browserPicker,
  printer: browserPrinter,
  // A browser has no store to open.
  rating: { rate: async () => false },
  scanner: { camera: phoneCamera, photos: browserPhotos, recognizer: browserRecognizer },
  scheduler: devReminders,
  storage: browserStorage,
});
