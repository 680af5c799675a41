import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppDialog } from '~/components/AppDialog';
import { AttackButton } from '~/components/AttackButton';
import { BackButton } from '~/components/BackButton';
import { PlainScreen } from '~/components/PlainScreen';
import { Row } from '~/components/Row';
import { ElapsedTime } from '~/features/episodes/ElapsedTime';
import { StillOngoingBanner } from '~/features/episodes/StillOngoingBanner';
import { useEpisodeControls } from '~/features/episodes/useEpisodeControls';
import { useOpenEpisode } from '~/features/episodes/useOpenEpisode';
import { getText } from '~/i18n/getText';
import { SIZES, SPACING } from '~/theme/metrics';
import { TEXT_VARIANTS } from '~/theme/typography';

import { QuickSymptoms } from './QuickSymptoms';
import { RescueDoseButton } from './RescueDoseButton';
import { StartTimeButton } from './StartTimeButton';

/** On a short screen, End gives up height to the controls above it. */
const END_BUTTON_MAX_HEIGHT_RATIO = 0.155;

/** `isEndRequested` is set when the user tried to start a second episode. */
export function ActiveEpisodeScreen({ route }: StaticScreenProps<{ isEndRequested?: boolean }>) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const { endAndRate } = useEpisodeControls();
  const episode = useOpenEpisode();

  useEffect(() => {
    if (!episode && isFocused && navigation.isFocused()) navigation.goBack();
  }, [episode, isFocused, navigation]);

  if (!episode) return null;
  const endEpisode = () => endAndRate(episode.id);
  const dismissEndRequest = () => navigation.navigate('ActiveEpisode', {});
  return (
    <PlainScreen
      footer={
        <AttackButton
          isPrimary
          icon="stop"
          variant="display"
          label={getText('episodes.end')}
          onPress={endEpisode}
          style={{ minHeight: Math.min(SIZES.endButton, height * END_BUTTON_MAX_HEIGHT_RATIO) }}
        />
      }
    >
      <Row isSpread gap="xxs" style={styles.header}>
        <BackButton label={getText('common.back')} onPress={navigation.goBack} />
        <StartTimeButton episode={episode} />
      </Row>
      <View style={styles.timer}>
        <ElapsedTime startAt={episode.startAt} maxFontSize={TEXT_VARIANTS.timer.fontSize} />
      </View>
      <StillOngoingBanner episode={episode} />
      <QuickSymptoms episode={episode} />
      <RescueDoseButton />
      <AttackButton
        icon="hand-left"
        label={getText('episodes.showHelpCard')}
        onPress={() => navigation.navigate('HelpCard')}
      />
      {route.params.isEndRequested && (
        <AppDialog
          title={getText('episodes.alreadyOpen.title')}
          message={getText('episodes.alreadyOpen.message')}
          onDismiss={dismissEndRequest}
          actions={[
            {
              label: getText('episodes.alreadyOpen.end'),
              onPress: () => {
                dismissEndRequest();
                endEpisode();
              },
            },
            {
              label: getText('episodes.alreadyOpen.keep'),
              tone: 'text',
              onPress: dismissEndRequest,
            },
          ]}
        />
      )}
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs },
  timer: { flexGrow: 1, justifyContent: 'center' },
});
