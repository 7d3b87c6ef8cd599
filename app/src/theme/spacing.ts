export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export type Space = keyof typeof spacing;

export const radii = {
  input: 8,
  card: 10,
  button: 10,
  raised: 12,
  signIn: 16,
  dialog: 20,
  sheet: 24,
  full: 999,
} as const;

export const sizes = {
  gutter: 16,
  wideGutter: 24,
  pill: 36,
  touch: 44,
  control: 48,
  /** From this window width on, screens take their desktop layout. */
  wideFrom: 900,
  narrowContent: 720,
  wideContent: 1440,
} as const;
