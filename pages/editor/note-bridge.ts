import { BridgeExtension } from '@10play/tentap-editor/web';
import type { Editor } from '@tiptap/core';
import type { RichNode, RichText } from '../../src/base/rich-text';
import {
  NOTE_BRIDGE_NAME,
  type BodyPatch,
  type EditorCommand,
} from '../../src/engines/editor-messages';
import { postEvent } from './post-event';

type Blocks = Editor['state']['doc']['children'];

/** The blocks that the app holds. Null before a load, so that an empty editor cannot overwrite a note. */
let syncedBlocks: Blocks | null = null;

/** ProseMirror nodes are immutable, so unchanged blocks are identical by reference. */
function diffBlocks(previous: Blocks, current: Blocks): BodyPatch {
  let startIndex = 0;
  let previousEnd = previous.length;
  let currentEnd = current.length;
  const hasUncomparedBlocks = () => startIndex < previousEnd && startIndex < currentEnd;
  while (hasUncomparedBlocks() && previous[startIndex] === current[startIndex]) startIndex++;
  while (hasUncomparedBlocks() && previous[previousEnd - 1] === current[currentEnd - 1]) {
    previousEnd--;
    currentEnd--;
  }
  const blocks = current.slice(startIndex, currentEnd).map((block) => block.toJSON() as RichNode);
  return { startIndex, deleteCount: previousEnd - startIndex, blocks };
}

/** Posts only the changed blocks, which is cheap enough to run on every keystroke in a long note. */
export function postBodyPatch(editor: Editor): void {
  if (!syncedBlocks) return;
  const patch = diffBlocks(syncedBlocks, editor.state.doc.children);
  syncedBlocks = editor.state.doc.children;
  postEvent({ type: 'note-changed', payload: patch });
}

function loadBody(editor: Editor, body: RichText) {
  // A reload delivers the assistant's corrections, which Undo can revert.
  const isReload = syncedBlocks !== null;
  let loadedBlocks: Blocks = [];
  syncedBlocks = null;
  try {
    editor
      .chain()
      .setMeta('addToHistory', isReload)
      .setMeta('preventAutolink', true)
      .setContent({ type: 'doc', content: body }, { errorOnInvalidContent: true })
      .setTextSelection(0)
      .command(({ tr }) => {
        // Read before plugins append a trailing paragraph, which the app does not hold.
        loadedBlocks = tr.doc.children;
        return true;
      })
      .run();
  } catch {
    return postEvent({ type: 'note-load-failed' });
  }
  syncedBlocks = loadedBlocks;
  editor.view.dom.parentElement?.removeAttribute('hidden');
}

function setRootStyle(properties: Record<string, string>) {
  for (const [name, value] of Object.entries(properties))
    document.documentElement.style.setProperty(name, value);
}

export const NoteBridge = new BridgeExtension<object, object, EditorCommand>({
  forceName: NOTE_BRIDGE_NAME,
  onBridgeMessage(editor, command) {
    if (command.type === 'note-load') loadBody(editor, command.payload);
    if (command.type === 'note-set-style') setRootStyle(command.payload);
    return false;
  },
});
