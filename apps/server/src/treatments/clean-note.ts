import { limits } from '@salon/core/limits';
import { brokenRule } from '@salon/core/refusal';

/** Keeps paragraphs, headings, bold, italic and lists, with no attributes. */
export async function cleanNote(html: string): Promise<string> {
  // Loaded on first use, so that the server starts fast.
  const { default: sanitizeHtml } = await import('sanitize-html');
  const clean = sanitizeHtml(html, {
    allowedTags: ['p', 'br', 'h1', 'h2', 'h3', 'strong', 'b', 'em', 'i', 'ul', 'ol', 'li'],
    allowedAttributes: {},
    transformTags: { div: 'p', tr: 'p', h4: 'h3', h5: 'h3', h6: 'h3' },
  });
  if (clean.length > limits.noteHtmlLength)
    throw brokenRule('note_too_long', 'This note is too long. Shorten it', { field: 'noteHtml' });
  return clean;
}
