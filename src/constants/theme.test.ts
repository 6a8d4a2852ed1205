import { rgb as computeContrast } from 'wcag-contrast';

import { BRISTOL_GROUPS } from '@/domain/bristol';
import { parseHexColor } from '@/utils/color';

import { DAY_TINT_OPACITY, PALETTES, TINT_OPACITY } from './theme';

const TEXT_TOKENS = ['foreground', 'muted-foreground', 'primary', 'destructive', 'warning', 'info'];
const SURFACES = ['background', 'card', 'muted'];

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  const getChannels = (token) => parseHexColor(palette[token]);
  const getTintChannels = (hue, surface, opacity = TINT_OPACITY) =>
    getChannels(surface).map(
      (channel, index) => channel * (1 - opacity) + getChannels(hue)[index] * opacity,
    );

  test.each([
    ...listPairs(TEXT_TOKENS, SURFACES),
    ...listPairs(['primary-foreground'], ['primary', 'destructive']),
  ])('text %s on %s reaches 4.5:1', (text, surface) => {
    expect(computeContrast(getChannels(text), getChannels(surface))).toBeGreaterThanOrEqual(4.5);
  });

  test.each([
    ...['primary', 'destructive', 'warning', 'info'].map((token) => [token, token]),
    ...listPairs(
      ['foreground', 'muted-foreground'],
      [...BRISTOL_GROUPS, 'primary', 'destructive', 'info'],
    ),
    ['primary', 'hard'],
  ])('text %s on a tint of %s reaches 4.5:1', (text, hue) => {
    for (const surface of ['background', 'card']) {
      expect(
        computeContrast(getChannels(text), getTintChannels(hue, surface)),
      ).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(listPairs([...BRISTOL_GROUPS, 'outline'], SURFACES))(
    'graphic %s on %s reaches 3:1',
    (graphic, surface) => {
      expect(computeContrast(getChannels(graphic), getChannels(surface))).toBeGreaterThanOrEqual(3);
    },
  );

  test.each(listPairs(BRISTOL_GROUPS, BRISTOL_GROUPS))(
    'graphic %s on a %s calendar day reaches 3:1',
    (graphic, hue) => {
      expect(
        computeContrast(getChannels(graphic), getTintChannels(hue, 'card', DAY_TINT_OPACITY)),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
