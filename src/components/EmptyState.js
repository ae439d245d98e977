import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale.js';
import { spacing } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { StateIllustration } from './StateIllustration.js';

// With less height, at the default text size, the illustration would push the action out of view.
const MIN_ILLUSTRATED_HEIGHT = 320;

/**
 * A full-screen state. `actions` holds Button props, the first being the primary action. It scrolls
 * on a small screen; set `isScrollable` to false inside a list.
 */
export function EmptyState({ icon, title, message, actions = [], isScrollable = true }) {
  const minHeight = MIN_ILLUSTRATED_HEIGHT * useFontScale();
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const content = (
    <View style={styles.content}>
      {availableHeight >= minHeight && <StateIllustration icon={icon} />}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </View>
    </View>
  );
  if (!isScrollable) return content;
  return (
    <ScrollView
      contentContainerStyle={styles.scrollContent}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  title: { marginTop: spacing.lg, textAlign: 'center' },
  message: { marginTop: spacing.sm, maxWidth: 320, textAlign: 'center' },
  actions: { marginTop: 20, minWidth: 220, maxWidth: '100%', gap: spacing.md },
});
