import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Polyline } from 'react-native-svg';
import { setConnected } from '../../store/connection';
import { DROPOFF_LOCATION, PICKUP_LOCATION } from '../../../test/fixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { createMapboxMap } from './MapboxMap';
import { RouteLayers } from './RouteLayers';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = require('react');
  return {
    MapView: 'MapView',
    MarkerView: 'MarkerView',
    ShapeSource: 'ShapeSource',
    LineLayer: 'LineLayer',
    Camera: function Camera({ ref }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return null;
    },
    StyleURL: { Light: 'light-style', Dark: 'dark-style' },
    setAccessToken: jest.fn(async (token) => token),
    setTelemetryEnabled: jest.fn(),
  };
});

async function renderMap(accessToken, props = {}) {
  const map = createMapboxMap(accessToken);
  const path = [PICKUP_LOCATION, DROPOFF_LOCATION];
  await renderWithProviders(
    <map.View focusPoints={path} padding={{ top: 50, bottom: 300 }} {...props}>
      <RouteLayers path={path} pickup={PICKUP_LOCATION} dropoff={DROPOFF_LOCATION} />
    </map.View>,
    { services: { map } },
  );
}

function getMapProps() {
  return screen.UNSAFE_getByType('MapView').props;
}

function moveCamera(center, isGestureActive) {
  getMapProps().onCameraChanged({ properties: { center }, gestures: { isGestureActive } });
}

test('draws the route in longitude, latitude order', async () => {
  await renderMap('pk.test');

  expect(screen.UNSAFE_getByType('ShapeSource').props.shape.coordinates).toEqual([
    [-99.1693, 19.4117],
    [-99.1412, 19.4352],
  ]);
});

test('fits the points above the sheet', async () => {
  await renderMap('pk.test');

  expect(mockSetCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({
      bounds: { sw: [-99.1693, 19.4117], ne: [-99.1412, 19.4352] },
      padding: { paddingTop: 94, paddingBottom: 344, paddingLeft: 44, paddingRight: 44 },
    }),
  );
});

test('disables telemetry', async () => {
  await renderMap('pk.test');

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('replaces a style that fails to load with a plain background', async () => {
  await renderMap('pk.test');

  act(() => getMapProps().onMapLoadingError());

  expect(getMapProps().styleURL).toBeUndefined();
  expect(JSON.parse(getMapProps().styleJSON).layers).toMatchObject([{ type: 'background' }]);
});

test('keeps a loaded style when a tile fails later', async () => {
  await renderMap('pk.test');
  act(() => getMapProps().onDidFinishLoadingStyle());

  act(() => getMapProps().onMapLoadingError());

  expect(getMapProps().styleURL).toBe('light-style');
});

test('loads the street style again when the connection returns', async () => {
  await renderMap('pk.test');
  act(() => setConnected(false));
  act(() => getMapProps().onMapLoadingError());

  act(() => setConnected(true));

  expect(getMapProps().styleURL).toBe('light-style');
});

test('reports the center where a gesture ends, without waiting for tiles', async () => {
  const onCenterChange = jest.fn();
  await renderMap('pk.test', { onCenterChange });

  moveCamera([-99.1, 19.4], true);
  moveCamera([-99.2, 19.5], false);

  await waitFor(() => expect(onCenterChange.mock.calls).toEqual([[{ lat: 19.5, lng: -99.2 }]]));
});

test('does not report a center before the first gesture', async () => {
  const onCenterChange = jest.fn();
  await renderMap('pk.test', { onCenterChange });
  jest.useFakeTimers();

  moveCamera([-99.1, 19.4], false);
  jest.advanceTimersByTime(1000);
  jest.useRealTimers();

  expect(onCenterChange).not.toHaveBeenCalled();
});

test('applies padding without moving the center of a map that reports it', async () => {
  await renderMap('pk.test', { onCenterChange: jest.fn() });

  expect(mockSetCamera).toHaveBeenLastCalledWith({
    padding: { paddingTop: 50, paddingBottom: 300, paddingLeft: 0, paddingRight: 0 },
    animationMode: 'none',
  });
});

test('draws the route without Mapbox when there is no token', async () => {
  await renderMap('');

  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });

  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
  expect(screen.UNSAFE_getByType(Polyline).props.points.split(' ')).toHaveLength(2);
});
