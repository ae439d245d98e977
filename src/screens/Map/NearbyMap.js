import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { MAP_RADII_KM } from '../../../functions/shared/enums.js';
import { Button } from '../../components/Button.js';
import { PlaceSearch } from '../../components/location/PlaceSearch.js';
import { TileMap } from '../../components/location/TileMap.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { shadows } from '../../styles/tokens.js';
import { getDistanceKm } from '../../utilities/mapGeometry.js';
import { getSearchCamera } from './getSearchCamera.js';
import { NearbyPanel } from './NearbyPanel.js';
import { useNearbyPosts } from './useNearbyPosts.js';
import { usePins } from './usePins.js';

const RADIUS_OPTIONS = MAP_RADII_KM.map((value) => ({ value, label: `${value} km` }));
const DEFAULT_RADIUS_KM = 5;
// "Search this area" shows after a pan of this fraction of the radius.
const MIN_PAN_FRACTION = 0.2;
// Keeps a zoom that the map rounds down inside the requested integer level.
const ZOOM_MARGIN = 0.2;

export function NearbyMap({ origin, userPosition, searchProps, onOriginChange }) {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const search = useNearbyPosts(origin, radiusKm);

  const searchCamera = useMemo(
    () => getSearchCamera(origin, radiusKm, { width, height }),
    [origin, radiusKm, width, height],
  );
  // Each new search resets the camera, the viewport and the opened group.
  const initialView = {
    searchCamera,
    camera: searchCamera,
    viewport: searchCamera,
    groupPostIds: null,
  };
  const [lastView, setLastView] = useState(initialView);
  const view = lastView.searchCamera === searchCamera ? lastView : initialView;
  const updateView = (changes) => setLastView({ ...view, ...changes });

  const { center, zoom } = view.viewport;
  const pins = usePins(search.posts, Math.floor(zoom));
  const panDistanceKm = getDistanceKm(center, searchCamera.center);

  function searchVisibleArea() {
    // The circle sits below the camera's center, and keeps that offset.
    onOriginChange({ lat: center.lat + origin.lat - searchCamera.center.lat, lng: center.lng });
  }

  function openPost(post) {
    navigation.navigate('PhotoDetail', { postId: post.id });
  }

  function openPin(pin) {
    if (pin.posts.length === 1) openPost(pin.posts[0]);
    else if (pin.splitZoom)
      updateView({ camera: { center: pin, zoom: pin.splitZoom + ZOOM_MARGIN } });
    else updateView({ groupPostIds: pin.posts.map((post) => post.id) });
  }

  return (
    <>
      <TileMap
        camera={view.camera}
        circle={{ center: origin, radiusKm }}
        userPosition={userPosition}
        markers={pins}
        onMarkerPress={openPin}
        onViewportChange={(viewport) => updateView({ viewport })}
      >
        <PlaceSearch {...searchProps}>
          <SegmentedControl
            label="Distance"
            options={RADIUS_OPTIONS}
            value={radiusKm}
            onChange={setRadiusKm}
            style={styles.radius}
          />
          {panDistanceKm > radiusKm * MIN_PAN_FRACTION && (
            <Animated.View entering={FadeInUp} style={styles.searchAgain}>
              <Button
                label="Search this area"
                icon={RotateCw}
                size="small"
                onPress={searchVisibleArea}
                style={shadows.floating}
              />
            </Animated.View>
          )}
        </PlaceSearch>
      </TileMap>
      <NearbyPanel
        search={search}
        radiusKm={radiusKm}
        placeName={origin.placeName}
        groupPostIds={view.groupPostIds}
        onCloseGroup={() => updateView({ groupPostIds: null })}
        onRadiusChange={setRadiusKm}
        onPostPress={openPost}
      />
    </>
  );
}

const styles = StyleSheet.create({
  radius: { alignSelf: 'center', width: 228, ...shadows.floating },
  searchAgain: { alignSelf: 'center' },
});
