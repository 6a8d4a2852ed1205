import escapeHtml from 'escape-html';

/** HTML that is safe to insert without escaping. */
export type Markup = { source: string };

type Interpolation = string | number | Markup | Markup[];

/** Template tag that escapes every interpolated string and number. */
export function createMarkup(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}

function serializeValue(value: Interpolation): string {
  if (Array.isArray(value)) return value.map(({ source }) => source).join('');
  return typeof value === 'object' ? value.source : escapeHtml(String(value));
}
