import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { ErrorNotice } from '../../components/ErrorNotice.js';
import { IconButton } from '../../components/IconButton.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { spacing } from '../../styles/tokens.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';
import { formatCount } from '../../utilities/formatCount.js';

/** The progress of a multi-photo import, then the causes for the photos that it left out. */
export function ImportStatus({ progress, importErrors, clearImportErrors }) {
  if (progress) {
    const label = `Preparing photo ${progress.index + 1} of ${progress.count}`;
    return (
      <Card style={styles.progress}>
        <AppText variant="captionBold">{label}</AppText>
        <ProgressBar label={label} progress={progress.index / progress.count} />
      </Card>
    );
  }
  if (importErrors.length === 0) return null;
  return (
    <ErrorNotice
      title={`${formatCount(importErrors.length, 'photo')} couldn’t be added`}
      message={[...new Set(importErrors.map(getErrorMessage))].join('\n')}
      trailing={
        <IconButton
          icon={X}
          iconSize={20}
          label="Dismiss"
          style={styles.dismiss}
          onPress={clearImportErrors}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  dismiss: { marginHorizontal: -spacing.sm },
});
