import { GUIDE_IDS } from '@/domain/guides';
import { LANGUAGES } from '@/domain/records';

import { countWords, GUIDES } from '.';

describe.each(LANGUAGES.flatMap((language) => GUIDE_IDS.map((guideId) => [language, guideId])))(
  'the %s guide %s',
  (language, guideId) => {
    const guide = GUIDES[language][guideId];

    test('has 300 to 500 words', () => {
      expect(countWords(guide)).toBeGreaterThanOrEqual(300);
      expect(countWords(guide)).toBeLessThanOrEqual(500);
    });

    test('has no link or image', () => {
      expect(guide.body).not.toMatch(/\]\(|https?:|www\./);
    });
  },
);
