import { HStack, Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { StartShortcut } from './StartShortcut';

interface Props extends StartShortcut {
  backgroundColor: string;
  textColor: string;
  iconColor: string;
}

/** Runs in the widget extension, so it can use only its arguments and `@expo/ui`. */
export function StartEpisodeWidget(props: Props, { widgetFamily }: WidgetEnvironment) {
  'widget';
  const isOnHomeScreen = widgetFamily === 'systemSmall';
  const modifiers = [
    widgetURL(props.url),
    accessibilityLabel(props.title),
    containerBackground(isOnHomeScreen ? props.backgroundColor : 'clear', 'widget'),
  ];
  if (isOnHomeScreen) {
    return (
      <VStack spacing={10} modifiers={modifiers}>
        <Image systemName="play.circle.fill" size={64} color={props.iconColor} />
        <Text modifiers={[font({ size: 18, weight: 'bold' }), foregroundStyle(props.textColor)]}>
          {props.title}
        </Text>
      </VStack>
    );
  }
  return (
    <HStack spacing={6} modifiers={modifiers}>
      <Image systemName="play.circle.fill" size={44} />
      {widgetFamily === 'accessoryRectangular' && (
        <Text modifiers={[font({ size: 17, weight: 'semibold' })]}>{props.title}</Text>
      )}
    </HStack>
  );
}
