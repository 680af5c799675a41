import { StyleSheet, View } from 'react-native';

import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { useInspection } from '~/components/charts/useInspection';
import type { EarResult, HearingVisit } from '~/domain/hearing';
import type { TestedEar, Thresholds } from '~/domain/records/hearingTest';
import { AudiogramPlot } from '~/features/hearing/AudiogramPlot';

/** The plot does not show it. */
const EXAMPLE_DATE = '2000-01-01';

function buildResult(ear: TestedEar, thresholds: Thresholds): EarResult {
  const test = { id: ear, updatedAt: 0, date: EXAMPLE_DATE, ear, thresholds };
  return { test: { ...test, wordRecognitionPct: null, notes: '' }, averageDb: null, change: null };
}

const EXAMPLE_VISIT: HearingVisit = {
  date: EXAMPLE_DATE,
  results: [
    buildResult('left', { 250: 55, 500: 50, 1000: 40, 2000: 25, 4000: 25, 8000: 30 }),
    buildResult('right', { 250: 10, 500: 10, 1000: 5, 2000: 10, 4000: 15, 8000: 15 }),
  ],
};

export function ExampleAudiogram({ title, caption }: { title: string; caption: string }) {
  const inspection = useInspection(EXAMPLE_VISIT);
  return (
    <Card>
      <Caption weight="semibold">{title}</Caption>
      <View aria-hidden style={styles.plot}>
        <AudiogramPlot
          visit={EXAMPLE_VISIT}
          earlierVisit={undefined}
          frequencies={[]}
          inspection={inspection}
          summary={caption}
          inspectedText={undefined}
        />
      </View>
      <Caption>{caption}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({ plot: { pointerEvents: 'none' } });
