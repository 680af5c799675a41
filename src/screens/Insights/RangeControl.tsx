import { useNavigation } from '@react-navigation/native';

import { SegmentedControl } from '~/components/SegmentedControl';
import { buildRangeSegments } from '~/features/insights/insightsRanges';
import type { RangeSelection } from '~/features/insights/useRangeSelection';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText } from '~/i18n/getText';

/** A range beyond the tier's limit opens the paywall. */
export function RangeControl({ dayCount, maxDayCount, setDayCount }: RangeSelection) {
  const navigation = useNavigation();
  const { isNarrow } = useScreenLayout();
  return (
    <SegmentedControl
      purpose="filter"
      accessibilityLabel={getText('insights.ranges.label')}
      segments={buildRangeSegments(maxDayCount, isNarrow)}
      value={dayCount}
      onChange={(value) =>
        value > maxDayCount ? navigation.navigate('Paywall') : setDayCount(value)
      }
    />
  );
}
