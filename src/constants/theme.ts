const LIGHT_PALETTE = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  muted: '#F1F5F9',
  border: '#E2E8F0',
  foreground: '#0F172A',
  'muted-foreground': '#556377',
  primary: '#047857',
  'primary-foreground': '#FFFFFF',
  destructive: '#B91C1C',
  warning: '#9A4508',
  info: '#0369A1',
  // The remaining tokens reach 3:1 contrast and are for graphics, not text.
  outline: '#7C8BA1',
  hard: '#C96C05',
  typical: '#059669',
  soft: '#0284C7',
  loose: '#7C3AED',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;

const DARK_PALETTE: Palette = {
  background: '#0B1120',
  card: '#151E2E',
  muted: '#1E293B',
  border: '#334155',
  foreground: '#F8FAFC',
  'muted-foreground': '#A3B0C2',
  primary: '#10B981',
  'primary-foreground': '#0B1120',
  destructive: '#F87171',
  warning: '#FBBF24',
  info: '#38BDF8',
  outline: '#718198',
  hard: '#F59E0B',
  typical: '#10B981',
  soft: '#38BDF8',
  loose: '#A78BFA',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** Opacity of a hue used as the fill behind a badge or a selection. */
export const TINT_OPACITY = 0.1;
export const DAY_TINT_OPACITY = 0.14;

export const CARD_SHADOW = '0 2px 12px rgba(15, 23, 42, 0.06)';
export const OVERLAY_SHADOW = '0 6px 24px rgba(15, 23, 42, 0.2)';
