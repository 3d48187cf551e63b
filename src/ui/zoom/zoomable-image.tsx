import { type ReactNode, useState } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { IconButton } from '../button';
import { ZoomInIcon, ZoomOutIcon } from '../icons';
import { Inline } from '../layout';
import { clampOffset, type Point, type Size, zoomAround } from './zoom-geometry';

const ZOOM_STEP = 2;
const DOUBLE_TAP_ZOOM = 3;
/** Two quick drags must not count as a double tap. */
const MAX_TAP_DISTANCE = 24;

interface ZoomableImageProps {
  uri: string;
  pixelSize: Size;
  label: string;
}

/** Fills its parent. It zooms by pinch, double tap or button, and pans by drag. */
export function ZoomableImage({ uri, pixelSize, label }: ZoomableImageProps): ReactNode {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const transform = useSharedValue({ zoom: 1, x: 0, y: 0 });

  const fitScale = Math.min(viewport.width / pixelSize.width, viewport.height / pixelSize.height);
  const fitted = scaleSize(pixelSize, fitScale);
  const center = { x: viewport.width / 2, y: viewport.height / 2 };
  // At least enough to show one image pixel per point.
  const maxZoom = Math.max(DOUBLE_TAP_ZOOM, 1 / fitScale);

  function zoomBy(factor: number, { x, y }: Point): void {
    'worklet';
    const zoom = clamp(transform.get().zoom * factor, 1, maxZoom);
    const zoomed = zoomAround(transform.get(), zoom, { x: x - center.x, y: y - center.y });
    transform.set(clampOffset(zoomed, fitted, viewport));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY }),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { zoom, x, y } = transform.get();
      transform.set(clampOffset({ zoom, x: x + changeX, y: y + changeY }, fitted, viewport));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (point) => {
      const { zoom } = transform.get();
      zoomBy(zoom > 1 ? 1 / maxZoom : DOUBLE_TAP_ZOOM, point);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  // iOS decodes an image at the size of its view, so the view has the image's full resolution
  // and a transform scales it to fit.
  const pixelRatio = PixelRatio.get();
  const animatedStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = transform.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: zoom * fitScale * pixelRatio }],
    };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
          style={styles.viewport}
        >
          <Animated.View style={[styles.content, animatedStyle]}>
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              resizeMethod="none"
              style={scaleSize(pixelSize, 1 / pixelRatio)}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Inline gap="xl" justify="center">
        <IconButton
          label="Zoom out"
          icon={ZoomOutIcon}
          onPress={() => zoomBy(1 / ZOOM_STEP, center)}
        />
        <IconButton label="Zoom in" icon={ZoomInIcon} onPress={() => zoomBy(ZOOM_STEP, center)} />
      </Inline>
    </>
  );
}

function scaleSize({ width, height }: Size, factor: number): Size {
  return { width: width * factor, height: height * factor };
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { position: 'absolute' },
});
