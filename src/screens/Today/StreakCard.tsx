import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { Metric } from '~/components/Metric';
import { Row } from '~/components/Row';
import type { CalendarDate } from '~/domain/calendarDate';
import type { Streak } from '~/features/streak/buildStreak';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

import { StreakProgress } from './StreakProgress';

export function StreakCard({ streak, currentDate }: { streak: Streak; currentDate: CalendarDate }) {
  const navigation = useNavigation();
  const { formatRecentDate } = useFormatter();
  const openHistory = () => navigation.navigate('Home', { screen: 'History' });
  const header = (
    <CardHeader
      icon="leaf"
      title={getText('streak.title')}
      onPress={streak.status === 'empty' ? undefined : openHistory}
    />
  );

  if (streak.status === 'empty') {
    return (
      <Card>
        {header}
        <Row gap="md" canStack>
          <Metric variant="display" value={null} />
          <Caption style={styles.caption}>{getText('streak.empty')}</Caption>
        </Row>
      </Card>
    );
  }

  if (streak.status === 'paused') {
    return (
      <Card style={styles.card}>
        {header}
        <Row isSpread align="baseline">
          <Metric value={0} unit={getText('streak.unit', { count: 0 })} />
          <Caption style={styles.caption}>{getText('streak.paused')}</Caption>
        </Row>
      </Card>
    );
  }

  const { days, nextMilestoneDays } = streak;
  const sinceText = formatRecentDate(streak.sinceDate, currentDate);
  return (
    <Card style={styles.card}>
      {header}
      <Row isSpread align="baseline">
        <Metric variant="display" value={days} unit={getText('streak.unit', { count: days })} />
        <Caption style={styles.caption}>
          {nextMilestoneDays
            ? getText('streak.toNextMilestone', { count: nextMilestoneDays - days })
            : getText('streak.since', { date: sinceText })}
        </Caption>
      </Row>
      {nextMilestoneDays && (
        <StreakProgress {...streak} nextMilestoneDays={nextMilestoneDays} sinceText={sinceText} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xxs }, caption: { flexShrink: 1 } });
