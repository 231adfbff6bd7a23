import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { Coordinates } from '../../api/types';
import { useServices } from '../../services/AppServices';
import { useColors } from '../../themes/theme';

const DIAMETER = 280;
const RING_PHASES = [0.25, 0.58, 0.91];

function PulseRing({
  progress,
  phase,
}: {
  progress: SharedValue<number>;
  phase: number;
}): ReactElement {
  const backgroundColor = useColors().primary;
  const animatedStyle = useAnimatedStyle(() => {
    const scale = (progress.get() + phase) % 1;
    return { opacity: 0.3 * (1 - scale), transform: [{ scale }] };
  });
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: DIAMETER,
          height: DIAMETER,
          borderRadius: DIAMETER,
          backgroundColor,
        },
        animatedStyle,
      ]}
    />
  );
}

/** Rings that spread from `location` while a search runs. They stand still under reduced motion. */
export function PulseMarker({ location }: { location: Coordinates }): ReactElement {
  const { map } = useServices();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: 3600, easing: Easing.linear }), -1));
    return () => cancelAnimation(progress);
  }, [progress]);
  return (
    <map.Marker location={location}>
      <View collapsable={false} style={{ width: DIAMETER, height: DIAMETER }}>
        {RING_PHASES.map((phase) => (
          <PulseRing key={phase} progress={progress} phase={phase} />
        ))}
      </View>
    </map.Marker>
  );
}
