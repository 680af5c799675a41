import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppDialog } from '~/components/AppDialog';
import { Button } from '~/components/Button';
import type { Episode } from '~/domain/records/episode';
import { formatTimeOn } from '~/features/episodes/describeEpisodeTimes';
import { moveStartEarlier, START_ADJUSTMENTS_MINUTES } from '~/features/episodes/episodeActions';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useFormatter } from '~/hooks/useFormatter';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText } from '~/i18n/getText';

/** Shows when the episode started, and offers to move that earlier. */
export function StartTimeButton({ episode }: { episode: Episode }) {
  const runSave = useSaveAction();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const time = formatTimeOn(episode.startAt, useCurrentDate(), useFormatter());
  return (
    <>
      <Button
        tone="neutral"
        shape="pill"
        icon="play-back"
        label={getText('episodes.started', { time })}
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      />
      {isDialogOpen && (
        <AppDialog
          title={getText('episodes.startedEarlier.title')}
          message={getText('episodes.startedEarlier.message')}
          onDismiss={closeDialog}
          actions={[
            ...START_ADJUSTMENTS_MINUTES.map((count) => ({
              label: getText('episodes.startedEarlier.option', { count }),
              accessibilityLabel: getText('episodes.startedEarlier.optionLabel', { count }),
              onPress: () => {
                closeDialog();
                runSave((runtime) => moveStartEarlier(runtime, episode.id, count));
              },
            })),
            { label: getText('common.cancel'), tone: 'text', onPress: closeDialog },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
