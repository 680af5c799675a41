import { useNavigation } from '@react-navigation/native';

import { ListRow } from '~/components/ListRow';
import type { HearingVisit } from '~/domain/hearing';

import { describeAverages, describeChanges } from './describeHearing';
import { useHearingContext } from './useHearingContext';

/** Shows the averages and any significant change of `visit`, and opens its form. */
export function HearingVisitRow({ visit, title }: { visit: HearingVisit; title: string }) {
  const navigation = useNavigation();
  const context = useHearingContext();
  const lines = [describeAverages(visit, context.formatter), ...describeChanges(visit, context)];
  return (
    <ListRow
      icon="headset"
      title={title}
      subtitle={lines.join('\n')}
      onPress={() => navigation.navigate('HearingTestForm', { date: visit.date })}
    />
  );
}
