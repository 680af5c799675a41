import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '~/theme/appTheme';
import { SIZES, SPACING } from '~/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Replaces the whole app when it cannot run. It needs no navigator. */
export function MessageScreen({ icon, title, message, children }: Props) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <Icon name={icon} color="primary" size={48} />
      <AppText role="heading" variant="title1">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { backgroundColor: palette.background },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: SIZES.singleColumnMaxWidth,
    padding: SPACING.xxl,
  },
}));
