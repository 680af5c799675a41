import { LockCard } from '~/components/LockCard';
import { MIN_EPISODES, MIN_FACTOR_DAYS } from '~/domain/analyzeFactor';
import { useTierLimits } from '~/features/entitlement/useTier';
import { FACTOR_RECORD_TYPES } from '~/features/triggers/factors';
import { getText } from '~/i18n/getText';

import { RecordsPreloader } from './RecordsPreloader';
import { TriggerResults } from './triggers/TriggerResults';

export function TriggersPane() {
  if (useTierLimits().canViewTriggers) {
    return (
      <RecordsPreloader types={FACTOR_RECORD_TYPES}>
        <TriggerResults />
      </RecordsPreloader>
    );
  }
  return (
    <LockCard
      icon="search"
      title={getText('triggers.lock.title')}
      message={getText('triggers.lock.message', { days: MIN_FACTOR_DAYS, episodes: MIN_EPISODES })}
    />
  );
}
