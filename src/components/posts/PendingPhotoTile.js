import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { spacing } from '../../styles/tokens.js';
import { JobState } from '../../uploads/uploadJob.js';
import { AppText } from '../AppText.js';
import { ProgressBar } from '../ProgressBar.js';
import { Touchable } from '../Touchable.js';
import { JobImage } from './JobImage.js';
import { JOB_STATE_LABELS } from './jobStateLabels.js';

const ICONS = { [JobState.UPLOADING]: CloudUpload, [JobState.FAILED]: CircleAlert };

/** A grid tile for a photo that is still in the upload queue. */
export function PendingPhotoTile({ job, style }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const Icon = ICONS[job.state] ?? Clock;
  const label = JOB_STATE_LABELS[job.state];

  return (
    <Touchable
      label={`Your photo, ${label}`}
      style={style}
      onPress={() => navigation.navigate('UploadQueue')}
    >
      <JobImage job={job} style={StyleSheet.absoluteFill} />
      <View style={[styles.overlay, { backgroundColor: colors.scrim }]}>
        <Icon size={24} color={colors.onPrimary} />
        <AppText variant="captionBold" color="onPrimary" style={styles.label}>
          {label}
        </AppText>
        {job.state === JobState.UPLOADING && (
          <ProgressBar label="Upload progress" progress={job.progress} style={styles.progress} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  label: { textAlign: 'center' },
  progress: { width: '70%' },
});
