import { Dimensions } from 'react-native';
import { TEXT_VARIANTS } from '~/theme/typography';

/** Applies `fontScale` as a phone does. The browser has no system font scale. */
export function emulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  // AppText sets its size and line height inline, and that pair identifies its variant.
  const rules = Object.values(TEXT_VARIANTS).map(({ fontSize, lineHeight, maxFontScale }) => {
    const scale = Math.min(fontScale, maxFontScale);
    return `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  const inputRule = `input, textarea { font-size: ${TEXT_VARIANTS.body.fontSize * fontScale}px !important; line-height: normal !important; }`;
  document.head.insertAdjacentHTML('beforeend', `<style>${inputRule}${rules.join('')}</style>`);
}
