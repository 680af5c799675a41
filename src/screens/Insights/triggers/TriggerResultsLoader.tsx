import { Banner } from '~/components/Banner';
import { useTriggerRecordsPreload } from '~/features/triggers/useTriggerRecordsPreload';
import { getText } from '~/i18n/getText';

import { TriggerResults } from './TriggerResults';

export function TriggerResultsLoader() {
  if (useTriggerRecordsPreload()) return <TriggerResults />;
  return <Banner tone="neutral" icon="time" message={getText('triggers.loading')} />;
}
