import { useRef, useState } from 'react';
import { Pressable, TextInput, useWindowDimensions } from 'react-native';

import { getText } from '~/i18n/getText';
import { createThemedStyles, useAppTheme } from '~/theme/appTheme';
import { RADII, SIZES, SPACING } from '~/theme/metrics';
import { getFontStyle, TEXT_VARIANTS } from '~/theme/typography';

import { AppText } from '../AppText';

const INPUT_WIDTH = 68;
const { maxFontScale } = TEXT_VARIANTS.title2;

interface Props {
  accessibilityLabel: string;
  value: string;
  unit: string;
  hasError: boolean;
  onChange: (text: string) => void;
  onBlur?: () => void;
}

/** A compact number field with its unit inside the frame. A blank one shows a dash. */
export function AmountInput({
  accessibilityLabel,
  value,
  unit,
  hasError,
  onChange,
  onBlur,
}: Props) {
  const styles = useStyles();
  const { palette, dark } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Pressable
      accessible={false}
      onPress={() => inputRef.current?.focus()}
      style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}
    >
      <TextInput
        ref={inputRef}
        aria-label={accessibilityLabel}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholder={getText('common.missingValue')}
        placeholderTextColor={palette.onSurfaceVariant}
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.input, { width: INPUT_WIDTH * Math.min(fontScale, maxFontScale) }]}
      />
      <AppText aria-hidden variant="subhead" weight="semibold" color="onSurfaceVariant">
        {unit}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: { borderColor: palette.error, boxShadow: `0 0 0 1px ${palette.error}` },
  input: {
    ...getFontStyle('title2'),
    minHeight: SIZES.touchTarget,
    padding: 0,
    outlineWidth: 0,
    color: palette.onSurface,
  },
}));
