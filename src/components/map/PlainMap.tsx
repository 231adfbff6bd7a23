import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import type {
  MapCircleProps,
  MapComponents,
  MapLineProps,
  MapMarkerProps,
  MapViewProps,
} from '../../services/MapComponents';
import { useColors } from '../../themes/theme';
import { fitViewport, projectCoordinates, unprojectPoint, type Viewport } from './viewport';

const MARKER_BOX_SIZE = 360;

const ViewportContext = createContext<Viewport | null>(null);

interface PlainMapViewProps extends MapViewProps {
  Background?: ComponentType<{ viewport: Viewport }>;
}

export function PlainMapView({
  focusPoints,
  focusKey,
  padding,
  isInteractive = true,
  onCenterChange,
  Background,
  children,
}: PlainMapViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const cameraKey = JSON.stringify([focusPoints, focusKey]);
  const [pan, setPan] = useState({ cameraKey, x: 0, y: 0 });
  const dragOrigin = useRef({ x: 0, y: 0 });
  const { x, y } = pan.cameraKey === cameraKey ? pan : { x: 0, y: 0 };
  const { top, bottom } = padding;
  const viewport = useMemo(() => {
    const fitted = fitViewport(focusPoints, size, { top, bottom });
    return { ...fitted, center: unprojectPoint(fitted, fitted.anchor.x - x, fitted.anchor.y - y) };
  }, [focusPoints, size, top, bottom, x, y]);

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    dragOrigin.current = { x: nativeEvent.pageX - x, y: nativeEvent.pageY - y };
  }

  function moveDrag({ nativeEvent }: GestureResponderEvent): void {
    setPan({
      cameraKey,
      x: nativeEvent.pageX - dragOrigin.current.x,
      y: nativeEvent.pageY - dragOrigin.current.y,
    });
  }

  return (
    <View
      testID="map"
      className="absolute inset-0 select-none overflow-hidden bg-mapLand"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
      onStartShouldSetResponder={() => isInteractive}
      onResponderGrant={startDrag}
      onResponderMove={moveDrag}
      onResponderRelease={() => onCenterChange?.(viewport.center)}
    >
      {size.width > 0 && (
        <ViewportContext value={viewport}>
          {Background && <Background viewport={viewport} />}
          {children}
        </ViewportContext>
      )}
    </View>
  );
}

function PlainMarker({ location, children }: MapMarkerProps): ReactElement | null {
  const viewport = useContext(ViewportContext);
  if (!viewport) return null;
  const { x, y } = projectCoordinates(viewport, location);
  return (
    <View
      className="pointer-events-none absolute items-center justify-center"
      style={{
        left: x - MARKER_BOX_SIZE / 2,
        top: y - MARKER_BOX_SIZE / 2,
        width: MARKER_BOX_SIZE,
        height: MARKER_BOX_SIZE,
      }}
    >
      {children}
    </View>
  );
}

function PlainLine({ path }: MapLineProps): ReactElement | null {
  const colors = useColors();
  const viewport = useContext(ViewportContext);
  if (!viewport) return null;
  const points = path
    .map((point) => projectCoordinates(viewport, point))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      <Polyline
        points={points}
        fill="none"
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function PlainCircle({ center, radiusMeters }: MapCircleProps): ReactElement | null {
  const colors = useColors();
  const viewport = useContext(ViewportContext);
  if (!viewport) return null;
  const { x, y } = projectCoordinates(viewport, center);
  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      <Circle
        cx={x}
        cy={y}
        r={radiusMeters / viewport.metersPerPoint}
        fill={colors.primary}
        fillOpacity={0.2}
        stroke={colors.primary}
        strokeWidth={2}
      />
    </Svg>
  );
}

/** Draws the route and markers on a plain background, for a build without a Mapbox token. */
export const plainMap: MapComponents = {
  View: PlainMapView,
  Marker: PlainMarker,
  Line: PlainLine,
  Circle: PlainCircle,
};
