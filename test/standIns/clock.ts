import type { Instant } from '../../src/core/time';
import type { Clock } from '../../src/services/system/system';

/** A clock that stands still until it is set. */
export class TestClock implements Clock {
  constructor(
    public instant: Instant,
    public timeZone: string,
  ) {}

  now = (): Instant => this.instant;
  zone = (): string => this.timeZone;
  onMinute = (): void => {};
}
