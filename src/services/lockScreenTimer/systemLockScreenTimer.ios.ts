import { createLiveActivity, type LiveActivity } from 'expo-widgets';

import { MS_PER_DAY } from '~/domain/calendarDate';
import { PALETTES } from '~/theme/palettes';

import type { LockScreenTimer } from './LockScreenTimer';
import { TimerActivity, type TimerActivityProps } from './TimerActivity';
import type { LinkFeed } from '../links/LinkFeed';

/** SwiftUI's counting text needs a closed interval. */
const MAX_DURATION_MS = 365 * MS_PER_DAY;

const activityFactory = createLiveActivity('TimerActivity', TimerActivity);

async function endActivities(activities: LiveActivity<TimerActivityProps>[]): Promise<void> {
  await Promise.all(activities.map((activity) => activity.end('immediate')));
}

export const systemLockScreenTimer: LockScreenTimer = {
  /** A new activity restarts the 8-hour limit. The old one ends only after the new one started. */
  async showTimer({ url, ...content }) {
    const previousActivities = activityFactory.getInstances();
    const { background: backgroundColor, onSurface: textColor } = PALETTES.attack;
    const endMs = content.startMs + MAX_DURATION_MS;
    activityFactory.start({ ...content, endMs, backgroundColor, textColor }, url);
    await endActivities(previousActivities);
  },
  hideTimer: async () => endActivities(activityFactory.getInstances()),
};

/** None: a Live Activity opens its link through the app's URL scheme. */
export const timerLinkFeeds: LinkFeed[] = [];
