import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

/** `trailing` shows while the field is empty; otherwise a button clears the text. */
export function SearchField({ value, onChangeText, trailing, ...fieldProps }) {
  const clearButton = (
    <IconButton
      icon={X}
      iconSize={20}
      color="textSecondary"
      label="Clear search"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value ? clearButton : trailing}
      {...fieldProps}
    />
  );
}
