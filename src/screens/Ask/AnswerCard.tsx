import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { Metric } from '~/components/Metric';
import { Row } from '~/components/Row';
import type { CalendarDate } from '~/domain/calendarDate';
import { getInstantDate } from '~/domain/instant';
import type { Question } from '~/domain/records/question';
import { useFormatter } from '~/hooks/useFormatter';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

interface Props {
  question: Question;
  currentDate: CalendarDate;
}

export function AnswerCard({ question: { text, askedAt, headline, answer }, currentDate }: Props) {
  const { formatRecentDate } = useFormatter();
  const { isStacked } = useScreenLayout();
  const askedDate = getInstantDate(askedAt);
  const isUnitOutdated = headline?.isUnitRelative && askedDate !== currentDate;
  const date = formatRecentDate(askedDate, currentDate);
  return (
    <Card style={styles.card}>
      <Row align="baseline" canStack>
        <AppText role="heading" variant="headline" style={styles.question}>
          {text}
        </AppText>
        <Caption style={styles.date}>{isStacked ? getText('ask.askedOn', { date }) : date}</Caption>
      </Row>
      {headline && (
        <Metric
          variant="title1"
          value={headline.value}
          unit={isUnitOutdated ? undefined : headline.unit}
        />
      )}
      <Caption>{answer}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxs },
  question: { flexGrow: 1, flexShrink: 1 },
  date: { flexShrink: 0 },
});
