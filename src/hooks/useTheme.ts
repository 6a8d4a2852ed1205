import { useColorScheme } from 'nativewind';

import { CARD_SHADOW, PALETTES, type Palette } from '@/constants/theme';

type Theme = { isDark: boolean; colors: Palette; cardShadow: { boxShadow?: string } };

const LIGHT_THEME: Theme = {
  isDark: false,
  colors: PALETTES.light,
  cardShadow: { boxShadow: CARD_SHADOW },
};
const DARK_THEME: Theme = { isDark: true, colors: PALETTES.dark, cardShadow: {} };

/** Returns the current colours for components that cannot use class names. */
export function useTheme(): Theme {
  return useColorScheme().colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
