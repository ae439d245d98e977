import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MapView } from './MapView.js';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const createNativeView = (testID) =>
    function NativeView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: createNativeView('map'),
    Circle: createNativeView('circle'),
    Marker: createNativeView('marker'),
    UrlTile: createNativeView('tiles'),
  };
});

const DEFAULT_PROPS = {
  isActive: true,
  tileUrlTemplate: 'https://example.com/{z}/{x}/{y}.jpg',
  camera: { center: { lat: 1, lng: 2 }, zoom: 12 },
  onViewportChange: () => {},
};

function createMarkers(...ids) {
  return ids.map((id) => ({ id, lat: 1, lng: 2, imageUri: `${id}.png` }));
}

function renderMap(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<MapView {...DEFAULT_PROPS} {...props} />);
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

function updateMap(props) {
  screen.rerender(<MapView {...DEFAULT_PROPS} {...props} />);
}

function panMap(region) {
  const defaultRegion = { latitude: 0, longitude: 0, latitudeDelta: 1, longitudeDelta: 1 };
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { ...defaultRegion, ...region });
}

it("replaces Apple's base map on iOS", () => {
  renderMap('ios');

  expect(screen.getByTestId('tiles')).toHaveProp('shouldReplaceMapContent', true);
});

it('passes the circle radius in meters', () => {
  renderMap('ios', { circle: { center: { lat: 1, lng: 2 }, radiusKm: 5 } });

  expect(screen.getByTestId('circle')).toHaveProp('radius', 5000);
});

it('reports zoom 2 when 256 points span 90 degrees', () => {
  const onViewportChange = jest.fn();
  renderMap('ios', { onViewportChange });

  panMap({
    latitude: 3,
    longitude: 4,
    longitudeDelta: (90 * Dimensions.get('window').width) / 256,
  });

  expect(onViewportChange).toHaveBeenCalledWith({ center: { lat: 3, lng: 4 }, zoom: 2 });
});

it('moves to a new camera after a pan', () => {
  renderMap('ios');
  panMap({ longitude: 40 });

  updateMap({ camera: { center: { lat: 7, lng: 8 }, zoom: 12 } });

  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 7, longitude: 8 });
});

it.each([
  [500, false],
  [0, true],
])('moves in %i ms when reduced motion is %s', (expectedDurationMs, isMotionReduced) => {
  useReducedMotion.mockReturnValue(isMotionReduced);

  renderMap('ios');

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(expect.anything(), expectedDurationMs);
});

describe('on Android', () => {
  it("turns Google's base map off", () => {
    renderMap('android');

    expect(screen.getByTestId('map')).toHaveProp('mapType', 'none');
  });

  it('passes a pin as an image, without child views', () => {
    renderMap('android', { markers: createMarkers('a') });

    expect(screen.getByTestId('marker')).toHaveProp('image', { uri: 'a.png' });
    expect(screen.getByTestId('marker')).toBeEmptyElement();
  });

  it('adds a new marker after the existing ones', () => {
    renderMap('android', { markers: createMarkers('b', 'c', 'd') });

    updateMap({ markers: createMarkers('a', 'd', 'b') });

    const imageUris = screen.getAllByTestId('marker').map(({ props }) => props.image.uri);
    expect(imageUris).toEqual(['b.png', 'd.png', 'a.png']);
  });

  it('reports latitude 35.26 as the center of a view from the equator to latitude 60', () => {
    const onViewportChange = jest.fn();
    renderMap('android', { onViewportChange });

    panMap({ latitude: 30, latitudeDelta: 60 });

    expect(onViewportChange.mock.lastCall[0].center.lat).toBeCloseTo(35.26);
  });

  it('unmounts the native map while it is inactive', () => {
    renderMap('android');

    updateMap({ isActive: false });

    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('restores the panned region when it is active again', () => {
    renderMap('android');
    panMap({ longitude: 40 });

    updateMap({ isActive: false });
    updateMap({ isActive: true });

    expect(screen.getByTestId('map').props.initialRegion.longitude).toBe(40);
  });
});
