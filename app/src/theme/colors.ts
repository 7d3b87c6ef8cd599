export const colors = {
  brand: '#c00000',
  brandPressed: '#a00000',
  brandTint: '#fef2f2',
  brandTintPressed: '#fee2e2',
  brandTintBorder: '#fecaca',

  page: '#f9fafb',
  card: '#ffffff',
  band: '#f8fafc',
  quiet: '#f1f5f9',
  bubble: '#eceff3',
  skeleton: '#e5e7eb',
  /** Darkens whatever lies under a hovered or pressed control that has no fill. */
  wash: 'rgba(31, 41, 55, 0.05)',
  scrim: 'rgba(17, 24, 39, 0.55)',
  transparent: 'transparent',

  line: '#e6e6e6',
  lineSoft: '#eceef1',
  lineStrong: '#cbd0d8',
  inputLine: '#878e9a',
  focus: '#2563eb',
  focusTint: 'rgba(37, 99, 235, 0.14)',

  text: '#1f2937',
  textSecondary: '#4b5563',
  textMuted: '#646b78',
  textInverse: '#ffffff',

  success: '#047857',
  successTint: '#ecfdf5',
  info: '#2563eb',
  danger: '#dc2626',
  dangerPressed: '#b91c1c',

  /** A value that the reader is unsure of. */
  doubt: {
    line: '#d97706',
    text: '#92400e',
    fill: '#fffbeb',
    border: '#fcd34d',
    tint: 'rgba(245, 158, 11, 0.16)',
  },
  caution: { text: '#9a3412', border: '#fed7aa' },
  hero: {
    ground: '#b91c1c',
    tile: '#991b1b',
    tilePressed: '#7f1d1d',
    textMuted: '#fee2e2',
    sky: '#7dd3fc',
    amber: '#fcd34d',
    white: '#ffffff',
    green: '#86efac',
  },
  /** The camera and the document viewer. */
  dark: {
    camera: '#111418',
    viewer: '#23272f',
    control: '#3a3d43',
    controlPressed: '#52565e',
    track: '#2b2d31',
    veil: 'rgba(0, 0, 0, 0.55)',
    textMuted: '#d1d5db',
    torch: '#fcd34d',
  },
  offline: { ground: '#1f2937', text: '#ffffff' },
} as const;

/** For badges, icon tiles, notices and the schedule's blocks. */
export const tones = {
  neutral: { fill: '#f9fafb', text: '#374151', dot: '#9ca3af', border: '#e5e7eb' },
  slate: { fill: '#f1f5f9', text: '#475569', dot: '#64748b', border: '#cbd5e1' },
  brand: { fill: '#fef2f2', text: '#c00000', dot: '#c00000', border: '#fecaca' },
  sky: { fill: '#e0f2fe', text: '#075985', dot: '#0ea5e9', border: '#7dd3fc' },
  amber: { fill: '#fef3c7', text: '#92400e', dot: '#f59e0b', border: '#fcd34d' },
  orange: { fill: '#fff7ed', text: '#c2410c', dot: '#f97316', border: '#fdba74' },
  green: { fill: '#d1fae5', text: '#065f46', dot: '#10b981', border: '#6ee7b7' },
  solid: { fill: '#064e3b', text: '#ffffff', dot: '#ffffff', border: '#064e3b' },
  red: { fill: '#fef2f2', text: '#991b1b', dot: '#ef4444', border: '#fecaca' },
  violet: { fill: '#ede9fe', text: '#5b21b6', dot: '#8b5cf6', border: '#c4b5fd' },
  teal: { fill: '#ccfbf1', text: '#115e59', dot: '#14b8a6', border: '#5eead4' },
} as const;

export type Tone = keyof typeof tones;

export const textTones = {
  default: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  brand: colors.brand,
  success: colors.success,
  info: colors.info,
  warning: colors.doubt.text,
  danger: colors.danger,
  inverse: colors.textInverse,
  inverseMuted: colors.dark.textMuted,
} as const;

export type TextTone = keyof typeof textTones;

export const avatarTones: readonly Tone[] = ['brand', 'amber', 'sky', 'violet', 'teal', 'slate'];

export const chartColors = {
  /** From the largest share down. */
  series: ['#c00000', '#f59e0b', '#0ea5e9', '#475569', '#8b5cf6', '#10b981', '#ec4899', '#a16207'],
  rest: '#9ca3af',
  idle: '#dde3ea',
  track: '#f1f5f9',
} as const;
