import { NETWORKS } from '../../../functions/shared/networks.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useApi } from '../../hooks/useServices.js';
import { Button } from '../Button.js';

export function RetryButton({ crossPost: { photoId, network } }) {
  const api = useApi();
  const [retryCrossPost, isRetrying] = useAsyncAction(() =>
    api.networks.retryCrossPost(photoId, network),
  );
  return (
    <Button
      variant="link"
      size="small"
      label="Retry"
      accessibilityLabel={`Retry ${NETWORKS[network].label}`}
      isLoading={isRetrying}
      onPress={retryCrossPost}
    />
  );
}
