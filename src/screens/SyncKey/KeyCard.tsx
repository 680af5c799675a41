import { chunk } from 'es-toolkit/array';
import { Share, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { Card } from '~/components/Card';
import { Row } from '~/components/Row';
import { splitSyncKey, type SyncKey } from '~/features/sync/syncKey';
import { useRuntime } from '~/hooks/useRuntime';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText } from '~/i18n/getText';
import { showNotice } from '~/state/runtime';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

export function KeyCard({ syncKey }: { syncKey: SyncKey }) {
  const styles = useStyles();
  const runtime = useRuntime();
  const groups = splitSyncKey(syncKey);
  const columnCount = useScreenLayout().isNarrow ? 2 : 4;
  // The message holds nothing but the key, so that it can be pasted into the Join screen.
  const shareKey = () =>
    Share.share({ message: groups.join('-') }).catch(() =>
      showNotice(runtime, { message: getText('sync.key.shareFailed') }),
    );
  return (
    <Card>
      <View style={styles.grid}>
        {chunk(groups, columnCount).map((rowGroups, rowIndex) => (
          <Row key={rowIndex} gap="xxs">
            {rowGroups.map((group, columnIndex) => (
              <AppText
                key={columnIndex}
                aria-label={[...group].join(' ')}
                variant="headline"
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.group}
              >
                {group}
              </AppText>
            ))}
          </Row>
        ))}
      </View>
      <Button icon="share-outline" label={getText('sync.key.share')} onPress={shareKey} />
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: {
    gap: SPACING.sm,
    marginTop: SPACING.xxs,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.button,
    backgroundColor: palette.surfaceVariant,
  },
  group: { flex: 1, letterSpacing: 0.5 },
}));
