/** Returns the lines that the operator reads, in mail and in the terminal. */
export function describeReport(report) {
  // Control characters in a user's text could otherwise drive the terminal.
  const excerpt = report.excerpt.replace(/[\s\p{Cc}]+/gu, ' ');
  return [
    `Report ${report.id}`,
    `Date: ${report.createdAt.toDate().toUTCString()}`,
    `Reason: ${report.reason}`,
    `Target: ${report.targetType} ${report.targetId}`,
    `Owner: ${report.targetOwnerId}`,
    `Reporter: ${report.reporterId ?? 'deleted account'}`,
    `Text: ${excerpt}`,
  ].join('\n');
}
