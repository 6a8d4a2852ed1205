const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B-\u001F]/g;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/**
 * Returns text that every platform stores unchanged. SQLite on iOS truncates at NUL, and a lone
 * surrogate has no UTF-8 encoding.
 */
export function sanitizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '').toWellFormed().trim();
}

/** Shortens `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '').trimEnd();
}
