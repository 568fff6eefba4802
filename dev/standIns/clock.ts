import { MINUTE } from '../../src/core/time';
import { phoneClock } from '../../src/services/system/phoneSystem';
import type { Clock } from '../../src/services/system/system';

const OFFSET = 'dev.clockOffset';
const ZONE = 'dev.zone';

/** The real clock, moved by an offset and into a zone that survive a reload. */
export const devClock: Clock & { set(instant: number): void; setZone(zone: string): void } = {
  now: () => Date.now() + Number(localStorage.getItem(OFFSET)),
  zone: () => localStorage.getItem(ZONE) || phoneClock.zone(),
  onMinute(listener) {
    setTimeout(
      () => {
        devClock.onMinute(listener);
        listener();
      },
      MINUTE - (devClock.now() % MINUTE),
    );
  },
  set: (instant) => localStorage.setItem(OFFSET, String(instant - Date.now())),
  setZone: (zone) => localStorage.setItem(ZONE, zone),
};
