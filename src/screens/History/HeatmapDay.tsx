import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Touchable } from '~/components/Touchable';
import type { HistoryDay } from '~/features/history/buildHistoryMonth';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';
import { createThemedStyles, usePalette } from '~/theme/appTheme';
import { RADII } from '~/theme/metrics';
import type { ColorRole } from '~/theme/palettes';

import { getHeatmapLevel, HeatmapDots } from './HeatmapDots';

const RING_WIDTH = 2;

interface Props extends HistoryDay {
  isSelected: boolean;
  isToday: boolean;
  isFuture: boolean;
  onPress: () => void;
}

function getDayColors({ episodeCount, isToday, isFuture }: Props): [ColorRole, ColorRole] {
  if (isFuture) return ['surface', 'onSurfaceVariant'];
  const level = getHeatmapLevel(episodeCount);
  if (isToday && level === 0) return ['primaryContainer', 'primary'];
  return [`heatmap${level}`, `onHeatmap${level}`];
}

export function HeatmapDay(props: Props) {
  const { date, episodeCount, isSelected, isToday, isFuture, onPress } = props;
  const styles = useStyles();
  const palette = usePalette();
  const [fillColor, textColor] = getDayColors(props);
  const label = getText('common.labelledValue', {
    label: useFormatter().formatDate(date, 'full'),
    value: getText('common.episodeCount', { count: episodeCount }),
  });
  const content = (
    <View style={[styles.fill, { backgroundColor: palette[fillColor] }]}>
      <AppText
        variant="gridValue"
        weight={episodeCount > 0 || isToday ? 'bold' : 'medium'}
        color={textColor}
        style={isToday && styles.today}
      >
        {Number(date.slice(8))}
      </AppText>
      {episodeCount > 0 && <HeatmapDots level={getHeatmapLevel(episodeCount)} />}
    </View>
  );
  if (isFuture) {
    return (
      <View aria-hidden style={styles.ring}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.ring, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  ring: {
    height: 50,
    padding: 1,
    borderWidth: RING_WIDTH,
    borderRadius: RADII.control + RING_WIDTH + 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: palette.onSurface },
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.control,
  },
  today: { textDecorationLine: 'underline' },
}));
