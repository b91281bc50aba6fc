const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is safe to embed. Only the `html` tag creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | Html[] | string | number | null | undefined;

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map((part) => part.markup).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** Template tag that escapes every interpolated string, so user text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  };
}
