import { tzOffset } from '@date-fns/tz';
import type { Instant } from '~/domain/instant';
import type { Clock } from '~/services/clock/Clock';

export interface FakeClock extends Clock {
  setNow(now: Instant): void;
  advanceBy(durationMs: number): void;
  /** `timeZone` is an IANA name. */
  setTimeZone(timeZone: string): void;
}

/** Returns a clock that stands still until it is set or advanced. */
export function createFakeClock(initialNow: Instant, initialTimeZone: string): FakeClock {
  let nowMs = Date.parse(initialNow);
  let currentTimeZone = initialTimeZone;
  return {
    getNowMs: () => nowMs,
    getUtcOffsetMinutes: (epochMs) => tzOffset(currentTimeZone, new Date(epochMs)),
    setNow(now) {
      nowMs = Date.parse(now);
    },
    advanceBy(durationMs) {
      nowMs += durationMs;
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
  };
}
