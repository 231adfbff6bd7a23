import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import type { Coordinates } from '../../api/types';
import { useServices } from '../../services/AppServices';
import { useColors } from '../../themes/theme';

const ANIMATION_DURATION_MS = 3000;
const FRAME_INTERVAL_MS = 40;

interface Pose extends Coordinates {
  heading: number;
}

/** Moves from the displayed pose to the new one, turning the short way. A null heading keeps the last. */
function useInterpolatedPose({ lat, lng }: Coordinates, heading: number | null): Pose {
  const durationMs = useReducedMotion() ? FRAME_INTERVAL_MS : ANIMATION_DURATION_MS;
  const [pose, setPose] = useState({ lat, lng, heading: heading ?? 0 });
  const displayedPose = useRef(pose);

  useEffect(() => {
    const start = displayedPose.current;
    const turnDegrees =
      heading === null ? 0 : ((((heading - start.heading) % 360) + 540) % 360) - 180;
    if (start.lat === lat && start.lng === lng && turnDegrees === 0) return;
    const startedAt = Date.now();
    const timer = setInterval(() => {
      const fraction = Math.min(1, (Date.now() - startedAt) / durationMs);
      displayedPose.current = {
        lat: start.lat + (lat - start.lat) * fraction,
        lng: start.lng + (lng - start.lng) * fraction,
        heading: start.heading + turnDegrees * Math.min(1, fraction * 4),
      };
      setPose(displayedPose.current);
      if (fraction === 1) clearInterval(timer);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [lat, lng, heading, durationMs]);

  return pose;
}

/** Memoized, because its marker renders on every frame of the animation. */
const CarShape = memo(function CarShape(): ReactElement {
  const colors = useColors();
  return (
    <Svg width={22} height={38} viewBox="0 0 22 38">
      <Rect
        x={1}
        y={1}
        width={20}
        height={36}
        rx={8}
        fill={colors.foreground}
        stroke={colors.surface}
        strokeWidth={2}
      />
      <Rect x={5} y={9} width={12} height={7} rx={2.5} fill={colors.accent} />
      <Rect x={5.5} y={26} width={11} height={4} rx={2} fill={colors.surface} opacity={0.55} />
    </Svg>
  );
});

export function CarMarker({
  location,
  heading,
}: {
  location: Coordinates;
  heading: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const pose = useInterpolatedPose(location, heading);
  return (
    <map.Marker location={pose}>
      <View
        accessible
        role="img"
        aria-label={t('trips.car')}
        collapsable={false}
        className="h-11 w-11 items-center justify-center"
      >
        <View style={{ transform: [{ rotate: `${pose.heading}deg` }] }}>
          <CarShape />
        </View>
      </View>
    </map.Marker>
  );
}
