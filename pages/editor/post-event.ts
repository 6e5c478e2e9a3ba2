import type { EditorEvent } from '../../src/engines/editor-messages';

export function postEvent(event: EditorEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}
