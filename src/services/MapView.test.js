import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { MapView } from './MapView.js';

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  const createNativeView = (testID) =>
    function NativeView(props) {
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

const MARKER = { id: 'a', lat: 1, lng: 2, label: 'Photo', imageUri: 'data:image/png;base64,AA==' };

function renderMap(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform);
  const camera = { center: { lat: 1, lng: 2 }, zoom: 12 };
  render(
    <MapView
      tileUrlTemplate="https://example.com/{z}/{x}/{y}.jpg"
      camera={camera}
      markers={[MARKER]}
      {...props}
    />,
  );
}

it("turns Google's base map off on Android", () => {
  renderMap('android');

  expect(screen.getByTestId('map')).toHaveProp('mapType', 'none');
});

it("replaces Apple's base map on iOS", () => {
  renderMap('ios');

  expect(screen.getByTestId('tiles')).toHaveProp('shouldReplaceMapContent', true);
});

it('passes a pin as an image, without child views, on Android', () => {
  renderMap('android');

  expect(screen.getByTestId('marker')).toHaveProp('image', { uri: MARKER.imageUri });
  expect(screen.getByTestId('marker')).toBeEmptyElement();
});

it('passes the circle radius in meters', () => {
  renderMap('ios', { circle: { center: { lat: 1, lng: 2 }, radiusKm: 5 } });

  expect(screen.getByTestId('circle')).toHaveProp('radius', 5000);
});

it('reports zoom 2 when 256 points span 90 degrees', () => {
  const onViewportChange = jest.fn();
  renderMap('ios', { onViewportChange });
  const longitudeDelta = (90 * Dimensions.get('window').width) / 256;

  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: 3,
    longitude: 4,
    longitudeDelta,
  });

  expect(onViewportChange).toHaveBeenCalledWith({ center: { lat: 3, lng: 4 }, zoom: 2 });
});
