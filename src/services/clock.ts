import type { Instant } from '../lib/time-zone';

export interface Clock {
  getNow: () => Instant;
  /** Returns the device's current IANA time zone, which can change while the app runs. */
  getTimeZone: () => string;
}
