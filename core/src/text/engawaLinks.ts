import { normalizeTypedText } from './characters';

export interface EngawaLink {
  kind: 'invite' | 'transfer';
  token: string;
}

// Matches both https://host/i/{token} and engawa://i/{token}.
const LINK_PATH_PATTERN = /\/([it])\/([\w-]{22})(?![\w-])/;

/**
 * Returns the first invite or transfer link in pasted or scanned `text`, or null. The host is
 * ignored, because the client never opens the link: it sends the token to its own server.
 */
export function parseEngawaLink(text: string): EngawaLink | null {
  const [, pathSegment, token] = LINK_PATH_PATTERN.exec(normalizeTypedText(text)) ?? [];
  if (!token) return null;
  return { kind: pathSegment === 'i' ? 'invite' : 'transfer', token };
}
