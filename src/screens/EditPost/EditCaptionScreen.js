import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { PostImage } from '../../components/posts/PostImage.js';
import { CaptionField } from '../../components/sharing/CaptionField.js';
import { OptionsForm } from '../../components/sharing/OptionsForm.js';
import { showToast } from '../../components/Toasts.js';
import { useApi } from '../../hooks/useServices.js';
import { EditPostFrame } from './EditPostFrame.js';

function CaptionForm({ post }) {
  const api = useApi();
  const form = useForm({ defaultValues: { caption: post.caption } });
  const photo = <PostImage post={post} rendition="thumbnail" style={StyleSheet.absoluteFill} />;

  async function saveCaption({ caption }) {
    await api.posts.updateCaption(post.id, caption);
    showToast('Caption saved');
  }

  return (
    <OptionsForm form={form} onSubmit={saveCaption}>
      <CaptionField control={form.control} photo={photo} autoFocus />
    </OptionsForm>
  );
}

export function EditCaptionScreen() {
  return <EditPostFrame title="Edit caption" Form={CaptionForm} />;
}
