import { StyleSheet, View } from 'react-native';
import { NETWORK_IDS, NETWORKS } from '../../../functions/shared/networks.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { spacing } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { RowGroup } from '../RowGroup.js';
import { Toggle } from '../Toggle.js';
import { NetworkRows } from './NetworkRows.js';
import { RetryButton } from './RetryButton.js';
import { useCrossPosts } from './useCrossPosts.js';

// Hermes has no Intl.ListFormat.
function formatNetworkList(networks) {
  const labels = networks.map((network) => NETWORKS[network].label);
  const lastLabel = labels.pop();
  return labels.length > 0 ? `${labels.join(', ')} and ${lastLabel}` : lastLabel;
}

/**
 * `value` holds the networks to send to. With `postId`, a network that was already chosen for the
 * post shows its status instead. `children` are further rows.
 */
export function NetworkToggles({ value, onChange, postId, children }) {
  const crossPosts = useCrossPosts(postId);
  const audienceNote = value.length > 0 && `Anyone can see posts on ${formatNetworkList(value)}.`;
  useAnnouncement(audienceNote, { isSilentOnMount: true });

  function setNetwork(network, isSelected) {
    onChange(NETWORK_IDS.filter((id) => (id === network ? isSelected : value.includes(id))));
  }

  function getLinkedRowProps({ network }) {
    const crossPost = crossPosts.find((candidate) => candidate.network === network);
    if (crossPost?.status === 'failed') {
      return { detail: 'Not sent', trailing: <RetryButton crossPost={crossPost} /> };
    }
    if (crossPost) return { value: crossPost.status === 'sent' ? 'Sent' : 'Sending…' };
    const trailing = (
      <Toggle
        label={NETWORKS[network].label}
        value={value.includes(network)}
        onChange={(isSelected) => setNetwork(network, isSelected)}
      />
    );
    return { trailing };
  }

  return (
    <View style={styles.container}>
      <RowGroup>
        <NetworkRows getLinkedRowProps={getLinkedRowProps} />
        {children}
      </RowGroup>
      {audienceNote && (
        <AppText variant="caption" color="textSecondary">
          {audienceNote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
