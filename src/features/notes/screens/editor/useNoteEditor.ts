import { EditorHelper, useEditorBridge } from '@10play/tentap-editor';
import { mapKeys } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { Draft } from '../..';
import { failure } from '../../../../base/failure';
import type { EditorEvent } from '../../../../engines/editor-messages';
import { useCopy } from '../../../../shell/phone';
import { useSession } from '../../../../shell/session';
import { type, useAttempt, useTheme } from '../../../../ui';
import { useShown } from '../../../../ui/dialogs/OverlayProvider';
import { createEditorChannel } from './bridges';

/** tentap stores the last editor in a global, which would retain `activeLink` after a lock. */
function clearLastEditor() {
  EditorHelper.editorLastInstance = undefined;
}

/** Creates a tentap editor that displays the body of `draft` and applies each edit to it. */
export function useNoteEditor(draft: Draft, editorHtml: string) {
  const { color, dark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const session = useSession();
  const copyText = useCopy();
  const runAction = useAttempt();
  const reloadCount = useStore(draft.state, (state) => state.reloadCount);
  const [channel] = useState(createEditorChannel);
  // The page loads again after a crash. On iOS, tentap also reloads it once on mount.
  const [pageLoadCount, setPageLoadCount] = useState(0);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const editor = useEditorBridge({
    bridgeExtensions: channel.bridgeExtensions,
    customSource: editorHtml,
    disableColorHighlight: true,
  });

  const handleEvent = useEffectEvent((event: EditorEvent) => {
    if (event.type === 'note-ready') setPageLoadCount((count) => count + 1);
    if (event.type === 'note-load-failed') setHasLoadFailed(true);
    if (event.type === 'note-changed') draft.patchBody(event.payload);
    if (event.type === 'note-copied') runAction(() => copyText(event.payload));
    if (event.type === 'note-touched') session.touch();
  });
  useEffect(() => channel.addListener((event) => handleEvent(event)), [channel]);
  useEffect(() => clearLastEditor, []);

  useEffect(() => {
    if (pageLoadCount === 0) return;
    const payload = {
      ...mapKeys(color, (_value, role) => `--${role}`),
      'color-scheme': dark ? 'dark' : 'light',
      'font-size': `${type.body.fontSize * fontScale}px`,
    };
    channel.sendCommand({ type: 'note-set-style', payload });
  }, [channel, pageLoadCount, color, dark, fontScale]);

  useEffect(() => {
    if (pageLoadCount > 0) channel.sendCommand({ type: 'note-load', payload: draft.getBody() });
  }, [channel, draft, pageLoadCount, reloadCount]);

  // A sheet calls `Keyboard.dismiss`, which has no effect on a focused web view.
  const isSheetOpen = useShown().sheets.length > 0;
  const blurEditor = useEffectEvent(() => {
    if (pageLoadCount > 0) editor.blur();
  });
  useEffect(() => {
    if (isSheetOpen) blurEditor();
  }, [isSheetOpen]);

  if (hasLoadFailed) throw failure('damaged');
  return editor;
}
