import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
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
    <Card role="alert" style={styles.errors}>
      <View style={styles.errorText}>
        <AppText variant="bodyBold" color="error">
          {`${formatCount(importErrors.length, 'photo')} couldn’t be added`}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {[...new Set(importErrors.map(getErrorMessage))].join('\n')}
        </AppText>
      </View>
      <IconButton icon={X} iconSize={20} label="Dismiss" onPress={clearImportErrors} />
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  errors: { flexDirection: 'row', alignItems: 'center', paddingRight: 0 },
  errorText: { flex: 1 },
});
