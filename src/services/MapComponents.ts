import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import type { Coordinates } from '../api/types';

export interface MapViewProps extends PropsWithChildren {
  /** The camera fits these points. It moves only when their values or the padding change. */
  focusPoints: Coordinates[];
  /** Change it to return the camera to `focusPoints` after the person has moved the map. */
  focusKey?: number;
  /** The heights that other views cover. */
  padding: { top: number; bottom: number };
  isInteractive?: boolean;
  /** Called with the center of the uncovered area after the person moves the map. */
  onCenterChange?(center: Coordinates): void;
}

export interface MapMarkerProps {
  location: Coordinates;
  /** Centered on `location`. */
  children: ReactElement;
}

export interface MapLineProps {
  path: Coordinates[];
}

export interface MapCircleProps {
  center: Coordinates;
  radiusMeters: number;
}

/** A map renderer. `Marker`, `Line` and `Circle` go inside its `View`. */
export interface MapComponents {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Line: ComponentType<MapLineProps>;
  Circle: ComponentType<MapCircleProps>;
}
