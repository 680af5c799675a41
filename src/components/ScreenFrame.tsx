import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenLayout } from '~/hooks/useScreenLayout';
import { createThemedStyles } from '~/theme/appTheme';
import { SIZES, SPACING } from '~/theme/metrics';

import { BackButton } from './BackButton';

export interface ScreenFrameProps {
  /** Omitted on a tab. */
  back?: { label: string; hasChevron?: boolean };
  /** Widens the content on a tablet, for `TwoColumns`. */
  isWide?: boolean;
}

/** Returns the style that centres a screen's content between its margins. */
export function useContentWidthStyle(isWide = false) {
  const { hasTwoColumns } = useScreenLayout();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: isWide && hasTwoColumns ? SIZES.twoColumnMaxWidth : SIZES.singleColumnMaxWidth,
    paddingHorizontal: hasTwoColumns ? SPACING.xl : SPACING.md,
  } as const;
}

/** The background, the safe area and the pinned back button of a screen. */
export function ScreenFrame({
  back,
  isWide,
  children,
}: ScreenFrameProps & { children: ReactNode }) {
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const contentWidthStyle = useContentWidthStyle(isWide);
  return (
    <View style={[useStyles().frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {back && (
        <View style={contentWidthStyle}>
          <BackButton {...back} onPress={navigation.goBack} />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { flex: 1, backgroundColor: palette.background },
}));
