import { parseISO } from 'date-fns/parseISO';
import type { Clock } from '../../../src/infrastructure/device/clock/Clock';

const DEFAULT_LOCAL_TIME = '2027-03-18T10:00';

interface FakeClock extends Clock {
  /** Accepts an ISO 8601 string (local time unless it has an offset), a date or a timestamp. */
  setTime(time: string | Date | number): void;
  advanceTime(milliseconds: number): void;
}

/** The time changes only through `setTime` and `advanceTime`. */
export function createFakeClock(): FakeClock {
  let currentTime = parseISO(DEFAULT_LOCAL_TIME).getTime();
  return {
    getCurrentTime: () => currentTime,
    setTime(time) {
      currentTime = Number(typeof time === 'string' ? parseISO(time) : time);
    },
    advanceTime(milliseconds) {
      currentTime += milliseconds;
    },
  };
}
