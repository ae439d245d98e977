import { Overlay, Map as PigeonMap } from 'pigeon-maps';
import { useState } from 'react';
import { MAX_TILE_ZOOM } from '../../functions/shared/limits.js';
import { PIN_SIZE, SEARCH_CIRCLE_STYLE } from '../../src/styles/mapStyles.js';
import { getZoomForDistance } from '../../src/utilities/mapGeometry.js';

const { strokeColor, strokeWidth, fillColor } = SEARCH_CIRCLE_STYLE;
const CIRCLE_STYLE = { border: `${strokeWidth}px solid ${strokeColor}`, background: fillColor };
const POSITION_STYLE = {
  border: '3px solid white',
  background: strokeColor,
  boxShadow: `0 0 0 8px ${strokeColor}33`,
};

function renderDisc({ lat, lng }, radius, style) {
  const size = { width: radius * 2, height: radius * 2 };
  return (
    <Overlay anchor={[lat, lng]} offset={[radius, radius]} style={{ pointerEvents: 'none' }}>
      <div style={{ ...size, borderRadius: '50%', boxSizing: 'border-box', ...style }} />
    </Overlay>
  );
}

/** The preview's stand-in for src/services/map/MapView.js, with the same props. */
export function MapView({
  tileUrlTemplate,
  camera,
  circle,
  userPosition,
  markers = [],
  onMarkerPress,
  onViewportChange,
}) {
  const [movement, setMovement] = useState(null);
  const { center, zoom } = movement?.camera === camera ? movement.viewport : camera;

  function reportViewport({ center: [lat, lng], zoom: nextZoom }) {
    const viewport = { center: { lat, lng }, zoom: nextZoom };
    setMovement({ camera, viewport });
    onViewportChange(viewport);
  }

  function getTileUrl(x, y, z) {
    return tileUrlTemplate.replace('{z}', z).replace('{x}', x).replace('{y}', y);
  }

  const circleRadius =
    circle && 2 ** (zoom - getZoomForDistance(circle.radiusKm, circle.center.lat, 1));
  return (
    <div data-testid="map" style={{ position: 'absolute', inset: 0 }}>
      <PigeonMap
        key={tileUrlTemplate}
        provider={getTileUrl}
        center={[center.lat, center.lng]}
        zoom={zoom}
        maxZoom={MAX_TILE_ZOOM}
        zoomSnap={false}
        animate={false}
        attribution={false}
        onBoundsChanged={reportViewport}
      >
        {circle && renderDisc(circle.center, circleRadius, CIRCLE_STYLE)}
        {userPosition && renderDisc(userPosition, 9, POSITION_STYLE)}
        {markers.map((marker) => (
          <Overlay
            key={marker.id}
            anchor={[marker.lat, marker.lng]}
            offset={[PIN_SIZE.width / 2, PIN_SIZE.height]}
          >
            <input
              type="image"
              data-testid="map pin"
              src={marker.imageUri}
              alt={marker.label}
              style={PIN_SIZE}
              onClick={() => onMarkerPress(marker)}
            />
          </Overlay>
        ))}
      </PigeonMap>
    </div>
  );
}
