import { I18n } from 'i18n-js';

import type { Language } from '@/domain/records';
import { formatNumber } from '@/utils/formatNumber';

import { en } from './en';
import type { TranslationKey, TranslationParameters } from './keys';
import { sv } from './sv';

export type Translate = <Key extends TranslationKey>(
  key: Key,
  ...parameters: TranslationParameters<Key>
) => string;

const PLACEHOLDER = /%\{(\w+)\}/g;

const i18n = new I18n({ en, sv });

// The default replaces one placeholder at a time, and so would expand `%{name}` in a user's text.
i18n.interpolate = (_instance, message, options) =>
  message.replace(PLACEHOLDER, (_placeholder, name: string) => {
    const value: string | number = options[name];
    return typeof value === 'number' ? formatNumber(options.locale, value) : value;
  });

/** A numeric parameter is formatted for `language`; `count` also selects the plural form. */
export function createTranslator(language: Language): Translate {
  return (key, ...[parameters]) => i18n.t(key, { ...parameters, locale: language });
}
