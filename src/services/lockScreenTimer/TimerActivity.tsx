import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';

export interface TimerActivityProps {
  startMs: number;
  /** The timer stops counting at this epoch value. */
  endMs: number;
  title: string;
  subtitle: string;
  backgroundColor: string;
  textColor: string;
}

/** Runs in the widget extension, so it can use only its arguments and `@expo/ui`. */
export function TimerActivity(props: TimerActivityProps): LiveActivityLayout {
  'widget';
  const textColor = foregroundStyle(props.textColor);
  const icon = <Image systemName="stopwatch.fill" color={props.textColor} />;
  // A timer text takes all the width that it is offered unless its frame is fixed.
  const renderTimer = (size: number, width: number) => (
    <Text
      timerInterval={{ lower: new Date(props.startMs), upper: new Date(props.endMs) }}
      countsDown={false}
      modifiers={[
        font({ size, weight: 'semibold' }),
        monospacedDigit(),
        multilineTextAlignment('trailing'),
        frame({ width, alignment: 'trailing' }),
        textColor,
      ]}
    />
  );
  const summary = (
    <HStack modifiers={[padding({ all: 16 }), activityBackgroundTint(props.backgroundColor)]}>
      <VStack alignment="leading" spacing={2}>
        <Text modifiers={[font({ size: 17, weight: 'semibold' }), textColor]}>{props.title}</Text>
        <Text modifiers={[font({ size: 14 }), textColor]}>{props.subtitle}</Text>
      </VStack>
      <Spacer />
      {renderTimer(34, 160)}
    </HStack>
  );
  return {
    banner: summary,
    compactLeading: icon,
    compactTrailing: renderTimer(14, 66),
    minimal: icon,
    expandedBottom: summary,
  };
}
