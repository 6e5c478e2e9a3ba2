import type { WebLink } from '../../src/engines/tool-messages';

/**
 * Runs in the page because React Native has no WHATWG URL parser. With it, user info, a backslash or
 * a homoglyph cannot make the displayed host differ from the one that a browser opens.
 */
export function parseLink(text: string): WebLink | null {
  if (!/^\s*https?:\S+\s*$/i.test(text)) return null;
  try {
    const { href, host } = new URL(text);
    return { url: href, host };
  } catch {
    return null;
  }
}
