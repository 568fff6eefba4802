/** Markdown that shows exactly this text, on one line. */
export function escapeMarkdown(text: string): string {
  return text
    .trim()
    .replace(/[\r\n]+/g, ' ')
    .replace(/[!-/:-@[-`{-~]/g, '\\$&');
}

/** The words of some markdown without its marks, for a screen reader to announce. */
export function plainText(markdown: string): string {
  return markdown.replace(/\\(.)|\*+|^- /gm, '$1');
}
