import {
  LinkBridge,
  TenTapStartKit,
  useTenTap,
  type BridgeExtension,
} from '@10play/tentap-editor/web';
import { createElement, useEffect } from 'react';
import { createRoot } from 'react-dom/client';
import { deferOffscreenLayout } from './deferred-layout';
import { InertLinkBridge } from './link-bridge';
import { MARKDOWN_EXTENSIONS } from './markdown-extensions';
import { NoteBridge, postBodyPatch } from './note-bridge';
import { postEvent } from './post-event';
import { PrivateInput } from './private-input';

const tiptapOptions = {
  element: document.querySelector('main'),
  extensions: [...MARKDOWN_EXTENSIONS, PrivateInput],
  immediatelyRender: false,
  shouldRerenderOnTransaction: false,
  // The other paste rules would strip asterisks and underscores from pasted text.
  enablePasteRules: ['link'],
};

function NoteEditor({ bridges }: { bridges: BridgeExtension[] }) {
  const editor = useTenTap({ bridges, tiptapOptions });
  useEffect(() => {
    if (!editor) return;
    deferOffscreenLayout(editor.view.dom);
    editor.on('update', () => postBodyPatch(editor));
    // Opening the keyboard resizes the web view, which can hide the caret.
    addEventListener('resize', () => editor.isFocused && editor.commands.scrollIntoView());
    addEventListener('pointerdown', () => postEvent({ type: 'note-touched' }));
    postEvent({ type: 'note-ready' });
  }, [editor]);
  return null;
}

function mountEditor(): void {
  // Android can run tentap's injected configuration script after this script.
  if (!Object.hasOwn(window, 'contentInjected')) {
    setTimeout(mountEditor);
    return;
  }
  const enabledBridges = TenTapStartKit.filter(
    (bridge) => bridge !== LinkBridge && window.whiteListBridgeExtensions.includes(bridge.name),
  );
  const bridges = [...enabledBridges, InertLinkBridge, NoteBridge];
  createRoot(document.createElement('div')).render(createElement(NoteEditor, { bridges }));
}

mountEditor();
