import { Image } from 'expo-image';
import { getStorageKey } from '../../../functions/shared/mediaKeys.js';
import { useServices } from '../../hooks/useServices.js';
import { useTheme } from '../../styles/theme.js';
import { isPendingJob } from '../../uploads/uploadJob.js';
import { PostImage } from './PostImage.js';

/** An upload job's photo: the local file until it is posted, then the post's thumbnail. */
export function JobImage({ job, style }) {
  const { colors } = useTheme();
  const { fileStore } = useServices();

  if (!isPendingJob(job)) {
    const post = { storageKey: getStorageKey(job.ownerId, job.id) };
    return <PostImage post={post} rendition="thumbnail" style={style} />;
  }
  return (
    <Image
      source={fileStore.getUri(job.localUri)}
      recyclingKey={job.id}
      cachePolicy="memory"
      style={[{ backgroundColor: colors.fill }, style]}
    />
  );
}
