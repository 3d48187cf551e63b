import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, useWindowDimensions, View } from 'react-native';

/** Never shrinks when its content does, so that the controls below it stay under the finger. */
export function StableHeight({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [tallest, setTallest] = useState({ width: 0, height: 0, fontScale });

  function recordLayout({ width, height }: LayoutRectangle): void {
    const isComparable = width === tallest.width && fontScale === tallest.fontScale;
    if (!isComparable || height > tallest.height) setTallest({ width, height, fontScale });
  }

  return (
    <View style={{ minHeight: tallest.height }}>
      <View onLayout={({ nativeEvent }) => recordLayout(nativeEvent.layout)}>{children}</View>
    </View>
  );
}
