import Mapbox from '@rnmapbox/maps';
import debounce from 'lodash.debounce';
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
import { useConnectionStore } from '../../store/connection';
import { useColors, useIsDark } from '../../themes/theme';
import { offsetCoordinates } from '../../utils/geometry';
import { FocusCamera, PinCamera } from './MapboxCameras';
import { plainMap } from './PlainMap';

const CIRCLE_SEGMENT_COUNT = 48;
const CAMERA_DEBOUNCE_MS = 150;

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

/**
 * Returns a camera listener that calls `onCenterChange` once the camera rests after a gesture.
 * `onMapIdle` also waits for tiles, which on a slow network leaves the previous center in use.
 */
function useCenterListener(
  onCenterChange: MapViewProps['onCenterChange'],
): (state: Mapbox.MapState) => void {
  const wasMovedByGesture = useRef(false);
  const reportCenter = useMemo(
    () => debounce((center: Coordinates) => onCenterChange?.(center), CAMERA_DEBOUNCE_MS),
    [onCenterChange],
  );
  useEffect(() => reportCenter.cancel, [reportCenter]);
  return ({ gestures, properties }) => {
    const [lng, lat] = properties.center;
    wasMovedByGesture.current ||= gestures.isGestureActive;
    if (wasMovedByGesture.current && lat !== undefined && lng !== undefined) {
      reportCenter({ lat, lng });
    }
  };
}

function MapboxView(props: MapViewProps): ReactElement {
  const { padding, isInteractive = true, onCenterChange, children } = props;
  const colors = useColors();
  const styleUrl = useIsDark() ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light;
  const [styleState, setStyleState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const handleCameraChange = useCenterListener(onCenterChange);
  useEffect(
    () =>
      useConnectionStore.subscribe(({ isConnected }, { isConnected: wasConnected }) => {
        if (!isConnected || wasConnected) return;
        setStyleState((state) => (state === 'failed' ? 'loading' : state));
      }),
    [],
  );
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
      onCameraChanged={onCenterChange && handleCameraChange}
      // Android does not clip a SurfaceView to the rounded corners of a card.
      surfaceView={isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: 12, bottom: padding.bottom + 8 }}
      attributionPosition={{ left: 100, bottom: padding.bottom + 8 }}
    >
      {onCenterChange ? <PinCamera {...props} /> : <FocusCamera {...props} />}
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
