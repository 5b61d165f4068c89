const SHARE_LINK = /^wingline:\/\/share\/?\?([^#]*)/;

/** The text in `wingline://share?text=…`. Anyone can write a link, so it never names a file. */
export function textInLink(link: string): string | null {
  // React Native's URLSearchParams would drop whatever follows an equals sign in the text.
  const query = SHARE_LINK.exec(link)?.[1] ?? '';
  const encoded = /(?:^|&)text=([^&]*)/.exec(query)?.[1] ?? '';
  try {
    return decodeURIComponent(encoded.replaceAll('+', ' ')).trim() || null;
  } catch {
    // A stray percent sign.
    return null;
  }
}
