const ADDRESS = /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?)(:\d{1,5})?(\/[\w./-]*)?$/i;
const LOOPBACK = /^(localhost|127\.0\.0\.1)$/i;

/** A typed address as a URL, or undefined if it is not one or would send tokens unencrypted. */
export function parseServerAddress(typed: string): string | undefined {
  const [, scheme, host, port = '', path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!host) return undefined;
  const isLocal = LOOPBACK.test(host);
  const protocol = scheme?.toLowerCase() ?? (isLocal ? 'http' : 'https');
  if (protocol === 'http' && !isLocal) return undefined;
  return `${protocol}://${host.toLowerCase()}${port}${path.replace(/\/+$/, '')}`;
}
