const SHARE_LINK = /^wingline:\/\/share\/?\?([^#]*)/;

/** The text in `wingline://share?text=…`. Anyone can write a link, so it never names a file. */
export function textInLink(link: string): string | null {
  const query = SHARE_LINK.exec(link)?.[1];
  try {
    return new URLSearchParams(query ?? '').get('text')?.trim() || null;
  } catch {
    // React Native's version throws on a stray percent sign.
    return null;
  }
}
