import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import { Icon } from '~/components/Icon';
import { ProgressBar } from '~/components/ProgressBar';
import { Row } from '~/components/Row';
import { getText } from '~/i18n/getText';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII } from '~/theme/metrics';

const FLAG_SIZE = 28;

interface Props {
  days: number;
  sinceText: string;
  previousMilestoneDays: number | undefined;
  nextMilestoneDays: number;
}

/** A bar from the last episode to the next milestone, with a notch at the previous one. */
export function StreakProgress({
  days,
  sinceText,
  previousMilestoneDays,
  nextMilestoneDays,
}: Props) {
  const styles = useStyles();
  return (
    <Column gap="xxs">
      <Row gap="xxs">
        <View style={styles.bar}>
          <ProgressBar fraction={days / nextMilestoneDays} />
          {previousMilestoneDays && (
            <View
              style={[
                styles.notch,
                { left: `${(100 * previousMilestoneDays) / nextMilestoneDays}%` },
              ]}
            />
          )}
        </View>
        <View style={styles.flag}>
          <Icon name="flag" color="primaryFillVariant" size={15} />
        </View>
      </Row>
      <Row isSpread>
        <Caption>{getText('streak.since', { date: sinceText })}</Caption>
        <AppText variant="subhead" weight="semibold">
          {getText('common.dayCount', { count: nextMilestoneDays })}
        </AppText>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { flex: 1 },
  notch: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: palette.surface },
  flag: {
    width: FLAG_SIZE,
    height: FLAG_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: palette.brand,
  },
}));
