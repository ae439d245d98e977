import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getLengthError } from '../utilities/getLengthError.js';
import { CharacterCounter } from './CharacterCounter.js';
import { FormField } from './FormField.js';

/** A multiline form field with a counter. `maxLength` is in grapheme clusters. */
export function OptionalTextField({ control, name, label, maxLength }) {
  const text = useWatch({ control, name });
  return (
    <FormField
      control={control}
      name={name}
      rules={{ validate: (value) => getLengthError(value, maxLength) }}
      label={label}
      isLabelVisible
      placeholder="Optional"
      multiline
      inputStyle={styles.input}
      footer={<CharacterCounter text={text} maxLength={maxLength} />}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 68 },
});
