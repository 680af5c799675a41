import { TextInput } from 'react-native';

import { IconButton } from '~/components/IconButton';
import { Row } from '~/components/Row';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText } from '~/i18n/getText';
import { createThemedStyles, useAppTheme } from '~/theme/appTheme';
import { RADII, SIZES, SPACING } from '~/theme/metrics';
import { FONT_FAMILIES, TEXT_VARIANTS } from '~/theme/typography';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function QuestionField({ value, onChangeText, onSubmit }: Props) {
  const styles = useStyles();
  const { palette, dark } = useAppTheme();
  const { isStacked } = useScreenLayout();
  return (
    <Row style={styles.field}>
      <TextInput
        // Very large text fits only a word or two on a line.
        multiline={isStacked}
        submitBehavior="blurAndSubmit"
        accessibilityLabel={getText('ask.field')}
        placeholder={getText('ask.placeholder')}
        placeholderTextColor={palette.onSurfaceVariant}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxFontScale}
        returnKeyType="send"
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      <IconButton
        icon="arrow-up"
        tone="filled"
        accessibilityLabel={getText('ask.send')}
        onPress={onSubmit}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    padding: SPACING.xs - 2,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.card + SPACING.xs,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: palette.onSurface,
  },
}));
