import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { Column } from '~/components/Column';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useRuntime';
import { formatStopwatch } from '~/i18n/formatDuration';
import { getText } from '~/i18n/getText';

import { PermissionStep } from './PermissionStep';
import type { StepProps } from './StepProps';

const EXAMPLE_START_TIME = '08:17';
const EXAMPLE_ELAPSED_MS = 5_048_000;

export function NotificationsStep(stepProps: StepProps) {
  const { notifier } = useServices();
  const time = useFormatter().formatTime(EXAMPLE_START_TIME);
  return (
    <PermissionStep
      {...stepProps}
      example={
        <Card>
          <CardHeader
            icon="stopwatch"
            title={getText('episodes.timerTitle')}
            detail={getText('onboarding.example')}
          />
          <Column>
            <AppText variant="display">{formatStopwatch(EXAMPLE_ELAPSED_MS)}</AppText>
            <Caption>{getText('episodes.started', { time })}</Caption>
          </Column>
        </Card>
      }
      title={getText('onboarding.notifications.title')}
      message={getText('onboarding.notifications.message')}
      assurances={[
        getText('onboarding.notifications.private'),
        getText('onboarding.notifications.onlyYours'),
        getText('onboarding.notifications.changeable'),
      ]}
      allowIcon="notifications"
      allowLabel={getText('onboarding.notifications.allow')}
      requestPermission={() => notifier.requestPermission()}
    />
  );
}
