import Svg from 'react-native-svg';

import { InspectionSurface, type InspectionSurfaceProps } from './InspectionSurface';

interface Props extends InspectionSurfaceProps {
  width: number;
  height: number;
}

/** An inspectable SVG canvas. Its children are SVG elements. */
export function InspectablePlot({ width, height, children, ...surfaceProps }: Props) {
  return (
    <InspectionSurface {...surfaceProps}>
      <Svg width={width} height={height} aria-hidden>
        {children}
      </Svg>
    </InspectionSurface>
  );
}
