import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useServices } from '../../hooks/useServices.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';
import { formatByteCount } from '../../utilities/formatByteCount.js';

function ResultRow({ icon: Icon, iconColor, fillColor, title, detail, children }) {
  const { colors } = useTheme();
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View style={styles.result}>
      <View style={[styles.badge, { backgroundColor: colors[fillColor] }]}>
        <Icon color={colors[iconColor]} />
      </View>
      <View style={styles.labels}>
        <AppText role="alert" variant="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
        {children}
      </View>
    </View>
  );
}

export function ExportStatus({ photo, progress, isSaved, error, retry }) {
  const { system } = useServices();

  if (error) {
    return (
      <ResultRow
        icon={TriangleAlert}
        iconColor="error"
        fillColor="primarySubtle"
        title="Not saved to your gallery"
        detail={`${getErrorMessage(error)} Your edit is kept.`}
      >
        <View style={styles.actions}>
          {error.errorCode === ErrorCode.GALLERY_PERMISSION_DENIED && (
            <Button
              label="Open settings"
              variant="accent"
              size="small"
              onPress={() => system.openSettings()}
            />
          )}
          <Button label="Retry" variant="secondary" size="small" onPress={retry} />
        </View>
      </ResultRow>
    );
  }

  if (isSaved) {
    return (
      <ResultRow
        icon={Check}
        iconColor="onAccent"
        fillColor="accent"
        title="Saved to your gallery"
        detail={`${photo.width} × ${photo.height} · ${formatByteCount(photo.byteCount)}`}
      />
    );
  }

  return (
    <View style={styles.progress}>
      <AppText variant="heading">Saving your photo…</AppText>
      <ProgressBar label="Saving your photo" progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  badge: { padding: 10, borderRadius: radii.pill },
  labels: { flex: 1, paddingTop: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  progress: { gap: spacing.md, minHeight: 44 },
});
