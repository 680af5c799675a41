import { z } from 'zod';

import { MS_PER_DAY } from '~/domain/calendarDate';
import { getElapsedMs, STILL_ONGOING_AFTER_MS } from '~/domain/episodes';
import type { Episode } from '~/domain/records/episode';
import { defineDeviceValue } from '~/state/deviceValue';

/** When the user last confirmed that the open episode is still going on, in epoch milliseconds. */
export const ongoingConfirmedAtValue = defineDeviceValue('ongoingConfirmedAt', z.number(), 0);

/** True after 72 hours, and again a day after each confirmation. */
export function shouldAskIfOngoing(
  episode: Episode,
  confirmedAtMs: number,
  nowMs: number,
): boolean {
  return (
    getElapsedMs(episode.startAt, nowMs) > STILL_ONGOING_AFTER_MS &&
    Math.abs(nowMs - confirmedAtMs) >= MS_PER_DAY
  );
}
