import { useController } from 'react-hook-form';
import { MAX_ALBUM_DESCRIPTION_LENGTH } from '../../../functions/shared/limits.js';
import { TITLE_RULES } from '../../components/albums/albumForm.js';
import { ALBUM_VISIBILITY_LABELS } from '../../components/albums/albumLabels.js';
import { ChoiceField } from '../../components/ChoiceField.js';
import { FormField } from '../../components/FormField.js';
import { LocationRow } from '../../components/location/LocationRow.js';
import { OptionalTextField } from '../../components/OptionalTextField.js';
import { RowGroup } from '../../components/RowGroup.js';

const CONTRIBUTOR_CHOICES = {
  owner: { label: 'Just me', description: 'Only you can add photos.' },
  members: { label: 'Contributors', description: 'You and the people you invite as contributors.' },
  anyone: { label: 'Anyone', description: 'Anyone signed in who can see the album.' },
};

export function AlbumFields({ control, onVisibilityChange }) {
  const { field: visibility } = useController({ control, name: 'visibility' });
  const { field: contributorMode } = useController({ control, name: 'contributorMode' });
  const { field: location } = useController({ control, name: 'location' });

  function changeVisibility(value) {
    visibility.onChange(value);
    onVisibilityChange?.(value);
  }

  return (
    <>
      <FormField
        control={control}
        name="title"
        rules={TITLE_RULES}
        label="Title"
        isLabelVisible
        placeholder="Summer road trip"
        enterKeyHint="done"
      />
      <OptionalTextField
        control={control}
        name="description"
        label="Description"
        maxLength={MAX_ALBUM_DESCRIPTION_LENGTH}
      />
      <ChoiceField
        label="Who can see it"
        choices={ALBUM_VISIBILITY_LABELS}
        value={visibility.value}
        onChange={changeVisibility}
      />
      {visibility.value !== 'private' && (
        <ChoiceField
          label="Who can add photos"
          choices={CONTRIBUTOR_CHOICES}
          value={contributorMode.value}
          onChange={contributorMode.onChange}
        />
      )}
      <RowGroup>
        <LocationRow value={location.value} onChange={location.onChange} />
      </RowGroup>
    </>
  );
}
