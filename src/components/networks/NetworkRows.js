import { StyleSheet } from 'react-native';
import { NETWORK_IDS, NETWORKS } from '../../../functions/shared/networks.js';
import { Button } from '../Button.js';
import { Row } from '../Row.js';
import { Skeleton } from '../Skeleton.js';
import { LinkButton } from './LinkButton.js';
import { getNetworkIcon } from './networkIcons.js';
import { useLinkedNetworks } from './useLinkedNetworks.js';

/** A Row for each network. `getLinkedRowProps(link)` gives the Row props of a working link. */
export function NetworkRows({ getLinkedRowProps, renderRevokedAction }) {
  const { links, error, retry } = useLinkedNetworks();

  function getRowProps(network) {
    if (!links && error) {
      const trailing = <Button variant="link" size="small" label="Reload" onPress={retry} />;
      return { detail: 'Couldn’t load', trailing };
    }
    if (!links) return { trailing: <Skeleton style={styles.skeleton} /> };

    const link = links.find((candidate) => candidate.network === network);
    if (!link) return { trailing: <LinkButton network={network} /> };
    if (!link.isRevoked) return getLinkedRowProps(link);
    const trailing = (
      <>
        <LinkButton network={network} revokedLink={link} />
        {renderRevokedAction?.(link)}
      </>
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
  skeleton: { width: 72, height: 16 },
});
