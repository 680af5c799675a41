import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { createThemedStyles, usePalette } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

const DEVICE_FRAMES = [
  { x: 22, y: 22, width: 52, height: 92 },
  { x: 184, y: 14, width: 82, height: 108 },
];
const BAR_HEIGHTS = [14, 26, 10, 20];

/** A phone and a tablet that show the same chart, joined by a padlock. */
export function DevicesIllustration() {
  const { primary, primaryFill, onPrimaryFill, surface, divider } = usePalette();
  return (
    <View aria-hidden style={useStyles().frame}>
      <Svg width="100%" height={136} viewBox="0 0 288 136">
        <Path
          d="M82 68H178"
          stroke={primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 8"
        />
        {DEVICE_FRAMES.map(({ x, y, width, height }) => {
          const contentWidth = width - 20;
          const barStep = (contentWidth + 3) / BAR_HEIGHTS.length;
          return (
            <G key={x} transform={`translate(${x} ${y})`}>
              <Rect
                {...{ width, height }}
                rx={11}
                fill={surface}
                stroke={primary}
                strokeWidth={3}
              />
              <Rect x={10} y={16} width={contentWidth} height={6} rx={3} fill={divider} />
              <Rect x={10} y={28} width={contentWidth * 0.6} height={6} rx={3} fill={divider} />
              {BAR_HEIGHTS.map((barHeight, index) => (
                <Rect
                  key={barHeight}
                  x={10 + index * barStep}
                  y={height - 14 - barHeight}
                  width={barStep - 3}
                  height={barHeight}
                  rx={2.5}
                  fill={primary}
                />
              ))}
            </G>
          );
        })}
        <Circle cx={129} cy={68} r={23} fill={primaryFill} />
        <Path d="M123 66v-4a6 6 0 0 1 12 0v4" fill="none" stroke={onPrimaryFill} strokeWidth={3} />
        <Rect x={119} y={65} width={20} height={15} rx={4} fill={onPrimaryFill} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    marginTop: SPACING.xxs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.button,
    backgroundColor: palette.primaryContainer,
  },
}));
