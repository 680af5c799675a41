import { clamp } from 'es-toolkit/math';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { MILESTONE_DAYS, type MilestoneDays } from '~/domain/records/milestone';
import { getText } from '~/i18n/getText';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

const VISIBLE_COUNT = 4;
const MARKER_SIZE = 28;
const LINE_WIDTH = 5;

/** Shows the reached milestone among its neighbours. */
export function MilestoneTrack({ milestoneDays }: { milestoneDays: MilestoneDays }) {
  const styles = useStyles();
  const firstIndex = clamp(
    MILESTONE_DAYS.indexOf(milestoneDays) - 1,
    0,
    MILESTONE_DAYS.length - VISIBLE_COUNT,
  );
  return (
    <View style={styles.track}>
      {MILESTONE_DAYS.slice(firstIndex, firstIndex + VISIBLE_COUNT).map((count, index) => {
        const isReached = count <= milestoneDays;
        return (
          <View
            key={count}
            accessible
            aria-label={getText(`streak.milestone.${isReached ? 'reached' : 'ahead'}`, { count })}
            style={[styles.item, { zIndex: -index }]}
          >
            {index > 0 && <View style={[styles.line, isReached && styles.reachedLine]} />}
            <View style={[styles.marker, isReached && styles.reachedMarker]}>
              {isReached && <Icon name="checkmark-sharp" color="primaryFillVariant" size={18} />}
            </View>
            <AppText
              variant="gridLabel"
              weight={count === milestoneDays ? 'bold' : 'regular'}
              color="onPrimaryFill"
            >
              {getText('common.dayCount', { count })}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    zIndex: 0,
  },
  item: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  line: {
    position: 'absolute',
    top: (MARKER_SIZE - LINE_WIDTH) / 2,
    right: '50%',
    width: '100%',
    height: LINE_WIDTH,
    backgroundColor: palette.primaryFillVariant,
  },
  reachedLine: { backgroundColor: palette.brand },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: palette.onPrimaryFill,
    backgroundColor: palette.primaryFill,
  },
  reachedMarker: { borderColor: palette.brand, backgroundColor: palette.brand },
}));
