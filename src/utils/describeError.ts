import { getValidationErrorCode } from '@/domain/errors';
import type { Translate } from '@/locales/translator';

type FallbackErrorKey = `errors.${'save' | 'delete' | 'fileWrite' | 'fileRead'}Failed`;

/** Returns the message of a ValidationError, or the message at `fallbackKey` for any other error. */
export function describeError(t: Translate, error: unknown, fallbackKey: FallbackErrorKey): string {
  const code = getValidationErrorCode(error);
  return t(code ? `errors.${code}` : fallbackKey);
}
