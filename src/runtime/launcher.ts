import { openDatabase } from '../db/database';
import { createWording, type Wording } from '../i18n/wording';
import type { Services } from '../services/services';
import { firstSettings, loadPreferences } from './preferences';
import { createRuntime, type Runtime } from './runtime';

export interface Launcher {
  /** Starts once, for the screens and the background tasks alike. After a failure it tries again. */
  start(): Promise<Runtime>;
  /** The words for a start that failed. */
  wording(): Promise<Wording>;
}

export function createLauncher(services: Services): Launcher {
  let running: Promise<Runtime> | null = null;

  async function launch(): Promise<Runtime> {
    const [database, preferences] = await Promise.all([
      services.storage.connect().then(openDatabase),
      loadPreferences(services),
    ]);
    return createRuntime(services, database, preferences);
  }

  function start(): Promise<Runtime> {
    running ??= launch();
    running.catch(() => (running = null));
    return running;
  }

  // The database opens while React is still loading.
  void start();

  return {
    start,
    wording: () =>
      loadPreferences(services).then(
        ({ wording }) => wording.get(),
        () => createWording(firstSettings(services).language, services.device.locale()),
      ),
  };
}
