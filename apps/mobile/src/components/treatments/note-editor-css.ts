import { colors } from '@/constants/theme';

/** The editor scrolls inside a height that fits above a phone's keyboard. */
export const noteEditorCss = `
.note-editor {
  width: 100%; box-sizing: border-box; overflow: hidden; color: ${colors.ink};
  border: 1px solid ${colors.outline}; border-radius: 12px; background: ${colors.card};
  font: 1rem/1.5 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}
.note-editor:focus-within { border-color: ${colors.ink}; }
.note-editor [role='toolbar'] {
  display: flex; flex-wrap: wrap; gap: 4px; padding: 4px; border-bottom: 1px solid ${colors.line};
}
.note-editor button {
  min-width: 44px; min-height: 44px; border: 0; border-radius: 8px; background: none;
  color: inherit; font: inherit; font-size: min(1.125rem, 24px); font-weight: 600; cursor: pointer;
}
.note-editor button:active { opacity: 0.7; }
.note-editor button[aria-pressed='true'] { background: ${colors.ink}; color: ${colors.card}; }
.note-editor .note-bold { font-weight: 900; }
.note-editor .note-italic { font-style: italic; font-family: Georgia, serif; }
.note-editor .note-bulletList::after, .note-editor .note-orderedList::after { content: '—'; margin-left: 2px; }
.note-editor .tiptap {
  box-sizing: border-box; min-height: max(132px, 5.5rem); max-height: 288px; overflow-y: auto;
  padding: 12px; outline: none; overflow-wrap: anywhere;
}
.note-editor .note-blank .tiptap::before {
  content: 'Formula, products, how it went…'; float: left; height: 0; color: ${colors['ink-soft']};
}
.note-editor p { margin: 0 0 4px; }
.note-editor :is(h1, h2, h3) { margin: 0 0 4px; font-size: 1.125rem; font-weight: 800; }
.note-editor :is(ul, ol) { margin: 0; padding-left: 22px; }
.note-editor ul { list-style: disc; }
.note-editor ol { list-style: decimal; }
.note-editor :is(strong, b) { font-weight: 700; }
`;
