import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '~/theme/appTheme';
import { SPACING } from '~/theme/metrics';

import { Column } from './Column';
import { ScreenFrame, useContentWidthStyle, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface Props extends ScreenFrameProps, ScreenHeaderProps {
  /** Stays pinned above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen with a large title. Its children are separated by the card gap. */
export function Screen({ back, isWide, footer, children, ...headerProps }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const contentWidthStyle = useContentWidthStyle(isWide);
  const [footerHeight, setFooterHeight] = useState(0);
  // A tab bar or a footer already covers the bottom inset.
  const paddingBottom = SPACING.lg + (back && !footer ? bottom : 0);
  return (
    <ScreenFrame back={back} isWide={isWide}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.scrollView}
      >
        <Column gap="sm" style={[contentWidthStyle, !back && styles.tabContent, { paddingBottom }]}>
          <ScreenHeader {...headerProps} />
          {children}
        </Column>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottom + SPACING.sm }]}
        >
          <Column gap="xs" style={contentWidthStyle}>
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrollView: { flex: 1 },
  tabContent: { paddingTop: SPACING.sm },
  footer: {
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.surface,
  },
}));
