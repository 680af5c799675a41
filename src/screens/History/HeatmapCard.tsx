import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { DateTimePickerDialog } from '~/components/forms/DateTimePickerDialog';
import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { Row } from '~/components/Row';
import { Touchable } from '~/components/Touchable';
import {
  addCalendarMonths,
  getCalendarMonth,
  getMonthRange,
  type CalendarDate,
} from '~/domain/calendarDate';
import { buildHistoryMonth } from '~/features/history/buildHistoryMonth';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useRecords } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

import { HeatmapDay } from './HeatmapDay';
import { HeatmapLegend } from './HeatmapLegend';

interface Props {
  selectedDate: CalendarDate;
  /** The latest date that can be selected. */
  lastDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

/** Shows the month of `selectedDate`. */
export function HeatmapCard({ selectedDate, lastDate, onSelectDate }: Props) {
  const { formatDate, formatWeekday, locale } = useFormatter();
  const { weekStartsOn } = locale;
  const currentDate = useCurrentDate();
  const episodes = useRecords('episodes');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const month = getCalendarMonth(selectedDate);
  const { summary, weekdays, weeks } = useMemo(
    () => buildHistoryMonth(episodes, month, { currentDate, weekStartsOn }),
    [currentDate, episodes, month, weekStartsOn],
  );
  const selectDate = (date: CalendarDate) => onSelectDate(date > lastDate ? lastDate : date);
  const changeMonth = (monthCount: number) =>
    selectDate(getMonthRange(addCalendarMonths(month, monthCount)).to);

  return (
    <Card style={styles.card}>
      <Row canStack style={styles.header}>
        <Touchable
          accessibilityHint={getText('history.goToDate')}
          onPress={() => setIsPickerOpen(true)}
          style={styles.titleButton}
        >
          <Row gap="xxs">
            <AppText variant="title3" weight="bold" style={styles.title}>
              {formatDate(month, 'month')}
            </AppText>
            <Icon name="chevron-down" color="primary" size={16} />
          </Row>
          <Caption>{summary}</Caption>
        </Touchable>
        <Row gap="xxs">
          <IconButton
            icon="chevron-back"
            accessibilityLabel={getText('history.previousMonth')}
            onPress={() => changeMonth(-1)}
          />
          <IconButton
            icon="chevron-forward"
            accessibilityLabel={getText('history.nextMonth')}
            isDisabled={month >= getCalendarMonth(lastDate)}
            onPress={() => changeMonth(1)}
          />
        </Row>
      </Row>
      <View>
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {weekdays.map((weekday) => (
            <Caption key={weekday} variant="gridLabel" align="center" style={styles.cell}>
              {formatWeekday(weekday, 'weekdayShort')}
            </Caption>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {day && (
                  <HeatmapDay
                    {...day}
                    isSelected={day.date === selectedDate}
                    isToday={day.date === currentDate}
                    isFuture={day.date > lastDate}
                    onPress={() => onSelectDate(day.date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <HeatmapLegend />
      {isPickerOpen && (
        <DateTimePickerDialog
          label={getText('history.goToDate')}
          mode="date"
          value={{ date: selectedDate, time: '12:00' }}
          maximumDate={lastDate}
          onChange={({ date }) => selectDate(date)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs },
  header: { paddingLeft: SPACING.sm, paddingRight: SPACING.xxs },
  titleButton: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 1 },
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: SPACING.xs },
  cell: { flex: 1 },
});
