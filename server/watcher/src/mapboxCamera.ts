import type Mapbox from 'mapbox-gl';
import workerUrl from 'mapbox-gl/dist/mapbox-gl-csp-worker.js?url';
import libraryUrl from 'mapbox-gl/dist/mapbox-gl-csp.js?url';
import 'mapbox-gl/dist/mapbox-gl.css';
import { CAMERA_PADDING, type Camera } from './camera.js';
import { getElement, setVisible } from './elements.js';

/** Defined by Mapbox's build for a strict Content Security Policy. */
declare const mapboxgl: typeof Mapbox;

const MAX_FIT_ZOOM = 16;

function loadScript(url: string): Promise<unknown> {
  return new Promise((onload, onerror) =>
    document.head.append(
      Object.assign(document.createElement('script'), { src: url, onload, onerror }),
    ),
  );
}

function getStyleUrl({ matches: isDark }: { matches: boolean }): string {
  return `mapbox://styles/mapbox/${isDark ? 'dark' : 'light'}-v11`;
}

/**
 * Shows a street map under the overlay, and calls `onMove` whenever the overlay must follow it.
 * Rejects without the library or WebGL, and stays pending until a style has loaded.
 */
export async function loadMapboxCamera(accessToken: string, onMove: () => void): Promise<Camera> {
  await loadScript(libraryUrl);
  mapboxgl.workerUrl = workerUrl;
  const container = getElement('street-map');
  const darkScheme = matchMedia('(prefers-color-scheme: dark)');
  const map = new mapboxgl.Map({
    container,
    accessToken,
    style: getStyleUrl(darkScheme),
    projection: 'mercator',
    dragRotate: false,
    touchPitch: false,
    performanceMetricsCollection: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  await map.once('style.load');
  container.classList.add('is-loaded');
  darkScheme.onchange = () => map.setStyle(getStyleUrl(darkScheme));

  let fitLatestBounds = (): void => undefined;
  let isFollowing = true;
  function setFollowing(value: boolean): void {
    isFollowing = value;
    setVisible('recenter', !isFollowing);
    if (isFollowing) fitLatestBounds();
  }
  map.on('move', onMove);
  map.on('dragstart', () => setFollowing(false));
  map.on('zoomstart', (event) => {
    if ('originalEvent' in event && event.originalEvent) setFollowing(false);
  });
  getElement('recenter').onclick = () => setFollowing(true);

  return {
    fitBounds({ southWest, northEast }) {
      const options = { padding: CAMERA_PADDING, maxZoom: MAX_FIT_ZOOM, animate: false };
      fitLatestBounds = () => void map.resize().fitBounds([southWest, northEast], options);
      if (isFollowing) fitLatestBounds();
    },
    project: (point) => map.project(point),
    dispose() {
      darkScheme.onchange = null;
      setVisible('recenter', false);
      map.remove();
    },
  };
}
