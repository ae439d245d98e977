import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppBar } from '../../components/AppBar.js';
import { ErrorNotice } from '../../components/ErrorNotice.js';
import { JobImage } from '../../components/posts/JobImage.js';
import { getJobErrorMessage } from '../../components/posts/jobLabels.js';
import { Screen } from '../../components/Screen.js';
import { CaptionField } from '../../components/sharing/CaptionField.js';
import { OptionsForm } from '../../components/sharing/OptionsForm.js';
import { retryUploadWithOptions, selectJob } from '../../store/uploadsSlice.js';
import { ShareFields } from './ShareFields.js';

/** The Share form for a failed job. Posting retries the job with the changed options. */
export function EditUploadScreen({ route }) {
  const { jobId } = route.params;
  const dispatch = useDispatch();
  const job = useSelector((state) => selectJob(state, jobId));
  const form = useForm({ defaultValues: job?.draftShareOptions });
  const retryJob = (shareOptions) => dispatch(retryUploadWithOptions(jobId, shareOptions));

  return (
    <Screen>
      <AppBar title="Edit post" />
      {job && (
        <OptionsForm form={form} submitLabel="Post" onSubmit={retryJob}>
          {Boolean(job.lastError) && (
            <ErrorNotice title="Couldn’t post" message={getJobErrorMessage(job)} />
          )}
          <CaptionField
            control={form.control}
            photo={<JobImage job={job} style={StyleSheet.absoluteFill} />}
          />
          <ShareFields form={form} />
        </OptionsForm>
      )}
    </Screen>
  );
}
