export const DISPLAY_FONT_FAMILY = 'Baloo2_700Bold';
export const MAX_COLUMN_WIDTH = 600;
export const GUTTER = 16;
export const ANIMATION_DURATION_MS = 200;

/** Rows become columns when the window width divided by the font scale is below this value. */
export const COMPACT_WIDTH = 360;
export const LARGE_FONT_SCALE = 1.3;
