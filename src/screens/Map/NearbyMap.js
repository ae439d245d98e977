import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { Button } from '../../components/Button.js';
import { PlaceSearch } from '../../components/location/PlaceSearch.js';
import { TileMap } from '../../components/location/TileMap.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { shadows } from '../../styles/tokens.js';
import { getDistanceKm } from '../../utilities/mapGeometry.js';
import { NearbyPanel } from './NearbyPanel.js';
import { RadiusChip, RadiusSegments } from './RadiusControls.js';
import { useNearbyPosts } from './useNearbyPosts.js';
import { usePins } from './usePins.js';
import { useSearchCamera } from './useSearchCamera.js';

const DEFAULT_RADIUS_KM = 5;
// "Search this area" shows after a pan of this fraction of the radius.
const MIN_PAN_FRACTION = 0.2;
// Keeps a zoom that the map rounds down inside the requested level.
const ZOOM_MARGIN = 0.2;

export function NearbyMap({ origin, userPosition, searchProps, onOriginChange }) {
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const search = useNearbyPosts(origin, radiusKm);

  const searchCamera = useSearchCamera(origin, radiusKm);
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
  const pins = usePins(search.posts, zoom);
  const panDistanceKm = getDistanceKm(center, searchCamera.center);

  function searchVisibleArea() {
    // The circle sits below the camera's center, by less distance once the map is zoomed in.
    const magnification = Math.max(1, 2 ** (zoom - searchCamera.zoom));
    const latOffset = (searchCamera.center.lat - origin.lat) / magnification;
    onOriginChange({ lat: center.lat - latOffset, lng: center.lng });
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
        <PlaceSearch
          {...searchProps}
          trailing={isShortScreen && <RadiusChip value={radiusKm} onChange={setRadiusKm} />}
        >
          {!isShortScreen && <RadiusSegments value={radiusKm} onChange={setRadiusKm} />}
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
  searchAgain: { alignSelf: 'center' },
});
