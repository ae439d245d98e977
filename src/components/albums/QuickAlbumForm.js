import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens.js';
import { Button } from '../Button.js';
import { ChoiceField } from '../ChoiceField.js';
import { FormField } from '../FormField.js';
import { DEFAULT_ALBUM_VISIBILITY, getDefaultContributorMode, TITLE_RULES } from './albumForm.js';
import { ALBUM_VISIBILITY_LABELS } from './albumLabels.js';

/** Collects a `newAlbum` inside the picker. It calls no server, so it also works offline. */
export function QuickAlbumForm({ onSubmit, onCancel }) {
  const { control, handleSubmit } = useForm({ defaultValues: { title: '' } });
  const [visibility, setVisibility] = useState(DEFAULT_ALBUM_VISIBILITY);
  const submitForm = handleSubmit(({ title }) =>
    onSubmit({
      title: title.trim(),
      visibility,
      contributorMode: getDefaultContributorMode(visibility),
    }),
  );

  return (
    <ScrollView
      style={styles.scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.form}
    >
      <FormField
        control={control}
        name="title"
        rules={TITLE_RULES}
        label="Album title"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ChoiceField
        label="Who can see the album"
        choices={ALBUM_VISIBILITY_LABELS}
        value={visibility}
        onChange={setVisibility}
      />
      <View style={styles.buttons}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
        <Button label="Create album" style={styles.submit} onPress={submitForm} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  form: { gap: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  submit: { flex: 1 },
});
