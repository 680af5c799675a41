import { LockCard } from '~/components/LockCard';
import { MIN_EPISODES, MIN_FACTOR_DAYS } from '~/domain/analyzeFactor';
import { useTierLimits } from '~/features/entitlement/useTier';
import { getText } from '~/i18n/getText';

import { TriggerResultsLoader } from './triggers/TriggerResultsLoader';

export function TriggersPane() {
  if (useTierLimits().canViewTriggers) return <TriggerResultsLoader />;
  return (
    <LockCard
      icon="search"
      title={getText('triggers.lock.title')}
      message={getText('triggers.lock.message', { days: MIN_FACTOR_DAYS, episodes: MIN_EPISODES })}
    />
  );
}
