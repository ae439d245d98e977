import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { NETWORKS } from '../../../functions/shared/networks.js';

export function describeCrossPost({ network, status, error }) {
  const { label } = NETWORKS[network];
  if (status === 'sent') return `Sent to ${label}`;
  if (status === 'pending')
    return error ? `${label} is busy. We’ll keep trying.` : `Sending to ${label}…`;

  const messages = {
    [ErrorCode.NETWORK_TOKEN_REVOKED]: `${label} signed you out`,
    [ErrorCode.NETWORK_NOT_LINKED]: `${label} wasn’t linked`,
    [ErrorCode.NETWORK_UNAVAILABLE]: `Couldn’t reach ${label}`,
    [ErrorCode.NETWORK_RATE_LIMIT]: `Too many posts on ${label} for now`,
    [ErrorCode.NETWORK_REJECTED]: `${label} didn’t accept this photo`,
  };
  return messages[error] ?? `Couldn’t send to ${label}`;
}
