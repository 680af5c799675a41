import { useWindowDimensions } from 'react-native';

const TWO_COLUMN_MIN_WIDTH = 720;
const SIDE_BY_SIDE_MIN_WIDTH = 290;
const NARROW_MAX_WIDTH = 360;

/** Each threshold applies to the window width divided by the font scale. */
export function useScreenLayout() {
  const { width, fontScale } = useWindowDimensions();
  const effectiveWidth = width / Math.max(1, fontScale);
  return {
    hasTwoColumns: effectiveWidth >= TWO_COLUMN_MIN_WIDTH,
    /** A small phone, or larger text: rows hold less. */
    isNarrow: effectiveWidth < NARROW_MAX_WIDTH,
    /** Text is so large that side-by-side content must stack. */
    isStacked: effectiveWidth < SIDE_BY_SIDE_MIN_WIDTH,
  };
}
