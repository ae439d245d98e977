import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_ALBUM_DESCRIPTION_LENGTH } from '../../../functions/shared/limits.js';
import { DESCRIPTION_RULES, TITLE_RULES } from '../../components/albums/albumForm.js';
import { ALBUM_VISIBILITY_LABELS } from '../../components/albums/albumLabels.js';
import { CharacterCounter } from '../../components/CharacterCounter.js';
import { ChoiceField } from '../../components/ChoiceField.js';
import { FormField } from '../../components/FormField.js';
import { LocationRow } from '../../components/location/LocationRow.js';
import { RowGroup } from '../../components/RowGroup.js';

const CONTRIBUTOR_CHOICES = {
  owner: { label: 'Just me', description: 'Only you can add photos.' },
  members: { label: 'Contributors', description: 'You and the people you invite as contributors.' },
  anyone: { label: 'Anyone', description: 'Anyone signed in who can see the album.' },
};

export function AlbumFields({ control, onVisibilityChange }) {
  const description = useWatch({ control, name: 'description' });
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
      <FormField
        control={control}
        name="description"
        rules={DESCRIPTION_RULES}
        label="Description"
        isLabelVisible
        placeholder="Optional"
        multiline
        inputStyle={styles.description}
        footer={<CharacterCounter text={description} maxLength={MAX_ALBUM_DESCRIPTION_LENGTH} />}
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

const styles = StyleSheet.create({
  description: { minHeight: 64 },
});
