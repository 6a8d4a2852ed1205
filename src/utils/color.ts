import { TINT_OPACITY } from '../constants/theme';

/** Returns the red, green and blue channels (0–255) of a `#RRGGBB` colour. */
export function parseHexColor(hex: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));
}

export function createTint(hex: string, opacity: number = TINT_OPACITY): string {
  return `rgba(${parseHexColor(hex).join(', ')}, ${opacity})`;
}
