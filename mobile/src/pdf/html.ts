/** Markup that is safe to put into a document. Construct one only from markup that holds no text of a user's. */
export class Html {
  constructor(readonly markup: string) {}
}

/** `false`, `null` and `undefined` print nothing. */
export type Part = Html | string | number | false | null | undefined | readonly Part[];

const entities: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function markupOf(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (typeof part === 'string') return part.replace(/[&<>"']/g, (sign) => entities[sign]!);
  if (typeof part === 'number') return String(part);
  return part ? part.map(markupOf).join('') : '';
}

const withoutIndent = (source: string): string => source.replace(/(^|>)\s*\n\s*|\s*\n\s*(?=<|$)/g, '$1');

/**
 * Escapes everything interpolated that is not itself `Html`. The template's own line breaks are dropped, because
 * pdfmake would print them as blank lines, so join the words of a sentence before interpolating them.
 */
export const html = (source: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(source.map((piece, index) => withoutIndent(piece) + markupOf(parts[index])).join(''));
