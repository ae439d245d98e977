import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUploadConditions } from '../../store/uploadsSlice.js';
import { JobState } from '../../uploads/uploadJob.js';
import { Touchable } from '../Touchable.js';
import { JobImage } from './JobImage.js';
import { getJobStateColor, getJobStateLabel } from './jobLabels.js';
import { TileBadge } from './TileBadge.js';

const JOB_STATE_ICONS = { [JobState.UPLOADING]: CloudUpload, [JobState.FAILED]: CircleAlert };

/** A grid tile for a photo that is still in the upload queue. */
export function PendingPhotoTile({ job, style }) {
  const navigation = useNavigation();
  const label = getJobStateLabel(job, useSelector(selectUploadConditions));

  return (
    <Touchable
      label={`Your photo, ${label}`}
      style={style}
      onPress={() => navigation.navigate('UploadQueue')}
    >
      <JobImage job={job} style={styles.photo} />
      <TileBadge
        icon={JOB_STATE_ICONS[job.state] ?? Clock}
        label={label}
        color={getJobStateColor(job)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', inset: 0, opacity: 0.6 },
});
