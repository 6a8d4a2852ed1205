import type { Language } from '@/domain/records';

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Without `fractionDigits`, one decimal is written only when it is not zero. */
export function formatNumber(language: Language, value: number, fractionDigits?: number): string {
  // Constructing an Intl.NumberFormat calls into the operating system on Hermes.
  const cacheKey = `${language} ${fractionDigits}`;
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigits ?? 0,
      maximumFractionDigits: fractionDigits ?? 1,
    });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}
