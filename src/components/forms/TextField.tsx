import { StyleSheet, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { useAppTheme } from '~/theme/appTheme';
import { RADII, SIZES } from '~/theme/metrics';
import { FONT_FAMILIES, TEXT_VARIANTS } from '~/theme/typography';

import { AppText } from '../AppText';
import { Column } from '../Column';
import { FieldError } from './FieldError';

interface Props extends Pick<
  TextInputProps,
  | 'value'
  | 'onChangeText'
  | 'onBlur'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'multiline'
  | 'inputMode'
  | 'keyboardType'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'returnKeyType'
> {
  label: string;
  /** For a field that a nearby heading already names. Screen readers still read `label`. */
  isLabelHidden?: boolean;
  error?: string;
  /** Marks a field whose message is shown elsewhere. */
  isInvalid?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = !!error,
  ...inputProps
}: Props) {
  const { palette, dark } = useAppTheme();
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <AppText variant="subhead" weight="semibold" aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        error={isInvalid}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxFontScale}
        placeholderTextColor={palette.onSurfaceVariant}
        outlineStyle={styles.outline}
        contentStyle={styles.content}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { backgroundColor: palette.surface },
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: TEXT_VARIANTS.body.fontSize },
  multiline: { minHeight: 2 * SIZES.touchTarget },
  outline: { borderRadius: RADII.control },
  content: { fontFamily: FONT_FAMILIES.regular, letterSpacing: 0 },
});
