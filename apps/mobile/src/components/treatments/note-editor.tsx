'use dom';

import { EditorContent, useEditor, useEditorState, type ChainedCommands } from '@tiptap/react';
import StarterKit from '@tiptap/starter-kit';
import type { DOMProps } from 'expo/dom';
import { useEffect, useRef, type ReactElement } from 'react';
import { noteEditorCss } from './note-editor-css';

interface Format {
  label: string;
  sign: string;
  /** Tiptap's name for the mark or node. */
  name: string;
  toggle: (chain: ChainedCommands) => ChainedCommands;
}

const FORMATS: Format[] = [
  { label: 'Bold', sign: 'B', name: 'bold', toggle: (chain) => chain.toggleBold() },
  { label: 'Italic', sign: 'I', name: 'italic', toggle: (chain) => chain.toggleItalic() },
  { label: 'Heading', sign: 'H', name: 'heading', toggle: (c) => c.toggleHeading({ level: 2 }) },
  { label: 'Bulleted list', sign: '•', name: 'bulletList', toggle: (c) => c.toggleBulletList() },
  { label: 'Numbered list', sign: '1.', name: 'orderedList', toggle: (c) => c.toggleOrderedList() },
];

/** Only what the server keeps. */
const EXTENSIONS = [
  StarterKit.configure({
    heading: { levels: [1, 2, 3] },
    blockquote: false,
    code: false,
    codeBlock: false,
    horizontalRule: false,
    link: false,
    strike: false,
    underline: false,
    trailingNode: false,
  }),
];

const EDITOR_PROPS = {
  attributes: { role: 'textbox', 'aria-label': 'Note', 'aria-multiline': 'true' },
};

interface NoteEditorProps {
  html: string;
  onChange: (html: string) => void;
  dom?: DOMProps;
}

/** On a phone this file runs in a web view of its own. Expo needs it as the default export. */
export default function NoteEditor({ html, onChange }: NoteEditorProps): ReactElement {
  // What was reported and has not come back as `html` yet. Across the web view's bridge it lags.
  const reported = useRef<string[]>([]);
  const editor = useEditor({
    extensions: EXTENSIONS,
    editorProps: EDITOR_PROPS,
    content: html,
    // Typing "1.5 * 2 * 3" or "20. " in a formula must leave exactly that.
    enableInputRules: ['bulletList'],
    enablePasteRules: false,
    onUpdate: ({ editor: updated }) => {
      const next = updated.isEmpty ? '' : updated.getHTML();
      reported.current.push(next);
      onChange(next);
    },
  });
  const active = useEditorState({
    editor,
    selector: (state) =>
      FORMATS.map(({ name }) => state.editor.isFocused && state.editor.isActive(name)),
  });

  useEffect(() => {
    const echo = reported.current.indexOf(html);
    reported.current.splice(0, echo < 0 ? Infinity : echo + 1);
    if (echo < 0 && html !== (editor.isEmpty ? '' : editor.getHTML()))
      editor.commands.setContent(html, { emitUpdate: false });
  }, [editor, html]);

  return (
    <div className="note-editor">
      {/* With these two, React adds it to the page once, and not at each opening. */}
      <style href="note-editor" precedence="editor">
        {noteEditorCss}
      </style>
      <div role="toolbar" aria-label="Formatting">
        {FORMATS.map(({ label, sign, name, toggle }, index) => (
          <button
            key={name}
            type="button"
            className={`note-${name}`}
            aria-label={label}
            aria-pressed={active[index]}
            // Keeps the caret, and the keyboard, where they are.
            onMouseDown={(event) => event.preventDefault()}
            onClick={() => toggle(editor.chain().focus()).run()}
          >
            {sign}
          </button>
        ))}
      </div>
      <EditorContent editor={editor} className={html ? undefined : 'note-blank'} />
    </div>
  );
}
