const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that `html` made, and so will not escape again. */
export class Html {
  constructor(readonly markup: string) {}
}

type Insert = Html | string | number | false | null | undefined | readonly Insert[];

function markupOf(insert: Insert): string {
  if (insert instanceof Html) return insert.markup;
  if (Array.isArray(insert)) return insert.map(markupOf).join('');
  if (insert === false || insert === null || insert === undefined) return '';
  return String(insert).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes whatever is put in, so that people's text stays text. */
export function html(parts: TemplateStringsArray, ...inserts: Insert[]): Html {
  return new Html(parts.map((part, index) => part + markupOf(inserts[index])).join(''));
}
