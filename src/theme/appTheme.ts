import { memoize } from 'es-toolkit/function';
import { StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import { applyOpacity, PALETTES, type Palette, type PaletteName } from './palettes';
import { FONT_FAMILIES } from './typography';

export interface AppTheme extends MD3Theme {
  paletteName: PaletteName;
  palette: Palette;
}

export function createAppTheme(paletteName: PaletteName, isMotionEnabled: boolean): AppTheme {
  const palette = PALETTES[paletteName];
  const baseTheme = paletteName === 'light' ? MD3LightTheme : MD3DarkTheme;
  return {
    ...baseTheme,
    paletteName,
    palette,
    animation: { scale: isMotionEnabled ? 1 : 0 },
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      ...palette,
      backdrop: applyOpacity(PALETTES.attack.background, 0.6),
    },
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function usePalette(): Palette {
  return useAppTheme().palette;
}

/** False during an episode and when the system asks for reduced motion. */
export function useIsMotionEnabled(): boolean {
  return useAppTheme().animation.scale > 0;
}

/** Returns a hook that gives the style sheet for the current palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette, paletteName: PaletteName) => Styles,
): () => Styles {
  const getStyles = memoize((paletteName: PaletteName) =>
    StyleSheet.create(defineStyles(PALETTES[paletteName], paletteName)),
  );
  return function useStyles() {
    return getStyles(useAppTheme().paletteName);
  };
}
