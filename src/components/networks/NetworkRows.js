import { StyleSheet, View } from 'react-native';
import { NETWORK_IDS, NETWORKS } from '../../../functions/shared/networks.js';
import { spacing } from '../../styles/tokens.js';
import { ErrorRow } from '../ErrorRow.js';
import { Row } from '../Row.js';
import { Skeleton } from '../Skeleton.js';
import { LinkButton } from './LinkButton.js';
import { getNetworkIcon } from './networkIcons.js';
import { useLinkedNetworks } from './useLinkedNetworks.js';

/** A Row for each network. `getLinkedRowProps(link)` gives the Row props of a working link. */
export function NetworkRows({ getLinkedRowProps, renderRevokedAction }) {
  const { links, error, retry } = useLinkedNetworks();

  if (!links && error) return <ErrorRow subject="networks" error={error} onRetry={retry} />;

  function getRowProps(network) {
    if (!links) return { trailing: <Skeleton style={styles.skeleton} /> };

    const link = links.find((candidate) => candidate.network === network);
    if (!link) return { trailing: <LinkButton network={network} /> };
    if (!link.isRevoked) return getLinkedRowProps(link);
    const trailing = (
      <View style={styles.actions}>
        <LinkButton network={network} revokedLink={link} />
        {renderRevokedAction?.(link)}
      </View>
    );
    return { detail: 'Signed out', trailing };
  }

  return NETWORK_IDS.map((network) => (
    <Row
      key={network}
      icon={getNetworkIcon(network)}
      label={NETWORKS[network].label}
      {...getRowProps(network)}
    />
  ));
}

const styles = StyleSheet.create({
  // Two actions stack on a narrow screen, which leaves room for the label.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    maxWidth: '46%',
  },
  skeleton: { width: 72, height: 16 },
});
