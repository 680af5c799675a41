import type { IconName } from '~/components/Icon';
import type { TriggerResult } from '~/features/triggers/analyzeTriggers';
import { getText, joinParts } from '~/i18n/getText';

import { Disclosure } from './Disclosure';
import { TriggerCard } from './TriggerCard';

interface Props {
  icon: IconName;
  title: string;
  results: readonly TriggerResult[];
}

/** Names the factors of `results` in one row, which expands to their cards. */
export function ResultsDisclosure({ icon, title, results }: Props) {
  if (results.length === 0) return null;
  const names = results.map(({ factorId }) => getText(`triggers.factors.${factorId}.name`));
  return (
    <Disclosure icon={icon} title={title} summary={joinParts(...names)}>
      {results.map((result) => (
        <TriggerCard key={result.factorId} result={result} />
      ))}
    </Disclosure>
  );
}
