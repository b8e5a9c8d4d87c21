export interface AccountLink {
  kind: 'setup' | 'invite';
  token: string;
  serverUrl: string;
}

/** A server's origin from an address as typed or pasted, or null. */
export function readServerAddress(typed: string): string | null {
  const address = typed.trim();
  const withScheme = address.includes('://') ? address : `https://${address}`;
  const origin = /^https?:\/\/(?:\[[\da-f:]+\]|[^\s/?#@:]+)(?::\d+)?(?=[/?#]|$)/i.exec(withScheme);
  return origin?.[0].toLowerCase() ?? null;
}

/**
 * Finds a set-up or invite link, also inside a pasted message. The token follows a #, or a ? in the
 * phone-app form and in links that an earlier release gave out.
 */
export function readAccountLink(text: string): AccountLink | null {
  const [, address, kind, query] =
    /(\w+:\/\/\S*?)\b(setup|invite)\/?[#?]([^\s#<>"]*[^\s#<>".,)])/.exec(text) ?? [];
  const params = new URLSearchParams(query);
  const token = params.get('token');
  // A browser link names its own server; only the phone-app form may point elsewhere.
  const serverUrl = readServerAddress(
    (address?.startsWith('http') ? address : params.get('server')) ?? '',
  );
  return token && serverUrl
    ? { kind: kind === 'setup' ? 'setup' : 'invite', token, serverUrl }
    : null;
}
