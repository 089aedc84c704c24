/** Markup that is safe to print. Only the `html` tag can make it, as the class stays in this file. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { Html };

export type Content = Html | string | number | null | Content[];

function toMarkup(content: Content): string {
  if (content === null) return '';
  if (content instanceof Html) return content.toString();
  if (Array.isArray(content)) return content.map(toMarkup).join('');
  return String(content)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;')
    .replaceAll("'", '&#39;');
}

/** A template in which every value is escaped, unless it came from this tag itself. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Html {
  const pieces = literals.map((literal, index) => literal + toMarkup(values[index] ?? null));
  return new Html(pieces.join(''));
}
