import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles/tokens.js';

// FlashList would otherwise keep its scroll position and hide rows that arrive at the top.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A padded FlashList for rows of people. */
export function UserList(listProps) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: insets.bottom + spacing.xl,
      }}
      {...listProps}
    />
  );
}
