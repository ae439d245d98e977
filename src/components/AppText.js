import { Text } from 'react-native';
import { useTheme } from '../styles/theme.js';
import { MAX_FONT_SCALE, typography } from '../styles/tokens.js';

/** `variant` is a key of `typography`, and `color` is a key of the palette. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
