import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AlbumGrid } from '../../components/albums/AlbumGrid.js';
import { Button } from '../../components/Button.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { TabAppBar } from '../../components/TabAppBar.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { spacing } from '../../styles/tokens.js';
import { formatCount } from '../../utilities/formatCount.js';
import { AlbumListPlaceholder } from './AlbumListPlaceholder.js';
import { useAlbumList } from './useAlbumList.js';

const LIST_OPTIONS = [
  { value: 'own', label: 'Mine' },
  { value: 'shared', label: 'Shared with me' },
  { value: 'public', label: 'Public' },
];

export function AlbumsScreen({ navigation }) {
  const userId = useSelector(selectUserId);
  const [chosenListName, setChosenListName] = useState(null);
  const listName = chosenListName ?? (userId ? 'own' : 'public');
  const list = useAlbumList(listName);
  const albumCount = list.albums.length;

  const newAlbumButton = (
    <Button
      label="New album"
      icon={Plus}
      variant="accent"
      size="small"
      onPress={() => navigation.navigate('NewAlbum')}
    />
  );
  const header = (
    <SectionTitle trailing={newAlbumButton} style={styles.header}>
      {listName === 'public' ? 'Newest' : formatCount(albumCount, 'album')}
    </SectionTitle>
  );

  return (
    <Screen>
      <TabAppBar title="Albums" />
      <OfflineBanner />
      <SegmentedControl
        label="Album list"
        options={LIST_OPTIONS}
        value={listName}
        onChange={setChosenListName}
        style={styles.lists}
      />
      {albumCount > 0 ? (
        <AlbumGrid
          key={listName}
          albums={list.albums}
          header={header}
          onEndReached={list.loadMore}
        />
      ) : (
        <AlbumListPlaceholder listName={listName} list={list} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lists: { margin: spacing.lg, marginBottom: spacing.sm },
  header: { marginVertical: 6 },
});
