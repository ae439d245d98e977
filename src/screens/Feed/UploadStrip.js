import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { JobImage } from '../../components/posts/JobImage.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Touchable } from '../../components/Touchable.js';
import {
  selectDoneJobs,
  selectPendingJobs,
  selectUploadConditions,
} from '../../store/uploadsSlice.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { isWifiRequired, JobState } from '../../uploads/uploadJob.js';
import { formatCount } from '../../utilities/formatCount.js';

// Photos that finished while these were waiting count too, so the bar does not move backward.
function getTotalProgress(activeJobs, doneJobs) {
  const batch = [
    ...activeJobs,
    ...doneJobs.filter((job) => job.postedAt > activeJobs[0].createdAt),
  ];
  return batch.reduce((sum, job) => sum + job.progress, 0) / batch.length;
}

function getWaitingDetail(job, conditions) {
  if (!conditions.isConnected) return 'Continues when you’re back online';
  return isWifiRequired(job, conditions) ? 'Continues on Wi-Fi' : 'Trying again soon';
}

function summarizeJobs(pendingJobs, doneJobs, conditions) {
  const failedJobs = pendingJobs.filter((job) => job.state === JobState.FAILED);
  const activeJobs = pendingJobs.filter((job) => job.state !== JobState.FAILED);
  const uploadingJob = activeJobs.find((job) => job.state === JobState.UPLOADING);
  const activeCount = formatCount(activeJobs.length, 'photo');

  if (uploadingJob) {
    const progress = getTotalProgress(activeJobs, doneJobs);
    return { job: uploadingJob, title: `Posting ${activeCount}`, progress };
  }
  if (failedJobs.length > 0) {
    const title = `Couldn’t post ${formatCount(failedJobs.length, 'photo')}`;
    return { job: failedJobs[0], title, detail: 'Tap to see why', hasFailed: true };
  }
  const [job] = activeJobs;
  return {
    job,
    title: `${activeCount} waiting to post`,
    detail: getWaitingDetail(job, conditions),
  };
}

/** Summarizes the unfinished uploads above the feed, and opens the queue. */
export function UploadStrip() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const pendingJobs = useSelector(selectPendingJobs);
  const doneJobs = useSelector(selectDoneJobs);
  const conditions = useSelector(selectUploadConditions);
  if (pendingJobs.length === 0) return null;

  const { job, title, detail, progress, hasFailed } = summarizeJobs(
    pendingJobs,
    doneJobs,
    conditions,
  );
  return (
    <Animated.View entering={FadeIn}>
      <Touchable
        label={`Uploads: ${title}`}
        accessibilityHint={detail}
        style={[
          styles.strip,
          { backgroundColor: hasFailed ? colors.primarySubtle : colors.accentSubtle },
        ]}
        onPress={() => navigation.navigate('UploadQueue')}
      >
        <JobImage job={job} style={styles.thumbnail} />
        <View style={styles.texts}>
          <AppText variant="captionBold">{title}</AppText>
          {detail ? (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ) : (
            <ProgressBar
              label={title}
              progress={progress}
              trackColor="background"
              style={styles.progress}
            />
          )}
        </View>
        <ChevronRight size={18} color={colors.text} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
  },
  thumbnail: { width: 38, height: 38, borderRadius: 10 },
  texts: { flex: 1 },
  progress: { marginTop: spacing.xs },
});
