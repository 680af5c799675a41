import { Text, type TextProps } from 'react-native';

import { usePalette } from '~/theme/appTheme';
import type { ColorRole } from '~/theme/palettes';
import { getFontStyle, TEXT_VARIANTS, type FontWeight, type TextVariant } from '~/theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxFontScale}
      style={[getFontStyle(variant, weight), { color: palette[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
