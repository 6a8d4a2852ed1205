import type { GuideId } from '@/domain/guides';
import type { Language } from '@/domain/records';

import { ENGLISH_GUIDES } from './en';
import type { Guide } from './Guide';
import { SWEDISH_GUIDES } from './sv';

export const GUIDES: Record<Language, Record<GuideId, Guide>> = {
  en: ENGLISH_GUIDES,
  sv: SWEDISH_GUIDES,
};

const WORDS_PER_MINUTE = 180;

export function countWords({ keyPoints, body, tryThis }: Guide): number {
  return [...keyPoints, body, tryThis]
    .join(' ')
    .split(/\s+/)
    .filter((token) => /\w/.test(token)).length;
}

export function estimateReadingMinutes(guide: Guide): number {
  return Math.round(countWords(guide) / WORDS_PER_MINUTE);
}
