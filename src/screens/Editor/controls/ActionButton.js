import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';

/** A small Button that shows only its icon when `isIconOnly`. */
export function ActionButton({
  label,
  accessibilityLabel = label,
  variant = 'secondary',
  isIconOnly = false,
  ...buttonProps
}) {
  return (
    <Button
      label={isIconOnly ? undefined : label}
      accessibilityLabel={accessibilityLabel}
      variant={variant}
      size="small"
      style={isIconOnly && styles.iconOnly}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  iconOnly: { width: 36, paddingHorizontal: 0 },
});
