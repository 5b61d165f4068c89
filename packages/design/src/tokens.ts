export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { tail: 4, field: 10, row: 12, panel: 14, bubble: 18, sheet: 24, full: 999 };

export const size = {
  line: 1,
  touch: 44,
  action: 52,
  header: 56,
  tabBar: 60,
  tile: 40,
  badge: 28,
  hero: 64,
  sender: 60,
  swipeAction: 88,
  thumbnail: 132,
  /** Height above the bottom edge that clears the tallest pinned footer. */
  toastLift: 140,
  dialog: 340,
} as const;

export const iconSize = { xs: 14, sm: 18, md: 22, lg: 28, xl: 40 } as const;

export const duration = { base: 200, slow: 320, shimmer: 1280, toast: 2400 } as const;

export const opacity = { pressed: 0.65, disabled: 0.55 } as const;

// A family per weight is the one form that both platforms resolve alike.
export const font = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  heavy: 'Inter-ExtraBold',
} as const;

export const typography = {
  title: { fontFamily: font.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: font.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: font.heavy, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  action: { fontFamily: font.semibold, fontSize: 17, lineHeight: 22 },
  suggestion: { fontFamily: font.medium, fontSize: 17, lineHeight: 23 },
  reading: { fontFamily: font.regular, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: font.semibold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 18 },
  detail: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  meta: { fontFamily: font.medium, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof typography;
