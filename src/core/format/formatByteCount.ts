/** "2 MB", "1.5 MB" or "512 KB" */
export function formatByteCount(byteCount: number): string {
  const kilobytes = byteCount / 1024;
  return kilobytes < 1024
    ? `${Math.round(kilobytes)} KB`
    : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}
