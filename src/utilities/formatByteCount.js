/** `formatByteCount(2_400_000)` is "2.4 MB"; `formatByteCount(86_200)` is "86 KB". */
export function formatByteCount(byteCount) {
  const kilobyteCount = Math.max(1, Math.round(byteCount / 1000));
  return kilobyteCount < 1000 ? `${kilobyteCount} KB` : `${(kilobyteCount / 1000).toFixed(1)} MB`;
}
