import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_CAPTION_LENGTH } from '../../../functions/shared/limits.js';
import { radii, spacing } from '../../styles/tokens.js';
import { getLengthError } from '../../utilities/getLengthError.js';
import { CharacterCounter } from '../CharacterCounter.js';
import { TextField } from '../TextField.js';

/** The form field `caption`, beside `photo`, an image that fills its parent. */
export function CaptionField({ control, photo, ...inputProps }) {
  const { value, onChange } = useController({ control, name: 'caption' }).field;
  return (
    <View style={styles.row}>
      <View style={styles.photo}>{photo}</View>
      <TextField
        label="Caption"
        placeholder="Write a caption…"
        multiline
        value={value}
        onChangeText={onChange}
        errorMessage={getLengthError(value, MAX_CAPTION_LENGTH)}
        footer={<CharacterCounter text={value} maxLength={MAX_CAPTION_LENGTH} />}
        style={styles.field}
        fieldStyle={styles.frame}
        inputStyle={styles.input}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  photo: { width: 97, height: 97, overflow: 'hidden', borderRadius: radii.card },
  field: { flex: 1 },
  // Scrolled text stays clear of the border.
  frame: { paddingTop: spacing.sm },
  input: { minHeight: 60, maxHeight: 160, paddingTop: spacing.xs, paddingBottom: 0 },
});
