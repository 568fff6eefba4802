import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Root } from './src/Root';
import { createLauncher } from './src/runtime/launcher';
import { phoneFiles } from './src/services/files/phoneFiles';
import { phonePicker } from './src/services/picker/phonePicker';
import { phonePrinter } from './src/services/printer/phonePrinter';
import { phoneRating } from './src/services/rating/phoneRating';
import { workInBackground } from './src/services/reminders/phoneBackground';
import {
  phoneNotifications,
  phoneScheduler,
  showRemindersInForeground,
} from './src/services/reminders/phoneReminders';
import { phoneCamera } from './src/services/scanner/phoneCamera';
import { discardLeftPhotos, phonePhotos } from './src/services/scanner/phonePhotos';
import { phoneRecognizer } from './src/services/scanner/phoneRecognizer';
import { phoneAssets } from './src/services/storage/phoneAssets';
import { phoneStorage } from './src/services/storage/phoneStorage';
import { phoneClock, phoneDevice } from './src/services/system/phoneSystem';

const launcher = createLauncher({
  assets: phoneAssets,
  clock: phoneClock,
  device: phoneDevice,
  files: phoneFiles,
  notifications: phoneNotifications,
  picker: phonePicker,
  printer: phonePrinter,
  rating: phoneRating,
  scanner: { camera: phoneCamera, photos: phonePhotos, recognizer: phoneRecognizer },
  scheduler: phoneScheduler,
  storage: phoneStorage,
});

void preventAutoHideAsync();
showRemindersInForeground();
void workInBackground(launcher.start);
registerRootComponent(() => <Root launcher={launcher} />);
discardLeftPhotos();
