import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Never shrinks when its content does, so that the controls below it stay under the finger. */
export function StableHeight({ children }: { children: ReactNode }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const [measured, setMeasured] = useState({ width, fontScale, height: 0 });
  const isMeasurementCurrent = measured.width === width && measured.fontScale === fontScale;

  return (
    <View
      style={{ minHeight: isMeasurementCurrent ? measured.height : 0 }}
      onLayout={({ nativeEvent }) =>
        setMeasured({ width, fontScale, height: Math.floor(nativeEvent.layout.height) })
      }
    >
      {children}
    </View>
  );
}
