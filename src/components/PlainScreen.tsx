import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '~/theme/appTheme';
import { SPACING } from '~/theme/metrics';
import type { ColorRole } from '~/theme/palettes';

import { Column } from './Column';
import { useContentWidthStyle } from './ScreenFrame';

interface Props {
  background?: ColorRole;
  /** Spans the window, under the status bar. */
  illustration?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

/** A screen without a title bar. Its content fills the height above the pinned footer. */
export function PlainScreen({ background = 'background', illustration, footer, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const contentWidthStyle = useContentWidthStyle();
  const screenStyle = {
    backgroundColor: usePalette()[background],
    paddingTop: illustration ? 0 : top,
    paddingBottom: bottom + SPACING.sm,
  };
  return (
    <View style={[styles.screen, screenStyle]}>
      <ScrollView bounces={false} contentContainerStyle={styles.growing}>
        {illustration}
        <Column gap="sm" style={[contentWidthStyle, styles.growing]}>
          {children}
        </Column>
      </ScrollView>
      <Column gap="xs" style={[contentWidthStyle, styles.footer]}>
        {footer}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  growing: { flexGrow: 1 },
  footer: { paddingTop: SPACING.sm },
});
