import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';

/** An error boundary's fallback. It has no app bar, so the status bar follows the theme. */
export function CrashState({
  title = 'Something went wrong',
  message = 'Your edits and uploads are saved on this phone.',
  actionLabel = 'Start again',
  resetErrorBoundary,
}) {
  const actions = [{ label: actionLabel, onPress: () => resetErrorBoundary() }];
  return (
    <Screen hasBottomInset>
      <StatusBar style="auto" />
      <EmptyState icon={TriangleAlert} title={title} message={message} actions={actions} />
    </Screen>
  );
}
