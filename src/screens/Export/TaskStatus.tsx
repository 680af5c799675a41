import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Banner } from '~/components/Banner';
import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import { ProgressBar } from '~/components/ProgressBar';
import { Row } from '~/components/Row';
import type { TaskState } from '~/features/export/tasks/useTask';
import { getText } from '~/i18n/getText';

interface Props {
  /** Undefined when the screen's current task is another one. */
  state: TaskState<string> | undefined;
  progressLabel: string;
  failureTitle: string;
  onCancel: () => void;
  /** The button that starts the task. */
  children: ReactNode;
}

/** Replaces a task's button with its progress, and keeps a failure above the button. */
export function TaskStatus({ state, progressLabel, failureTitle, onCancel, children }: Props) {
  if (state?.status !== 'running') {
    return (
      <>
        {state?.status === 'failed' && <Banner title={failureTitle} message={state.message} />}
        {children}
      </>
    );
  }
  const percent = Math.round(state.fraction * 100);
  return (
    <Column gap="xs">
      <Row
        accessible
        role="progressbar"
        aria-label={progressLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        isSpread
      >
        <AppText variant="subhead" weight="semibold" style={styles.label}>
          {progressLabel}
        </AppText>
        <Caption>{getText('exporting.percent', { percent })}</Caption>
      </Row>
      <ProgressBar fraction={state.fraction} />
      <Button tone="text" label={getText('common.cancel')} onPress={onCancel} />
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
