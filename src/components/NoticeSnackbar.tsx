import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useRuntime } from '~/hooks/useRuntime';
import { dismissNotice } from '~/state/runtime';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SIZES, SPACING } from '~/theme/metrics';

import { Button } from './Button';
import { FittedText } from './FittedText';
import { Row } from './Row';

const VISIBLE_MS = 8000;

/** Clears the tab bar and a pinned Save button. */
const BOTTOM_OFFSET = 76;

export function NoticeSnackbar() {
  const styles = useStyles();
  const runtime = useRuntime();
  const notice = useStore(runtime.notices, (state) => state.notice);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    // Snackbar's own timeout would not restart when one notice replaces another.
    const timeoutId = setTimeout(() => dismissNotice(runtime), VISIBLE_MS);
    return () => clearTimeout(timeoutId);
  }, [notice, runtime]);

  if (!notice) return null;
  const { message, action } = notice;
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={() => dismissNotice(runtime)}
      wrapperStyle={[styles.wrapper, { paddingBottom: bottom + BOTTOM_OFFSET }]}
      style={styles.snackbar}
    >
      <Row canStack gap="sm">
        <FittedText variant="subhead" weight="medium" color="onPrimaryFill" style={styles.message}>
          {message}
        </FittedText>
        {action && (
          <Button
            tone="inverse"
            shape="pill"
            label={action.label}
            style={styles.action}
            onPress={() => {
              dismissNotice(runtime);
              action.onPress();
            }}
          />
        )}
      </Row>
    </Snackbar>
  );
}

const useStyles = createThemedStyles((palette) => ({
  wrapper: { alignSelf: 'center', maxWidth: SIZES.singleColumnMaxWidth },
  snackbar: {
    marginHorizontal: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: palette.primaryFillVariant,
  },
  message: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -SPACING.xs + 2, marginRight: -SPACING.xs },
}));
