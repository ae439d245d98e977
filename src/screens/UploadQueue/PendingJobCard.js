import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { AppText } from '../../components/AppText.js';
import { requestConfirmation } from '../../components/ConfirmDialog.js';
import { IconButton } from '../../components/IconButton.js';
import {
  getJobErrorMessage,
  getJobStateColor,
  getJobStateLabel,
} from '../../components/posts/jobLabels.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { showErrorToast } from '../../components/Toasts.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import {
  cancelUpload,
  retryUpload,
  retryUploadOnCellular,
  selectUploadConditions,
} from '../../store/uploadsSlice.js';
import { spacing } from '../../styles/tokens.js';
import { isWifiRequired, JobState, MAX_ATTEMPT_COUNT } from '../../uploads/uploadJob.js';
import { formatCount } from '../../utilities/formatCount.js';
import { getJobTitle, JobCard } from './JobCard.js';

// The errors of posts.create that another album would avoid.
const ALBUM_ERROR_CODES = [
  ErrorCode.CANNOT_CONTRIBUTE,
  ErrorCode.NOT_FOUND,
  ErrorCode.BLOCKED,
  ErrorCode.ALBUM_LIMIT,
];

const CANCEL_CONFIRMATION = {
  title: 'Cancel this upload?',
  message: 'The photo won’t be posted, and its caption will be lost.',
  confirmLabel: 'Don’t post it',
  cancelLabel: 'Keep it',
  isDestructive: true,
};
const CELLULAR_CONFIRMATION = {
  title: 'Use mobile data?',
  message: 'You chose to upload on Wi-Fi only. This changes that for this photo alone.',
  confirmLabel: 'Upload now',
  cancelLabel: 'Wait for Wi-Fi',
};

// A failed job makes no more attempts, so its text leaves out the maximum.
function describeAttempts({ state, attempts }) {
  return state === JobState.FAILED
    ? formatCount(attempts, 'try', 'tries')
    : `${attempts} of ${MAX_ATTEMPT_COUNT} tries`;
}

export function PendingJobCard({ job }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const conditions = useSelector(selectUploadConditions);
  const hasFailed = job.state === JobState.FAILED;
  const stateLabel = getJobStateLabel(job, conditions);

  const [cancelJob] = useAsyncAction(async () => {
    if (!(await requestConfirmation(CANCEL_CONFIRMATION))) return;
    const isCancelled = await dispatch(cancelUpload(job.id));
    if (!isCancelled) showErrorToast('This photo was already posted. Open it to delete it.');
  });

  const [retryJob] = useAsyncAction(async () => {
    const isCellularAllowed =
      isWifiRequired(job, conditions) && (await requestConfirmation(CELLULAR_CONFIRMATION));
    await dispatch(isCellularAllowed ? retryUploadOnCellular(job.id) : retryUpload(job.id));
    if (!conditions.isConnected) showErrorToast('You’re offline. It will post when you’re back.');
  });

  if (job.state === JobState.QUEUED || job.state === JobState.UPLOADING) {
    const cancelButton = (
      <IconButton
        icon={X}
        iconSize={20}
        label="Cancel"
        accessibilityHint={getJobTitle(job)}
        style={styles.cancel}
        onPress={cancelJob}
      />
    );
    return (
      <JobCard job={job} trailing={cancelButton}>
        <AppText variant="caption" color="textSecondary">
          {stateLabel}
          {job.attempts > 0 && ` · try ${job.attempts + 1} of ${MAX_ATTEMPT_COUNT}`}
        </AppText>
        <ProgressBar label="Upload progress" progress={job.progress} style={styles.progress} />
      </JobCard>
    );
  }

  const isAlbumError = ALBUM_ERROR_CODES.includes(job.lastError);
  const editOptions = () => navigation.navigate('EditUpload', { jobId: job.id });
  const actions = [
    isAlbumError && { label: 'Change album', onPress: editOptions },
    !isAlbumError && { label: 'Retry now', onPress: retryJob },
    hasFailed && !isAlbumError && { label: 'Edit', onPress: editOptions },
    { label: 'Cancel', onPress: cancelJob },
  ].filter(Boolean);

  return (
    <JobCard job={job} actions={actions}>
      <AppText variant="caption" color="textSecondary">
        <AppText variant="captionBold" color={getJobStateColor(job)}>
          {stateLabel}
        </AppText>
        {job.attempts > 0 && ` · ${describeAttempts(job)}`}
      </AppText>
      {Boolean(job.lastError) && (
        <AppText variant="caption" color="textSecondary">
          {getJobErrorMessage(job)}
        </AppText>
      )}
    </JobCard>
  );
}

const styles = StyleSheet.create({
  cancel: { marginHorizontal: -spacing.sm },
  progress: { marginTop: spacing.sm },
});
