import { StyleSheet, View } from 'react-native';

import { Caption } from '~/components/Caption';
import { Row } from '~/components/Row';
import { getText } from '~/i18n/getText';
import { usePalette } from '~/theme/appTheme';
import { SPACING } from '~/theme/metrics';

import { getHeatmapLevel, HeatmapDots } from './HeatmapDots';

/** Indexed by episode count. */
const LABEL_KEYS = ['none', 'one', 'two', 'threeOrMore'] as const;

export function HeatmapLegend() {
  const palette = usePalette();
  return (
    <Row aria-hidden isSpread style={styles.legend}>
      {LABEL_KEYS.map((labelKey, episodeCount) => {
        const level = getHeatmapLevel(episodeCount);
        return (
          <Row key={labelKey} gap="xxs">
            <View style={[styles.swatch, { backgroundColor: palette[`heatmap${level}`] }]}>
              <HeatmapDots level={level} />
            </View>
            <Caption variant="footnote">{getText(`history.legend.${labelKey}`)}</Caption>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: SPACING.xs },
  swatch: {
    width: 28,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
});
