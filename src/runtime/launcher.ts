import { openDatabase } from '../db/database';
import { createWording, type Wording } from '../i18n/wording';
import type { Services } from '../services/services';
import { firstSettings, loadPreferences } from './preferences';
import { createRuntime, type Runtime } from './runtime';

export interface Launcher {
  /** Starts once, for the screens and the background tasks alike. */
  start(): Promise<Runtime>;
  /** Starts again after a failure. */
  retry(): Promise<Runtime>;
  /** The words for a start that failed. */
  wording(): Promise<Wording>;
}

export function createLauncher(services: Services): Launcher {
  async function launch(): Promise<Runtime> {
    const database = openDatabase(services.storage.connect());
    return createRuntime(services, database, await loadPreferences(services));
  }

  let running = launch();
  return {
    start: () => running,
    retry: () => (running = launch()),
    wording: () =>
      running.then(
        ({ wording }) => wording.get(),
        () => createWording(firstSettings(services).language, services.device.locale()),
      ),
  };
}
