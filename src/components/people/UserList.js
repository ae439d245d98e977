import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles/tokens.js';
import { EmptyState } from '../EmptyState.js';
import { ErrorState } from '../ErrorState.js';
import { List } from '../List.js';
import { UserListSkeleton } from './UserListSkeleton.js';

/** A list of people with its error, loading and empty states. `emptyState` is EmptyState props. */
export function UserList({ data, isLoading, error, onRetry, emptyState, ...listProps }) {
  const insets = useSafeAreaInsets();

  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  if (isLoading) return <UserListSkeleton />;
  if (emptyState && data.length === 0) return <EmptyState {...emptyState} />;
  return (
    <List
      data={data}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: insets.bottom + spacing.xl,
      }}
      {...listProps}
    />
  );
}
