import { useMemo } from 'react';

import { Caption } from '~/components/Caption';
import { addCalendarMonths, getCalendarMonth, getMonthRange } from '~/domain/calendarDate';
import { buildTimelineChart } from '~/features/insights/buildTimelineChart';
import { TimelineCard } from '~/features/insights/TimelineCard';
import { useChartContext } from '~/features/insights/useChartContext';
import { useTimelineRecords } from '~/features/insights/useTimelineRecords';
import { useCurrentDate } from '~/hooks/useClockValue';
import { getText } from '~/i18n/getText';

const MONTH_COUNT = 12;

/** The last twelve months of episodes and treatments. Renders nothing when they hold no entry. */
export function TreatmentTimeline() {
  const currentDate = useCurrentDate();
  const firstMonth = addCalendarMonths(getCalendarMonth(currentDate), 1 - MONTH_COUNT);
  const context = useChartContext({ from: getMonthRange(firstMonth).from, to: currentDate });
  const records = useTimelineRecords();
  const chart = useMemo(() => buildTimelineChart(records, context), [records, context]);
  if (chart.isEmpty) return null;
  return (
    <TimelineCard chart={chart} context={context}>
      <Caption variant="footnote">{getText('treatments.caution')}</Caption>
    </TimelineCard>
  );
}
