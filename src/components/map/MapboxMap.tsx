import Mapbox from '@rnmapbox/maps';
import { useEffect, useId, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../api/types';
import type {
  MapCircleProps,
  MapComponents,
  MapLineProps,
  MapMarkerProps,
  MapViewProps,
} from '../../services/MapComponents';
import { useColors, useIsDark } from '../../themes/theme';
import { getBounds, offsetCoordinates } from '../../utils/geometry';
import { plainMap } from './PlainMap';
import { FOCUS_MARGIN, MIN_FOCUS_SPAN_METERS } from './viewport';

const CIRCLE_SEGMENT_COUNT = 48;

function toPosition({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

/** Mapbox draws no line or marker until a style loads, so a failed style is replaced by this one. */
function createPlainStyle(color: string): string {
  return JSON.stringify({
    version: 8,
    sources: {},
    layers: [{ id: 'background', type: 'background', paint: { 'background-color': color } }],
  });
}

function FocusCamera({
  focusPoints,
  focusKey,
  padding: { top, bottom },
}: MapViewProps): ReactElement {
  const camera = useRef<Mapbox.Camera>(null);
  const {
    southWest: { lat: south, lng: west },
    northEast: { lat: north, lng: east },
  } = getBounds(focusPoints, MIN_FOCUS_SPAN_METERS);
  const stop = useMemo(
    () => ({
      bounds: { sw: [west, south], ne: [east, north] },
      padding: {
        paddingTop: top + FOCUS_MARGIN,
        paddingBottom: bottom + FOCUS_MARGIN,
        paddingLeft: FOCUS_MARGIN,
        paddingRight: FOCUS_MARGIN,
      },
    }),
    [west, south, east, north, top, bottom],
  );
  useEffect(
    () => camera.current?.setCamera({ ...stop, animationMode: 'easeTo', animationDuration: 600 }),
    [stop, focusKey],
  );
  return <Mapbox.Camera ref={camera} defaultSettings={stop} />;
}

function MapboxView(props: MapViewProps): ReactElement {
  const { padding, isInteractive = true, onCenterChange, children } = props;
  const colors = useColors();
  const styleUrl = useIsDark() ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light;
  const [styleState, setStyleState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const wasMovedByGesture = useRef(false);
  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      {...(styleState === 'failed'
        ? { styleJSON: createPlainStyle(colors.mapLand) }
        : { styleURL: styleUrl })}
      onDidFinishLoadingStyle={() =>
        setStyleState((state) => (state === 'loading' ? 'loaded' : state))
      }
      onMapLoadingError={() => setStyleState((state) => (state === 'loading' ? 'failed' : state))}
      onCameraChanged={({ gestures }) => {
        wasMovedByGesture.current ||= gestures.isGestureActive;
      }}
      onMapIdle={({
        properties: {
          center: [lng, lat],
        },
      }) => {
        if (wasMovedByGesture.current && lat !== undefined && lng !== undefined)
          onCenterChange?.({ lat, lng });
        wasMovedByGesture.current = false;
      }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: 12, bottom: padding.bottom + 8 }}
      attributionPosition={{ left: 100, bottom: padding.bottom + 8 }}
    >
      <FocusCamera {...props} />
      {children}
    </Mapbox.MapView>
  );
}

function MapboxMarker({ location, children }: MapMarkerProps): ReactElement {
  return (
    <Mapbox.MarkerView coordinate={toPosition(location)} allowOverlap pointerEvents="none">
      {children}
    </Mapbox.MarkerView>
  );
}

function MapboxLine({ path }: MapLineProps): ReactElement | null {
  const id = useId();
  const { primary } = useColors();
  if (path.length < 2) return null;
  return (
    <Mapbox.ShapeSource id={id} shape={{ type: 'LineString', coordinates: path.map(toPosition) }}>
      <Mapbox.LineLayer
        id={`${id}-line`}
        style={{ lineColor: primary, lineWidth: 5, lineCap: 'round', lineJoin: 'round' }}
      />
    </Mapbox.ShapeSource>
  );
}

function MapboxCircle({ center, radiusMeters }: MapCircleProps): ReactElement {
  const id = useId();
  const { primary } = useColors();
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const radians = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return toPosition(
      offsetCoordinates(center, radiusMeters * Math.cos(radians), radiusMeters * Math.sin(radians)),
    );
  });
  return (
    <Mapbox.ShapeSource id={id} shape={{ type: 'Polygon', coordinates: [ring] }}>
      <Mapbox.FillLayer id={`${id}-fill`} style={{ fillColor: primary, fillOpacity: 0.2 }} />
      <Mapbox.LineLayer id={`${id}-outline`} style={{ lineColor: primary, lineWidth: 2 }} />
    </Mapbox.ShapeSource>
  );
}

/** Returns the Mapbox renderer, or the plain one without a token: Android crashes on a tokenless map. */
export function createMapboxMap(accessToken: string): MapComponents {
  if (!accessToken) return plainMap;
  const initialization = Mapbox.setAccessToken(accessToken).then(() =>
    Mapbox.setTelemetryEnabled(false),
  );

  function InitializedView(props: MapViewProps): ReactElement {
    const [isInitialized, setIsInitialized] = useState(false);
    useEffect(() => void initialization.then(() => setIsInitialized(true)), []);
    return isInitialized ? (
      <MapboxView {...props} />
    ) : (
      <View className="absolute inset-0 bg-mapLand" />
    );
  }

  return { View: InitializedView, Marker: MapboxMarker, Line: MapboxLine, Circle: MapboxCircle };
}
