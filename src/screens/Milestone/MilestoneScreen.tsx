import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { Column } from '~/components/Column';
import { LandscapeIllustration } from '~/components/LandscapeIllustration';
import { PlainScreen } from '~/components/PlainScreen';
import type { CalendarDate } from '~/domain/calendarDate';
import type { MilestoneDays } from '~/domain/records/milestone';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

import { MilestoneTrack } from './MilestoneTrack';

const SKY_HEIGHT_RATIO = 0.42;
const SUN_SIZE_RATIO = 0.22;

export type MilestoneParams = {
  milestoneDays: MilestoneDays;
  streakDays: number;
  sinceDate: CalendarDate;
};

export function MilestoneScreen({ route }: StaticScreenProps<MilestoneParams>) {
  const { milestoneDays, streakDays, sinceDate } = route.params;
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const sunSize = height * SUN_SIZE_RATIO;
  return (
    <PlainScreen
      background="primaryFill"
      illustration={
        <LandscapeIllustration skyHeight={height * SKY_HEIGHT_RATIO} sunSize={sunSize}>
          <AppText
            variant="timer"
            weight="bold"
            color="onIllustrationSun"
            style={{ fontSize: sunSize * 0.44 }}
          >
            {milestoneDays}
          </AppText>
        </LandscapeIllustration>
      }
      footer={
        <Button tone="inverse" label={getText('common.continue')} onPress={navigation.goBack} />
      }
    >
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" variant="largeTitle" color="onPrimaryFill" align="center">
          {getText(`streak.milestone.titles.${milestoneDays}`)}
        </AppText>
        <AppText variant="title3" weight="regular" color="onPrimaryFill" align="center">
          {getText('streak.milestone.message', {
            count: streakDays,
            date: useFormatter().formatDate(sinceDate, 'long'),
          })}
        </AppText>
      </Column>
      <MilestoneTrack milestoneDays={milestoneDays} />
    </PlainScreen>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACING.md } });
