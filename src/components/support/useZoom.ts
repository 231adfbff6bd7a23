import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface Size {
  width: number;
  height: number;
}

type Transform = {
  scale: number;
  x: number;
  y: number;
};

/** Moves `transform` so that the content, which fills `size` at scale 1, still covers all of it. */
export function clampTransform({ scale, x, y }: Transform, size: Size): Transform {
  'worklet';
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return { scale, x: Math.max(-maxX, Math.min(maxX, x)), y: Math.max(-maxY, Math.min(maxY, y)) };
}

/** Scales by `factor`, keeping the content under `focus` where it is. */
export function scaleTransform(
  transform: Transform,
  factor: number,
  focus: { x: number; y: number },
  size: Size,
): Transform {
  'worklet';
  const scale = Math.max(1, Math.min(MAX_SCALE, transform.scale * factor));
  const ratio = scale / transform.scale;
  const focusX = focus.x - size.width / 2;
  const focusY = focus.y - size.height / 2;
  return clampTransform(
    {
      scale,
      x: focusX + (transform.x - focusX) * ratio,
      y: focusY + (transform.y - focusY) * ratio,
    },
    size,
  );
}

interface Zoom {
  size: Size;
  gesture: ComposedGesture;
  style: ReturnType<typeof useAnimatedStyle<{ transform: TransformStyle }>>;
  onLayout(event: LayoutChangeEvent): void;
  scaleBy(factor: number): void;
}

type TransformStyle = ({ translateX: number } | { translateY: number } | { scale: number })[];

/** Pinch, drag and double tap for the content of the view that gets `onLayout` and `gesture`. */
export function useZoom(): Zoom {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, size));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, size));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      const factor = transform.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE;
      transform.set(withTiming(scaleTransform(transform.get(), factor, { x, y }, size)));
    });

  return {
    size,
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    style: useAnimatedStyle(() => {
      const { scale, x, y } = transform.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    onLayout: ({ nativeEvent: { layout } }) =>
      setSize({ width: layout.width, height: layout.height }),
    scaleBy(factor) {
      const center = { x: size.width / 2, y: size.height / 2 };
      transform.set(withTiming(scaleTransform(transform.get(), factor, center, size)));
    },
  };
}
