import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAlbum } from '../../hooks/useAlbum.js';
import { createUnsavedAlbum } from '../../store/albumChoices.js';
import { loadSharedAlbums } from '../../store/albumsSlice.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { createId } from '../../utilities/createId.js';
import { Row } from '../Row.js';
import { Sheet } from '../Sheet.js';
import { AlbumChoiceList } from './AlbumChoiceList.js';
import { QuickAlbumForm } from './QuickAlbumForm.js';

/**
 * A Row that picks a post's album. `value` is `{ albumId, newAlbum }`, and
 * `onChange(value, album)` also receives the chosen album, or null.
 */
export function AlbumRow({ value, onChange }) {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const [isOpen, setIsOpen] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  const { album: savedAlbum, isUnavailable } = useAlbum(value.newAlbum ? null : value.albumId);
  const selectedAlbum = value.newAlbum ? createUnsavedAlbum(value, userId) : savedAlbum;
  const title = isUnavailable ? 'No longer available' : selectedAlbum?.title;

  function openPicker() {
    Keyboard.dismiss();
    dispatch(loadSharedAlbums());
    setIsCreating(false);
    setIsOpen(true);
  }

  function selectAlbum(album) {
    onChange({ albumId: album?.id ?? null, newAlbum: album?.newAlbum ?? null }, album);
    setIsOpen(false);
  }

  return (
    <>
      <Row
        icon={Images}
        label="Album"
        value={value.albumId ? title : 'None'}
        onPress={openPicker}
      />
      <Sheet
        isVisible={isOpen}
        title={isCreating ? 'New album' : 'Choose an album'}
        onClose={() => setIsOpen(false)}
      >
        {isCreating ? (
          <QuickAlbumForm
            onSubmit={(newAlbum) =>
              selectAlbum(createUnsavedAlbum({ albumId: createId(), newAlbum }, userId))
            }
            onCancel={() => setIsCreating(false)}
          />
        ) : (
          <AlbumChoiceList
            selectedAlbum={selectedAlbum}
            onSelect={selectAlbum}
            onCreate={() => setIsCreating(true)}
          />
        )}
      </Sheet>
    </>
  );
}
