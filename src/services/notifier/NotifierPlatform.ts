import type { Notifier } from './Notifier';

/** The parts of the notifier that differ between iOS and Android. */
export interface NotifierPlatform extends Pick<
  Notifier,
  'canScheduleExactAlarms' | 'openExactAlarmSettings'
> {
  /** Creates the channel, or updates its name. */
  registerChannel(channelId: string, name: string): Promise<void>;
  isChannelBlocked(channelId: string): Promise<boolean>;
  /** Converts `Notification.date`, whose unit depends on the platform. */
  toDeliveryMs(notificationDate: number): number;
}
