import { asyncNoop } from 'es-toolkit/function';

import type { NotifierPlatform } from './NotifierPlatform';

/** iOS has no channels, always delivers on time, and reports dates in seconds. */
export const currentPlatform: NotifierPlatform = {
  registerChannel: asyncNoop,
  isChannelBlocked: async () => false,
  canScheduleExactAlarms: async () => true,
  openExactAlarmSettings: asyncNoop,
  toDeliveryMs: (epochSeconds) => Math.round(epochSeconds * 1000),
};
