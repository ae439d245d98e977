import { useForm } from 'react-hook-form';
import { AudienceFields } from '../../components/sharing/AudienceFields.js';
import { HideLocationField } from '../../components/sharing/LocationFields.js';
import { NetworkFields } from '../../components/sharing/NetworkFields.js';
import { OptionsForm } from '../../components/sharing/OptionsForm.js';
import { showToast } from '../../components/Toasts.js';
import { useApi } from '../../hooks/useServices.js';
import { EditPostFrame } from './EditPostFrame.js';
import { PostSummary } from './PostSummary.js';

function SharingForm({ post }) {
  const api = useApi();
  const { visibility, albumId, hideLocation } = post;
  const form = useForm({
    defaultValues: { visibility, albumId, newAlbum: null, hideLocation, networks: [] },
  });

  async function saveSharing(values) {
    await api.posts.updateSharing(post.id, values);
    showToast('Sharing updated');
  }

  return (
    <OptionsForm form={form} onSubmit={saveSharing}>
      <PostSummary post={post} />
      <AudienceFields form={form} post={post}>
        <HideLocationField control={form.control} />
      </AudienceFields>
      <NetworkFields control={form.control} postId={post.id} />
    </OptionsForm>
  );
}

export function ChangeSharingScreen() {
  return <EditPostFrame title="Change sharing" Form={SharingForm} />;
}
