import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS, useTheme } from '../../ui';

const MAXIMUM_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Limits `offsetDp` so that the scaled image still covers a viewport of `lengthDp`. */
function clampOffset(offsetDp: number, lengthDp: number, scale: number): number {
  'worklet';
  const limitDp = (lengthDp * (scale - 1)) / 2;
  return clamp(offsetDp, -limitDp, limitDp);
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAXIMUM_SCALE));
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      scale.set(
        withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, { duration: DURATIONS_MS.long }),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View
          onLayout={(event) => setSize(event.nativeEvent.layout)}
          style={[styles.viewport, { backgroundColor: colors.surfaceMuted }]}
        >
          <Animated.Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            onError={onError}
            style={[styles.image, zoomStyle]}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
