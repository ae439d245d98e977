import { useCallback } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { PostPlaceholder } from '../../components/posts/PostPlaceholder.js';
import { RowGroup } from '../../components/RowGroup.js';
import { HideLocationField, LocationField } from '../../components/sharing/LocationFields.js';
import { OptionsForm } from '../../components/sharing/OptionsForm.js';
import { StatusText } from '../../components/StatusText.js';
import { showToast } from '../../components/Toasts.js';
import { useApi } from '../../hooks/useServices.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { EditPostFrame } from './EditPostFrame.js';
import { PostSummary } from './PostSummary.js';

function describeLocation({ location, hideLocation }) {
  if (!location) return 'This photo has no location.';
  return hideLocation
    ? 'Only you can see where this photo was taken. It stays off the map.'
    : 'Everyone who can see this photo can see where it was taken, and find it on the map.';
}

function LocationForm({ post, location }) {
  const api = useApi();
  // `location` can start as Firestore's cached copy, from before the last change.
  const form = useForm({
    values: { location, hideLocation: post.hideLocation },
    resetOptions: { keepDirtyValues: true },
  });
  const description = useWatch({ control: form.control, compute: describeLocation });

  async function saveLocation(values) {
    await api.posts.updateLocation(post.id, values);
    showToast('Location saved');
  }

  return (
    <OptionsForm form={form} onSubmit={saveLocation}>
      <PostSummary post={post} />
      <RowGroup>
        <LocationField control={form.control} />
        <HideLocationField control={form.control} />
      </RowGroup>
      <StatusText message={description} variant="caption" color="textSecondary" />
    </OptionsForm>
  );
}

// A post with a hidden location has no coordinates, so they are read from the owner's document.
function StoredLocationForm({ post }) {
  const api = useApi();
  const { data, error, retry } = useSubscription(
    useCallback(
      (...listeners) => api.posts.subscribeToLocation(post.id, ...listeners),
      [api, post.id],
    ),
  );
  if (data === undefined) return <PostPlaceholder error={error} retry={retry} />;

  const location = data && { lat: data.lat, lng: data.lng, placeName: data.placeName };
  return <LocationForm post={post} location={location} />;
}

export function EditLocationScreen() {
  return <EditPostFrame title="Edit location" Form={StoredLocationForm} />;
}
