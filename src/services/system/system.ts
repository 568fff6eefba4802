import type { Instant } from '../../core/time';
import type { DeviceLocale } from '../../i18n/locale';

export interface Clock {
  now(): Instant;
  zone(): string;
  /** Calls back as each minute begins. */
  onMinute(listener: () => void): void;
}

export interface Device {
  locale(): DeviceLocale;
  newId(): string;
  onForeground(listener: () => void): void;
}
