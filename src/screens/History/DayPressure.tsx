import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { getTrailingRange, type CalendarDate } from '~/domain/calendarDate';
import { describeDayPressure } from '~/features/weather/describeDayPressure';
import { usePreferences, useRecords } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';

/** Renders nothing for a day without a reading, since one cannot be added afterwards. */
export function DayPressure({ date }: { date: CalendarDate }) {
  const formatter = useFormatter();
  const { units } = usePreferences();
  const samples = useRecords('weatherSamples', getTrailingRange(date, 2));
  const day = describeDayPressure(date, samples, { formatter, units });
  if (!day) return null;
  return (
    <ListGroup>
      <ListRow
        icon={day.isDropDay ? 'arrow-down-circle' : 'speedometer'}
        iconColor={day.isDropDay ? 'warning' : 'pressure'}
        title={day.title}
        subtitle={day.details}
      />
    </ListGroup>
  );
}
