import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import { Touchable } from '~/components/Touchable';
import { useEpisodeControls } from '~/features/episodes/useEpisodeControls';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText } from '~/i18n/getText';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SIZES, SPACING } from '~/theme/metrics';

const PLAY_ICON_FRAME_SIZE = 64;

export function StartEpisodeButton() {
  const styles = useStyles();
  const { startAndOpen } = useEpisodeControls();
  const { isNarrow } = useScreenLayout();
  return (
    <Touchable
      aria-label={getText('episodes.start')}
      accessibilityHint={getText('episodes.startHint')}
      onPress={startAndOpen}
      style={styles.button}
    >
      <Row style={styles.main}>
        <AppText
          variant={isNarrow ? 'title1' : 'largeTitle'}
          color="onPrimaryFill"
          style={styles.text}
        >
          {getText('episodes.start')}
        </AppText>
        <View style={styles.playIconFrame}>
          <Icon name="play" color="primaryFillVariant" size={28} />
        </View>
      </Row>
      <Row style={styles.hint}>
        <Icon name="moon" color="onPrimaryFill" size={16} />
        <AppText variant="subhead" weight="medium" color="onPrimaryFill" style={styles.text}>
          {getText('episodes.startHint')}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    minHeight: SIZES.startButton,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: palette.primaryFill,
  },
  main: { flexGrow: 1, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  text: { flex: 1 },
  playIconFrame: {
    width: PLAY_ICON_FRAME_SIZE,
    height: PLAY_ICON_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // A triangle looks centred when it sits right of its geometric centre.
    paddingLeft: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: palette.brand,
  },
  hint: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: palette.primaryFillVariant,
  },
}));
