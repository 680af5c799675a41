import { noop } from 'es-toolkit/function';
import { useCallback } from 'react';

import { ACTIVE_EPISODE_URL } from '~/domain/appLinks';
import { toEpochMs } from '~/domain/instant';
import { useForegroundEffect } from '~/hooks/useForegroundEffect';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

import { formatTimeOn } from './describeEpisodeTimes';
import { useOpenEpisode } from './useOpenEpisode';

/**
 * Mirrors the open episode on the lock screen. It repeats on each foreground, because iOS ends a
 * Live Activity after 8 hours and Android users can dismiss the notification.
 */
export function useLockScreenTimer(): void {
  const { lockScreenTimer } = useServices();
  const formatter = useFormatter();
  const startAt = useOpenEpisode()?.startAt;
  useForegroundEffect(
    useCallback(() => {
      const update = startAt
        ? lockScreenTimer.showTimer({
            startMs: toEpochMs(startAt),
            title: getText('episodes.timerTitle'),
            subtitle: getText('episodes.started', { time: formatTimeOn(startAt, null, formatter) }),
            url: ACTIVE_EPISODE_URL,
          })
        : lockScreenTimer.hideTimer();
      // A refusal means that the user turned the timer off. The episode itself is already stored.
      update.catch(noop);
    }, [formatter, lockScreenTimer, startAt]),
  );
}
