import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  isInspected: boolean;
  children: ReactNode;
}

/** Never shrinks during an inspection, so that the plot below stays under the finger. */
export function HeadlineFrame({ isInspected, children }: Props) {
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={isInspected && { minHeight: height }}
    >
      {children}
    </View>
  );
}
