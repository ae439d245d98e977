import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Plus from 'lucide-react-native/icons/plus';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAlbumChoices } from '../../store/albumChoices.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { Touchable } from '../Touchable.js';
import { AlbumCover } from './AlbumCover.js';
import { AlbumSummary } from './AlbumSummary.js';

function Choice({ label, leading, detail, isSelected, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      style={styles.choice}
      {...touchableProps}
    >
      {leading}
      <View style={styles.labels}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {label}
        </AppText>
        {detail}
      </View>
      {isSelected && <CircleCheck size={24} color={colors.primaryText} />}
    </Touchable>
  );
}

function IconTile({ icon: Icon, color, fillColor }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[fillColor] }]}>
      <Icon size={22} color={colors[color]} />
    </View>
  );
}

export function AlbumChoiceList({ selectedAlbum, onSelect, onCreate }) {
  const choices = useSelector(selectAlbumChoices);
  const isSelected = (album) => album.id === selectedAlbum?.id;
  // A public album that the user only visits, or one made in this picker, is in no stored list.
  const albums = selectedAlbum && !choices.some(isSelected) ? [selectedAlbum, ...choices] : choices;

  return (
    <FlatList
      style={styles.list}
      data={albums}
      keyExtractor={(album) => album.id}
      ListHeaderComponent={
        <>
          <Choice
            role="button"
            label="New album"
            leading={<IconTile icon={Plus} color="onAccent" fillColor="accent" />}
            onPress={onCreate}
          />
          <Choice
            label="No album"
            leading={<IconTile icon={CircleSlash} color="textSecondary" fillColor="fill" />}
            isSelected={!selectedAlbum}
            onPress={() => onSelect(null)}
          />
        </>
      }
      renderItem={({ item: album }) => (
        <Choice
          label={album.title}
          leading={<AlbumCover album={album} style={styles.tile} />}
          detail={<AlbumSummary album={album} />}
          isSelected={isSelected(album)}
          onPress={() => onSelect(album)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  choice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  labels: { flex: 1 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    borderRadius: radii.input,
  },
});
