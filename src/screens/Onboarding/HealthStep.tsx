import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { Metric } from '~/components/Metric';
import { Row } from '~/components/Row';
import { getUnitLabel } from '~/features/dailyLog/formatAmount';
import { PrefillBadge } from '~/features/health/PrefillBadge';
import { useHealthActions } from '~/features/health/useHealthActions';
import { getText } from '~/i18n/getText';

import { PermissionStep } from './PermissionStep';
import type { StepProps } from './StepProps';

const EXAMPLE_SLEEP_HOURS = 7;

export function HealthStep(stepProps: StepProps) {
  const { storeName, enableHealth } = useHealthActions();
  return (
    <PermissionStep
      {...stepProps}
      example={
        <Card>
          <CardHeader
            icon="moon"
            title={getText('dailyLog.sleepTitle')}
            detail={getText('onboarding.example')}
          />
          <Row isSpread>
            <Metric variant="display" value={EXAMPLE_SLEEP_HOURS} unit={getUnitLabel('hours')} />
            <PrefillBadge />
          </Row>
        </Card>
      }
      title={getText('health.connect.title')}
      message={getText('health.onboarding.message', { store: storeName })}
      assurances={[
        getText('health.onboarding.readOnly'),
        getText('health.onboarding.ownEntries'),
        getText('health.connect.privacy'),
      ]}
      allowIcon="heart"
      allowLabel={getText('health.connect.action', { store: storeName })}
      requestPermission={enableHealth}
    />
  );
}
