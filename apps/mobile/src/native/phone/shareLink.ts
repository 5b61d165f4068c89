import type { SharedContent } from '../device';

export interface ShareLink {
  /** Set by ShareIntents.kt, to tell two shares of the same content apart. */
  id: string | null;
  content: SharedContent;
}

const SHARE_LINK = /^wingline:\/\/share\/?\?([^#]*)/;

// Any app can send this link, so it must not name a web address or one of our own files.
function belongsToAnotherApp(uri: string): boolean {
  const provider = /^content:\/\/(?:\d+@)?([\w.-]+)\//.exec(uri)?.[1];
  return provider !== undefined && !provider.startsWith('app.wingline.');
}

function parseQuery(query: string): URLSearchParams | null {
  try {
    return new URLSearchParams(query);
  } catch {
    // React Native's version throws on a stray percent sign.
    return null;
  }
}

/** Reads `wingline://share?id=…&text=…&image=…&image=…`. Null if it holds nothing usable. */
export function parseShareLink(link: string): ShareLink | null {
  const query = SHARE_LINK.exec(link)?.[1];
  const params = query ? parseQuery(query) : null;
  if (!params) return null;

  const text = params.get('text')?.trim() || null;
  const imageUris = params.getAll('image').filter(belongsToAnotherApp);
  if (!text && imageUris.length === 0) return null;
  return { id: params.get('id') || null, content: { text, imageUris } };
}
