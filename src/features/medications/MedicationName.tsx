import { StyleSheet, type TextProps } from 'react-native';

import { AppText } from '~/components/AppText';
import { useScreenLayout } from '~/hooks/useScreenLayout';

const LONG_WORD_PATTERN = /\S{13,}/;

/** Limits the text size of a long name, which is misread easily when it breaks mid-word. */
export function MedicationName({ name, role }: { name: string } & Pick<TextProps, 'role'>) {
  const isSizeLimited = useScreenLayout().isStacked && LONG_WORD_PATTERN.test(name);
  return (
    <AppText
      role={role}
      variant="headline"
      allowFontScaling={!isSizeLimited}
      style={isSizeLimited && styles.limited}
    >
      {name}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The largest size at which "Hydrochlorothiazide" fits a row of a 320-point screen.
  limited: { fontSize: 23, lineHeight: 30 },
});
