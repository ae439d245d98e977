import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppBar } from '../../components/AppBar.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Touchable } from '../../components/Touchable.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { clearDoneUploads, selectDoneJobs, selectPendingJobs } from '../../store/uploadsSlice.js';
import { useTheme } from '../../styles/theme.js';
import { spacing } from '../../styles/tokens.js';
import { isPendingJob } from '../../uploads/uploadJob.js';
import { formatRelativeTime } from '../../utilities/formatRelativeTime.js';
import { getJobTitle, JobCard } from './JobCard.js';
import { PendingJobCard } from './PendingJobCard.js';

function DoneJobCard({ job }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      label={`${getJobTitle(job)}, posted`}
      onPress={() => navigation.navigate('PhotoDetail', { postId: job.id })}
    >
      <JobCard job={job} trailing={<CircleCheck color={colors.success} />}>
        <AppText variant="caption" color="textSecondary">
          {formatRelativeTime(job.postedAt)}
        </AppText>
      </JobCard>
    </Touchable>
  );
}

// Memoized so that one job's progress does not render the other rows.
const JobRow = memo(function JobRow({ job }) {
  return isPendingJob(job) ? <PendingJobCard job={job} /> : <DoneJobCard job={job} />;
});

export function UploadQueueScreen({ navigation }) {
  const dispatch = useDispatch();
  const pendingJobs = useSelector(selectPendingJobs);
  const doneJobs = useSelector(selectDoneJobs);
  const [clearDoneJobs] = useAsyncAction(() =>
    dispatch(clearDoneUploads(doneJobs.map((job) => job.id))),
  );

  function renderSectionHeader({ section }) {
    if (!section.title || section.data.length === 0) return null;
    const clearButton = (
      <Button label="Clear" variant="link" size="small" onPress={clearDoneJobs} />
    );
    return (
      <SectionTitle trailing={clearButton} style={styles.sectionTitle}>
        {section.title}
      </SectionTitle>
    );
  }

  return (
    <Screen hasBottomInset>
      <AppBar title="Uploads" />
      <OfflineBanner message="You’re offline. Uploads continue when you’re back." />
      {pendingJobs.length + doneJobs.length === 0 ? (
        <EmptyState
          icon={CloudUpload}
          title="Nothing to upload"
          message="Photos you post wait here until they’re safely online."
          actions={[
            { label: 'Share a photo', onPress: () => navigation.navigate('LibraryPicker') },
          ]}
        />
      ) : (
        <SectionList
          sections={[{ data: pendingJobs }, { title: 'Posted', data: doneJobs }]}
          renderItem={({ item }) => <JobRow job={item} />}
          renderSectionHeader={renderSectionHeader}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  sectionTitle: { marginBottom: spacing.xs },
});
