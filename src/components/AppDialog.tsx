import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useRuntime } from '~/hooks/useRuntime';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Column } from './Column';

interface Props {
  title: string;
  message?: string;
  actions: ButtonProps[];
  onDismiss: () => void;
  children?: ReactNode;
}

/** Open while it is mounted. It replaces the system alert, which is bright during an episode. */
export function AppDialog({ title, message, actions, onDismiss, children }: Props) {
  const styles = useStyles();
  const { openDialogCount } = useRuntime();

  useEffect(() => {
    openDialogCount.setState((count) => count + 1);
    return () => openDialogCount.setState((count) => count - 1);
  }, [openDialogCount]);

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title2">
            {title}
          </AppText>
          {!!message && <AppText color="onSurfaceVariant">{message}</AppText>}
          {children}
          <Column gap="xxs" style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </Column>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 420,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  scrollView: { marginTop: SPACING.xl },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  actions: { marginTop: SPACING.xs },
}));
