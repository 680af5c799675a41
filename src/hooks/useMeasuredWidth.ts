import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { SIZES, SPACING } from '~/theme/metrics';

/** Returns a view's width and its `onLayout`. Before layout, it estimates a card's content width. */
export function useMeasuredWidth() {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const estimatedWidth =
    Math.min(windowWidth, SIZES.singleColumnMaxWidth) - 2 * (SPACING.md + SPACING.lg);
  return {
    width: measuredWidth || estimatedWidth,
    onLayout: (event: LayoutChangeEvent) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
