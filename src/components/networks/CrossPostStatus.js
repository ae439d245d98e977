import { StyleSheet } from 'react-native';
import { NETWORK_IDS, NETWORKS } from '../../../functions/shared/networks.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { DeliveryStatusRow } from '../DeliveryStatusRow.js';
import { describeCrossPost } from './describeCrossPost.js';
import { LinkButton } from './LinkButton.js';
import { RetryButton } from './RetryButton.js';
import { useCrossPosts } from './useCrossPosts.js';
import { useLinkedNetworks } from './useLinkedNetworks.js';

function ViewButton({ crossPost: { network, externalUrl } }) {
  const { system } = useServices();
  const [openPost] = useAsyncAction(() => system.openUrl(externalUrl));
  return (
    <Button
      variant="link"
      size="small"
      label="View"
      accessibilityLabel={`View on ${NETWORKS[network].label}`}
      onPress={openPost}
    />
  );
}

function FailureActions({ crossPost }) {
  const { links } = useLinkedNetworks();
  const link = links?.find(({ network }) => network === crossPost.network);
  const shouldLink = Boolean(links) && (!link || link.isRevoked);
  return (
    <>
      {shouldLink && <LinkButton network={crossPost.network} revokedLink={link} />}
      <RetryButton crossPost={crossPost} />
    </>
  );
}

/** The live status of each outside network that the owner sent `postId` to. */
export function CrossPostStatus({ postId }) {
  const crossPosts = useCrossPosts(postId);
  const orderedCrossPosts = NETWORK_IDS.flatMap((id) =>
    crossPosts.filter(({ network }) => network === id),
  );
  if (orderedCrossPosts.length === 0) return null;

  return (
    <Card style={styles.card}>
      {orderedCrossPosts.map((crossPost) => (
        <DeliveryStatusRow
          key={crossPost.network}
          status={crossPost.status}
          message={describeCrossPost(crossPost)}
        >
          {Boolean(crossPost.externalUrl) && <ViewButton crossPost={crossPost} />}
          {crossPost.status === 'failed' && <FailureActions crossPost={crossPost} />}
        </DeliveryStatusRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
