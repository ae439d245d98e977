import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { NETWORK_IDS, NETWORKS } from '../../../functions/shared/networks.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useTheme } from '../../styles/theme.js';
import { spacing } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { describeCrossPost } from './describeCrossPost.js';
import { LinkButton } from './LinkButton.js';
import { RetryButton } from './RetryButton.js';
import { useCrossPosts } from './useCrossPosts.js';
import { useLinkedNetworks } from './useLinkedNetworks.js';

function StatusIcon({ status }) {
  const { colors } = useTheme();
  if (status === 'sent') return <CircleCheck size={20} color={colors.success} />;
  if (status === 'failed') return <CircleAlert size={20} color={colors.error} />;
  return <ActivityIndicator color={colors.textSecondary} />;
}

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
        <View key={crossPost.network} style={styles.row}>
          <View>
            <StatusIcon status={crossPost.status} />
          </View>
          <AppText aria-live="polite" style={styles.message}>
            {describeCrossPost(crossPost)}
          </AppText>
          {Boolean(crossPost.externalUrl) && <ViewButton crossPost={crossPost} />}
          {crossPost.status === 'failed' && <FailureActions crossPost={crossPost} />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 44 },
  message: { flex: 1, fontSize: 14, paddingVertical: spacing.xs },
});
