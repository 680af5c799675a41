import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { usePalette } from '~/theme/appTheme';
import { RADII } from '~/theme/metrics';

/** The hills are drawn for this width, with the horizon at y = 0. */
const ARTWORK_WIDTH = 390;
const HILL_HEIGHT = 90;
const REFLECTION_HEIGHT = 50;
const FAR_HILLS =
  'M0 0V-58L30-84Q38-91 46-84L84-47Q89-43 95-45L104-49Q110-51 115-46L164 0ZM390 0V-50L366-66Q358-71 351-65L316-35Q312-32 306-33L292-36Q286-37 281-33L236 0Z';
const NEAR_HILLS = 'M0 0V-30L14-35Q21-37 28-34L112 0ZM390 0V-26L372-29Q366-30 360-27L296 0Z';

interface Props {
  skyHeight: number;
  sunSize: number;
  /** Centred on the sun. */
  children?: ReactNode;
}

/** A sun over a lake, across the window. Its lower edge joins a `primaryFill` background. */
export function LandscapeIllustration({ skyHeight, sunSize, children }: Props) {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const horizontalScale = width / ARTWORK_WIDTH;
  const verticalScale = Math.min(horizontalScale, (0.55 * skyHeight) / HILL_HEIGHT);
  const sunStyle = {
    top: skyHeight - sunSize * 1.13,
    width: sunSize,
    height: sunSize,
    backgroundColor: palette.illustrationSun,
  };
  return (
    <View aria-hidden>
      <Svg width={width} height={skyHeight + REFLECTION_HEIGHT}>
        <Rect width={width} height={skyHeight} fill={palette.illustrationSky} />
        <Rect y={skyHeight} width={width} height={REFLECTION_HEIGHT} fill={palette.primaryFill} />
        <G transform={`translate(0 ${skyHeight}) scale(${horizontalScale} ${verticalScale})`}>
          <Path d={FAR_HILLS} fill={palette.illustrationFarHills} />
          <Path d={NEAR_HILLS} fill={palette.illustrationNearHills} />
        </G>
        <G transform={`translate(0 ${skyHeight}) scale(${horizontalScale} -0.55)`}>
          <Path d={FAR_HILLS} fill={palette.primaryFillVariant} opacity={0.55} />
        </G>
      </Svg>
      <View style={[styles.sun, sunStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sun: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
