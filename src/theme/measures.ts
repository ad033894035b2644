export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = {
  s: 10,
  m: 14,
  card: 20,
  group: 22,
  sheet: 28,
  full: 999,
} as const;

/** The least size of anything that can be pressed. */
export const TARGET = 44;
export const FIELD_HEIGHT = 56;
export const SHEET_WIDTH = 640;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

export const DOCK = {
  height: 66,
  lift: 12,
  width: 560,
  clearance: 112,
} as const;

/** `shape` is height over width. */
export const COVER = { shape: 1.5, leastWidth: 150, gap: SPACE.xl } as const;

export const TYPE = {
  title: { fontSize: 30, lineHeight: 38, fontWeight: '800' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  sheet: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  item: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  control: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  detail: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '800' },
} as const;
