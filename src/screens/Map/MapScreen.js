import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaceSearch } from '../../components/location/PlaceSearch.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { TabAppBar } from '../../components/TabAppBar.js';
import { LocationPrompt } from './LocationPrompt.js';
import { NearbyMap } from './NearbyMap.js';
import { LoadingPanel } from './NearbyPanel.js';
import { useSearchOrigin } from './useSearchOrigin.js';

export function MapScreen({ route }) {
  const searchFieldRef = useRef(null);
  const { origin, setOrigin, userPosition, locateUser, isLocating, locationError } =
    useSearchOrigin(route.params?.center);
  const searchProps = {
    isLocating,
    onLocate: locateUser,
    onSelect: ({ lat, lng, name }) => setOrigin({ lat, lng, placeName: name }),
  };

  return (
    <Screen>
      <TabAppBar title="Nearby" />
      <OfflineBanner />
      {origin ? (
        <NearbyMap
          origin={origin}
          userPosition={userPosition}
          searchProps={searchProps}
          onOriginChange={setOrigin}
        />
      ) : (
        <View style={styles.prompt}>
          {isLocating ? (
            <View style={styles.loading}>
              <Skeleton style={styles.skeleton} />
              <LoadingPanel title="Finding your location…" />
            </View>
          ) : (
            <LocationPrompt
              error={locationError}
              onLocate={locateUser}
              onTypePlace={() => searchFieldRef.current.focus()}
            />
          )}
          <PlaceSearch ref={searchFieldRef} {...searchProps} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1, paddingTop: 56 },
  loading: { position: 'absolute', inset: 0 },
  skeleton: { flex: 1, borderRadius: 0 },
});
