import { StyleSheet } from 'react-native';

import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import { TwoColumns } from '~/components/TwoColumns';
import { groupTriggerResults } from '~/features/triggers/groupTriggerResults';
import { useTriggerAnalysis } from '~/features/triggers/useTriggerAnalysis';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

import { PressureSensitivityCard } from '../PressureSensitivityCard';
import { DataProgressCard } from './DataProgressCard';
import { MethodDisclosure } from './MethodDisclosure';
import { ResultsDisclosure } from './ResultsDisclosure';
import { TriggerCard } from './TriggerCard';

export function TriggerResults() {
  const { formatDateRange } = useFormatter();
  const analysis = useTriggerAnalysis();
  const { progress, linked, unlinked, incomplete, pressure } = groupTriggerResults(analysis);
  const period = formatDateRange(analysis.period, analysis.period.to);

  const diaryResults = (
    <>
      {linked.map((result) => (
        <TriggerCard key={result.factorId} result={result} />
      ))}
      <ResultsDisclosure
        icon="remove-circle-outline"
        title={getText('triggers.noLink')}
        results={unlinked}
      />
      <ResultsDisclosure
        icon="hourglass-outline"
        title={getText('triggers.notEnoughData')}
        results={incomplete}
      />
    </>
  );

  return (
    <Column gap="sm">
      {!progress && (
        <Caption style={styles.note}>{getText('triggers.introduction', { period })}</Caption>
      )}
      <TwoColumns
        first={progress ? <DataProgressCard {...progress} /> : diaryResults}
        second={
          <>
            {pressure && <PressureSensitivityCard result={pressure} />}
            <MethodDisclosure />
            <Caption variant="footnote" style={styles.note}>
              {getText('triggers.disclaimer')}
            </Caption>
          </>
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xxs } });
