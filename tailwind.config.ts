import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { DISPLAY_FONT_FAMILY, MAX_COLUMN_WIDTH } from './src/constants/layout';
import { PALETTES, type Palette } from './src/constants/theme';
import { parseHexColor } from './src/utils/color';

function createCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([token, hex]) => [`--${token}`, parseHexColor(hex).join(' ')]),
  );
}

export default {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no ES module typings.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  content: { relative: true, files: ['./src/**/*.tsx'] },
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
      ),
      fontFamily: { display: [DISPLAY_FONT_FAMILY] },
      maxWidth: { column: `${MAX_COLUMN_WIDTH}px` },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createCssVariables(PALETTES.light),
        '.dark:root': createCssVariables(PALETTES.dark),
      }),
    ),
  ],
  // Tailwind drops the `.dark:root` rule unless the class name is in use.
  safelist: ['dark'],
} satisfies Config;
