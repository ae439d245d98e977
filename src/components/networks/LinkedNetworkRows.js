import { NETWORKS } from '../../../functions/shared/networks.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useApi } from '../../hooks/useServices.js';
import { Button } from '../Button.js';
import { requestConfirmation } from '../ConfirmDialog.js';
import { RowGroup } from '../RowGroup.js';
import { showToast } from '../Toasts.js';
import { NetworkRows } from './NetworkRows.js';

/** Zero-width spaces make a long `@name@server` wrap before an `@` or a period. */
function addLineBreakHints(accountName = '') {
  return accountName.replace(/(.)([@.])/g, '$1\u200B$2');
}

function UnlinkButton({ network }) {
  const api = useApi();
  const { label } = NETWORKS[network];
  const [unlinkNetwork, isUnlinking] = useAsyncAction(async () => {
    await api.networks.unlink(network);
    showToast(`${label} unlinked`);
  });

  async function confirmUnlink() {
    const isConfirmed = await requestConfirmation({
      title: `Unlink ${label}?`,
      message: `Dapple will no longer be able to post for you. Photos already on ${label} stay there.`,
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (isConfirmed) await unlinkNetwork();
  }

  return (
    <Button
      variant="link"
      size="small"
      label="Unlink"
      accessibilityLabel={`Unlink ${label}`}
      isLoading={isUnlinking}
      onPress={confirmUnlink}
    />
  );
}

export function LinkedNetworkRows() {
  const renderUnlinkButton = (link) => <UnlinkButton network={link.network} />;
  return (
    <RowGroup>
      <NetworkRows
        getLinkedRowProps={(link) => ({
          detail: addLineBreakHints(link.accountName),
          trailing: renderUnlinkButton(link),
        })}
        renderRevokedAction={renderUnlinkButton}
      />
    </RowGroup>
  );
}
