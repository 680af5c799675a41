import { useState } from 'react';

import { Button } from '~/components/Button';
import { Screen } from '~/components/Screen';
import { TwoColumns } from '~/components/TwoColumns';
import { addCalendarDays, type CalendarDate } from '~/domain/calendarDate';
import { useHistoryDay } from '~/features/history/useHistoryDay';
import { useCurrentDate } from '~/hooks/useClockValue';
import { getText } from '~/i18n/getText';

import { AddMenu } from './AddMenu';
import { DayDoses } from './DayDoses';
import { DayEntries } from './DayEntries';
import { DayHearing } from './DayHearing';
import { DayPressure } from './DayPressure';
import { HeatmapCard } from './HeatmapCard';

export function HistoryScreen() {
  const currentDate = useCurrentDate();
  /** Null follows the current date past midnight. */
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const date = chosenDate ?? currentDate;
  // After westward travel, entries can be dated one day later than the device's date.
  const nextDate = addCalendarDays(currentDate, 1);
  const lastDate = useHistoryDay(nextDate).hasEntries ? nextDate : currentDate;
  return (
    <Screen
      isWide
      title={getText('common.tabs.history')}
      headerAccessory={
        <Button
          tone="tonal"
          shape="pill"
          icon="add"
          label={getText('common.add')}
          accessibilityLabel={getText('history.addEntry')}
          onPress={() => setIsAddMenuOpen(true)}
        />
      }
    >
      <TwoColumns
        first={
          <HeatmapCard
            selectedDate={date}
            lastDate={lastDate}
            onSelectDate={(selectedDate) =>
              setChosenDate(selectedDate === currentDate ? null : selectedDate)
            }
          />
        }
        second={
          <>
            <DayEntries date={date} />
            <DayHearing date={date} />
            <DayDoses date={date} />
            <DayPressure date={date} />
          </>
        }
      />
      {isAddMenuOpen && <AddMenu date={date} onClose={() => setIsAddMenuOpen(false)} />}
    </Screen>
  );
}
