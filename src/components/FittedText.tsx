import { StyleSheet } from 'react-native';

import { useScreenLayout } from '~/hooks/useScreenLayout';

import { AppText, type AppTextProps } from './AppText';

const LONG_WORD_PATTERN = /\S{13,}/;

/** Limits the size of text with a long word, such as a drug name, so that the word does not break. */
export function FittedText({ style, ...textProps }: AppTextProps & { children: string }) {
  const isSizeLimited = useScreenLayout().isStacked && LONG_WORD_PATTERN.test(textProps.children);
  return (
    <AppText
      allowFontScaling={!isSizeLimited}
      style={[style, isSizeLimited && styles.limited]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // The largest size at which "Hydrochlorothiazide" fits a chip on a 320-point screen.
  limited: { fontSize: 22, lineHeight: 30 },
});
