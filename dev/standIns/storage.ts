import { phoneStorage } from '../../src/services/storage/phoneStorage';
import type { Storage } from '../../src/services/storage/storage';

/** The real storage. In a browser only one tab can hold the database, so a failure says so. */
export const browserStorage: Storage = {
  ...phoneStorage,
  connect: () =>
    phoneStorage.connect().catch((cause: unknown) => {
      throw new Error('Only one browser tab can open the database. Close the others, then reload this one.', {
        cause,
      });
    }),
};
