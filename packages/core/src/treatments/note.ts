// Reads the markup that the editor writes and the server keeps, so that it can show as plain text
// elements. It is no sanitiser: the result is never treated as HTML.

export interface NoteSpan {
  text: string;
  bold: boolean;
  italic: boolean;
}

export interface NoteLine {
  heading: boolean;
  /** How many lists deep the line is. */
  depth: number;
  /** "•" or "2." on the first line of a list item. */
  bullet: string;
  spans: NoteSpan[];
}

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', nbsp: '\u00a0' };
const INLINE_TAGS = ['strong', 'b', 'em', 'i'];

/** The lines of a note that have text on them. */
export function noteLines(html: string): NoteLine[] {
  const lines: NoteLine[] = [];
  const open: { tag: string; items: number }[] = [];
  const inside = (tags: RegExp): typeof open => open.filter(({ tag }) => tags.test(tag));
  let line: NoteLine | null = null;
  let bullet = '';

  for (const [, closes, tag, raw] of html.matchAll(/<(\/?)(\w+)[^<>]*>|([^<]+)/g)) {
    const lists = inside(/^[ou]l$/);
    if (tag) {
      if (!INLINE_TAGS.includes(tag)) line = null;
      if (closes) open.pop();
      else if (tag !== 'br') open.push({ tag, items: 0 });
      const list = lists.at(-1);
      if (tag === 'li' && !closes) bullet = list?.tag === 'ol' ? `${++list.items}.` : '•';
    } else if (raw && (line || raw.trim())) {
      if (!line) {
        line = { heading: inside(/^h\d$/).length > 0, depth: lists.length, bullet, spans: [] };
        lines.push(line);
        bullet = '';
      }
      line.spans.push({
        text: raw.replace(/&(\w+);/g, (whole, name: string) => ENTITIES[name] ?? whole),
        bold: inside(/^(strong|b)$/).length > 0,
        italic: inside(/^(em|i)$/).length > 0,
      });
    }
  }
  return lines;
}

export function noteText(html: string): string {
  return noteLines(html)
    .map(({ bullet, spans }) => (bullet && `${bullet} `) + spans.map(({ text }) => text).join(''))
    .join('\n');
}

/** Whether two notes read and look the same, however their markup is spelled. */
export function isSameNote(a: string, b: string): boolean {
  return a === b || JSON.stringify(noteLines(a)) === JSON.stringify(noteLines(b));
}

function outline(name: string, prompts: string[]): { name: string; html: string } {
  const items = prompts.map((prompt) => `<li><p><strong>${prompt}:</strong>&nbsp;</p></li>`);
  return { name, html: `<h2>${name}</h2><ul>${items.join('')}</ul>` };
}

export const noteOutlines = [
  outline('Color', ['Patch test', 'Roots', 'Lengths', 'Developer', 'Timing', 'Toner', 'Result']),
  outline('Facial', ['Skin today', 'Products', 'Treatment', 'Reaction', 'Home care']),
  outline('Injectable', ['Product', 'Lot and expiry', 'Sites and units', 'Reaction', 'Aftercare']),
];
