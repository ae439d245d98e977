import { Platform } from 'react-native';
import {
  getCenterLatitude,
  getLongitudeSpan,
  getZoomForLongitudeSpan,
} from '../../utilities/mapGeometry.js';

// The map fits whichever span needs more room, so a small one lets the longitude span set the zoom.
const MIN_LATITUDE_SPAN = 0.0001;

export function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function toRegion({ center, zoom }, width) {
  return {
    ...toCoordinate(center),
    latitudeDelta: MIN_LATITUDE_SPAN,
    longitudeDelta: getLongitudeSpan(zoom, width),
  };
}

export function toViewport({ latitude, longitude, latitudeDelta, longitudeDelta }, width) {
  // Android reports the mean of the edges' latitudes, which is not the latitude at the center.
  const lat =
    Platform.OS === 'android'
      ? getCenterLatitude(latitude - latitudeDelta / 2, latitude + latitudeDelta / 2)
      : latitude;
  // Android reports a negative span while the antimeridian is in view.
  const longitudeSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return { center: { lat, lng: longitude }, zoom: getZoomForLongitudeSpan(longitudeSpan, width) };
}
