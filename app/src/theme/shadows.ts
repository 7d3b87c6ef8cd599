export const shadows = {
  low: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.05)' },
  medium: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.08)' },
  high: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.15)' },
} as const;

/** Doubles a border of 1 without moving what is inside it. */
export const ring = (color: string) => ({
  borderColor: color,
  boxShadow: `inset 0 0 0 1px ${color}`,
});
