import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AttackButton } from '~/components/AttackButton';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { Row } from '~/components/Row';
import type { CalendarDate } from '~/domain/calendarDate';
import type { Episode } from '~/domain/records/episode';
import { describeEpisodeTimes } from '~/features/episodes/describeEpisodeTimes';
import { ElapsedTime } from '~/features/episodes/ElapsedTime';
import { useEpisodeControls } from '~/features/episodes/useEpisodeControls';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';
import { RADII, SPACING } from '~/theme/metrics';

const TIMER_FONT_SIZE = 72;

interface Props {
  episode: Episode;
  currentDate: CalendarDate;
}

export function RunningEpisodeCard({ episode, currentDate }: Props) {
  const navigation = useNavigation();
  const { endAndRate } = useEpisodeControls();
  return (
    <Card style={styles.card}>
      <CardHeader
        icon="stopwatch"
        title={getText('episodes.running')}
        detail={describeEpisodeTimes(episode, currentDate, useFormatter())}
      />
      <ElapsedTime startAt={episode.startAt} maxFontSize={TIMER_FONT_SIZE} />
      <Row gap="sm" align="stretch">
        <AttackButton
          isCentered
          label={getText('episodes.open')}
          onPress={() => navigation.navigate('ActiveEpisode', {})}
          style={styles.button}
        />
        <AttackButton
          isPrimary
          icon="stop"
          label={getText('episodes.end')}
          onPress={() => endAndRate(episode.id)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
  button: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs, borderRadius: RADII.button },
});
