export function formatRecipients(recipients) {
  return recipients.length === 1 ? recipients[0] : `${recipients.length} people`;
}
