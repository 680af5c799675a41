import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { Column } from '~/components/Column';
import type { IconName } from '~/components/Icon';
import type { TaskStatus } from '~/features/today/loadToday';
import { SPACING } from '~/theme/metrics';
import type { ColorRole } from '~/theme/palettes';

interface Props {
  icon: IconName;
  color: ColorRole;
  title: string;
  status: TaskStatus;
  onPress: () => void;
}

export function TaskCard({ icon, color, title, status, onPress }: Props) {
  return (
    <Card style={styles.card}>
      <Column gap="sm" isFlexible style={styles.text}>
        <CardHeader icon={icon} color={color} title={title} />
        <Column>
          <AppText variant="title2">{status.headline}</AppText>
          <Caption>{status.caption}</Caption>
        </Column>
      </Column>
      <Button tone="tonal" shape="compact" label={status.actionLabel} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  text: { paddingLeft: SPACING.xs - 2 },
});
