import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { Column } from '~/components/Column';
import { IconTile } from '~/components/IconTile';
import { ProgressBar } from '~/components/ProgressBar';
import { Row } from '~/components/Row';
import { requestSync } from '~/features/sync/syncStatus';
import type { SyncState } from '~/features/sync/useSyncState';
import { useSyncSummary } from '~/features/sync/useSyncSummary';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

export function StatusCard({ state }: { state: SyncState }) {
  const runtime = useRuntime();
  const { icon, color, title, detail, message, fraction } = useSyncSummary(state);
  return (
    <Card>
      <Row gap="sm" canStack>
        <IconTile name={icon} color={color} />
        <Column isFlexible>
          <AppText role="heading" variant="title2" aria-live="polite">
            {title}
          </AppText>
          <Caption>{detail}</Caption>
        </Column>
      </Row>
      {fraction !== null && <ProgressBar fraction={fraction} />}
      {message !== null && <Caption>{message}</Caption>}
      <Button
        tone="tonal"
        icon="sync"
        label={getText('sync.status.syncNow')}
        isDisabled={state.activity !== null || !state.isOnline}
        onPress={() => requestSync(runtime)}
      />
    </Card>
  );
}
