/** Markup that `html` has built, and so is safe to put in a page. */
export interface Html {
  markup: string;
}

export type Content = Html | string | number | null | readonly Content[];

function markupOf(content: Content): string {
  if (content === null) return '';
  if (typeof content === 'object')
    return 'markup' in content ? content.markup : content.map(markupOf).join('');
  return String(content).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** A template whose values are escaped, unless they are `Html` themselves. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return { markup: parts.map((part, index) => part + markupOf(values[index] ?? null)).join('') };
}
