import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Polyline } from 'react-native-svg';
import { DROPOFF_LOCATION, PICKUP_LOCATION } from '../../test/fixtures';
import { renderWithProviders } from '../../test/renderWithProviders';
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

test.each([
  [true, [[{ lat: 19.4, lng: -99.1 }]]],
  [false, []],
])(
  'reports the center on idle only after a gesture: isGestureActive %s',
  async (isGestureActive, expectedCalls) => {
    const onCenterChange = jest.fn();
    await renderMap('pk.test', { onCenterChange });

    getMapProps().onCameraChanged({ gestures: { isGestureActive } });
    getMapProps().onMapIdle({ properties: { center: [-99.1, 19.4] } });

    expect(onCenterChange.mock.calls).toEqual(expectedCalls);
  },
);

test('draws the route without Mapbox when there is no token', async () => {
  await renderMap('');

  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });

  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
  expect(screen.UNSAFE_getByType(Polyline).props.points.split(' ')).toHaveLength(2);
});
