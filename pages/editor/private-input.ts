import { Plugin, type EditorView } from '@10play/tentap-editor/web';
import { Extension } from '@tiptap/core';
import { postEvent } from './post-event';

/** The clipboard receives only `text`. `html` restores the formatting on a paste into the same note. */
let lastCopy: { text: string; html: string } | null = null;

function handleCopyOrCut(view: EditorView, event: ClipboardEvent): boolean {
  const { selection, tr } = view.state;
  if (selection.empty) return false;
  event.preventDefault();
  const { dom, text } = view.serializeForClipboard(selection.content());
  lastCopy = { text, html: dom.innerHTML };
  postEvent({ type: 'note-copied', payload: text });
  if (event.type === 'cut') view.dispatch(tr.deleteSelection().scrollIntoView());
  return true;
}

function handlePaste(view: EditorView, event: ClipboardEvent): boolean {
  if (!lastCopy || event.clipboardData?.getData('text/plain') !== lastCopy.text) return false;
  event.preventDefault();
  return view.pasteHTML(lastCopy.html, event);
}

/** Disables keyboard suggestions, and routes copy and cut through the app's expiring clipboard. */
export const PrivateInput = Extension.create({
  name: 'privateInput',
  addProseMirrorPlugins: () => [
    new Plugin({
      props: {
        attributes: {
          role: 'textbox',
          'aria-label': 'Note text',
          'aria-multiline': 'true',
          autocomplete: 'off',
          autocorrect: 'off',
          spellcheck: 'false',
          writingsuggestions: 'false',
        },
        handleDOMEvents: { copy: handleCopyOrCut, cut: handleCopyOrCut, paste: handlePaste },
      },
    }),
  ],
});
