import { minIndex } from 'd3-array';
import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '~/hooks/useRuntime';

import type { Point } from './geometry/axes';
import type { Inspection } from './useInspection';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A drag that first moves this far horizontally inspects. A vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;

export interface InspectionSurfaceProps {
  /** One sentence that screen readers speak for the whole chart. */
  summary: string;
  /** What screen readers speak for the inspected point. */
  inspectedText: string | undefined;
  /** The inspectable points, in reading order. An omitted coordinate matches any touch. */
  targets: readonly Partial<Point>[];
  inspection: Inspection;
  onLayout?: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/** A view in which a tap, a drag or a screen reader selects a point. A second tap clears. */
export function InspectionSurface(props: InspectionSurfaceProps) {
  const { summary, inspectedText, targets, inspection, onLayout, children } = props;
  const { haptics } = useServices();

  function findNearestIndex(touch: Point): number {
    return minIndex(targets, ({ x = touch.x, y = touch.y }) =>
      Math.hypot(x - touch.x, y - touch.y),
    );
  }

  function selectIndex(index: number) {
    if (index === inspection.index || targets.length === 0) return;
    haptics.playSelection();
    inspection.selectIndex(index);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const lastIndex = targets.length - 1;
    const index =
      nativeEvent.actionName === 'increment'
        ? (inspection.index ?? -1) + 1
        : (inspection.index ?? targets.length) - 1;
    selectIndex(clamp(index, 0, lastIndex));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((touch) => selectIndex(findNearestIndex(touch)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((touch) => {
      haptics.playSelection();
      inspection.toggleIndex(findNearestIndex(touch));
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={inspectedText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
