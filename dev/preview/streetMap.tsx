import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { apiClient } from '../../src/api/client';
import { plainMap, PlainMapView } from '../../src/components/map/PlainMap';
import {
  projectCoordinates,
  unprojectPoint,
  type Viewport,
} from '../../src/components/map/viewport';
import type { MapComponents } from '../../src/services/MapComponents';
import { useColors } from '../../src/themes/theme';

interface Street {
  isMajor: boolean;
  points: [lng: number, lat: number][];
}

/** Requests cover whole cells, so that a small pan reuses the previous response. */
const CELL_DEGREES = 0.02;

function getCellBounds(viewport: Viewport): Record<string, number> {
  const northWest = unprojectPoint(viewport, 0, 0);
  const southEast = unprojectPoint(viewport, viewport.width, viewport.height);
  const roundDown = (degrees: number): number => Math.floor(degrees / CELL_DEGREES) * CELL_DEGREES;
  return {
    west: roundDown(northWest.lng),
    south: roundDown(southEast.lat),
    east: roundDown(southEast.lng) + CELL_DEGREES,
    north: roundDown(northWest.lat) + CELL_DEGREES,
  };
}

function StreetCanvas({ viewport }: { viewport: Viewport }): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const { mapRoad } = useColors();
  const { width, height } = viewport;
  const bounds = getCellBounds(viewport);
  const { data: streets } = useQuery({
    queryKey: ['streets', bounds],
    queryFn: async () => (await apiClient.get<Street[]>('/dev/streets', { params: bounds })).data,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  useEffect(() => {
    const context = canvas.current?.getContext('2d');
    if (!context || !streets) return;
    context.reset();
    context.scale(devicePixelRatio, devicePixelRatio);
    Object.assign(context, { strokeStyle: mapRoad, lineCap: 'round', lineJoin: 'round' });
    for (const isMajor of [false, true]) {
      context.lineWidth =
        Math.min(5, Math.max(0.7, 11 / viewport.metersPerPoint)) * (isMajor ? 2.4 : 1);
      context.beginPath();
      for (const { points } of streets.filter((street) => street.isMajor === isMajor)) {
        points
          .map(([lng, lat]) => projectCoordinates(viewport, { lat, lng }))
          .forEach(({ x, y }, index) =>
            index === 0 ? context.moveTo(x, y) : context.lineTo(x, y),
          );
      }
      context.stroke();
    }
  }, [streets, viewport, mapRoad]);

  return (
    <canvas
      ref={canvas}
      width={width * devicePixelRatio}
      height={height * devicePixelRatio}
      style={{ position: 'absolute', width, height }}
    />
  );
}

/** The stand-in for Mapbox: the app's plain map over the imported streets. */
export const streetMap: MapComponents = {
  ...plainMap,
  View: (props) => <PlainMapView {...props} Background={StreetCanvas} />,
};
