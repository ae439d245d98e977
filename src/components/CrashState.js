import Bandage from 'lucide-react-native/icons/bandage';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';

/** The error boundary's fallback. */
export function CrashState({ resetErrorBoundary }) {
  return (
    <Screen hasBottomInset>
      <EmptyState
        icon={Bandage}
        title="Something went wrong"
        message="Your edits and uploads are saved on this phone."
        actions={[{ label: 'Start again', onPress: () => resetErrorBoundary() }]}
      />
    </Screen>
  );
}
