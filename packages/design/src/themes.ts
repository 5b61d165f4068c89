const dark = {
  background: '#101418',
  surface: '#151C22',
  raised: '#1D262E',
  line: '#26313A',
  text: '#F7FAFC',
  muted: '#A3B0BA',
  accent: '#7DD3FC',
  onAccent: '#0A1117',
  accentSoft: '#22343E',
  favourite: '#FDA4AF',
  danger: '#F87171',
  dangerSoft: '#2B1D20',
  warning: '#FBBF24',
  warningSoft: '#292519',
  onTint: '#101820',
  scrim: '#000000A6',
  shimmer: '#F7FAFC14',
  shimmerEdge: '#F7FAFC00',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

const light: Palette = {
  background: '#F5F7F9',
  surface: '#FFFFFF',
  raised: '#EAEFF3',
  line: '#D8E0E6',
  text: '#101820',
  muted: '#4F5E69',
  accent: '#0369A1',
  onAccent: '#FFFFFF',
  accentSoft: '#E1F0F9',
  favourite: '#BE123C',
  danger: '#B91C1C',
  dangerSoft: '#FCECEC',
  warning: '#92400E',
  warningSoft: '#FCF2DE',
  onTint: '#101820',
  scrim: '#10182073',
  shimmer: '#FFFFFFB3',
  shimmerEdge: '#FFFFFF00',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

/** Grounds for avatars, under `onTint`, in both themes. */
export const tints = ['#FDA4AF', '#A7F3D0', '#FDE68A', '#C4B5FD', '#FDBA74', '#7DD3FC'];
