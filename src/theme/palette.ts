const shared = {
  onAccent: '#FFFFFF',
  focusEdge: '#38BDF8',
  success: '#22A06B',
  paper: '#FFFFFF',
  /** Android's gestures pass through a view that is wholly clear. */
  unseen: 'rgba(0, 0, 0, 0.004)',
  scrim: 'rgba(15, 27, 45, 0.45)',
  /** Behind and on whatever lies over artwork, in either scheme. */
  overArt: 'rgba(15, 27, 45, 0.7)',
  overArtBar: 'rgba(11, 20, 36, 0.88)',
  overArtInk: '#FFFFFF',
  overArtAccent: '#38BDF8',
  overArtTrack: 'rgba(255, 255, 255, 0.3)',
  overArtButton: 'rgba(255, 255, 255, 0.12)',
  heart: '#FF7A8A',
};

const light = {
  ...shared,
  accent: '#1450B4',
  accentInk: '#1450B4',
  screen: '#F6F9FF',
  veil: 'rgba(255, 255, 255, 0.82)',
  surface: '#FFFFFF',
  floating: 'rgba(255, 255, 255, 0.92)',
  toast: '#0F1B2D',
  edge: 'rgba(20, 80, 180, 0.14)',
  ink: '#0F1B2D',
  softInk: '#5B6B82',
  chip: 'rgba(255, 255, 255, 0.55)',
  field: 'rgba(255, 255, 255, 0.75)',
  backing: '#E4EDFB',
  upperCircle: '#C4DFFC',
  lowerCircle: '#B9E7FD',
  danger: '#B42F2F',
  dangerBacking: '#FDECEC',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...shared,
  accent: '#2E6BD8',
  accentInk: '#38BDF8',
  screen: '#0B1424',
  veil: 'rgba(255, 255, 255, 0.085)',
  surface: '#131F33',
  floating: 'rgba(19, 31, 51, 0.92)',
  toast: '#24354F',
  edge: 'rgba(56, 189, 248, 0.22)',
  ink: '#F2F6FC',
  softInk: '#93A5BE',
  chip: 'rgba(255, 255, 255, 0.08)',
  field: 'rgba(255, 255, 255, 0.07)',
  backing: 'rgba(56, 189, 248, 0.14)',
  upperCircle: '#12294D',
  lowerCircle: '#0E3550',
  danger: '#F08080',
  dangerBacking: 'rgba(214, 69, 69, 0.16)',
};

export const PALETTES = { light, dark };

export const SHADOWS = {
  glow: '0px 4px 12px rgba(20, 80, 180, 0.3)',
  lift: '0px 6px 16px rgba(20, 80, 180, 0.08)',
};

export const READER_BACKGROUNDS = {
  black: '#000000',
  gray: '#55585E',
  white: '#FFFFFF',
};

/** Stored with each tag, so a value here never changes. */
export const TAG_COLORS = {
  Red: '#E5484D',
  Orange: '#F76B15',
  Amber: '#E8A33D',
  Lime: '#7CB518',
  Green: '#22A06B',
  Teal: '#12A5A5',
  Sky: '#38BDF8',
  Blue: '#3E7BFA',
  Violet: '#8B5CF6',
  Pink: '#E85BAF',
  Brown: '#A1724E',
  Gray: '#8492A6',
};
