import type { EditorBridge } from '@10play/tentap-editor';
import { noop } from 'es-toolkit';
import { defineContract } from './contract';
import { waitUntil } from './assertions';

const BRIDGE_NAME = 'echo';

/** Posts the injected bridge names, and echoes every message. */
const ECHO_HTML = `<!doctype html><script>
  const postPayload = (payload) => ReactNativeWebView.postMessage(JSON.stringify({ payload }));
  addEventListener('message', ({ data }) => postPayload(data), true);
  (function postBridgeNames() {
    if (window.contentInjected) postPayload(window.whiteListBridgeExtensions.join());
    else setTimeout(postBridgeNames);
  })();
</script>`;

function createEchoEditor() {
  const receivedPayloads: string[] = [];
  const onEditorMessage = ({ payload }: { payload: string }) => receivedPayloads.push(payload);
  const webviewRef = { current: null as { postMessage(message: string): void } | null };
  const editor = {
    customSource: ECHO_HTML,
    bridgeExtensions: [{ name: BRIDGE_NAME, onEditorMessage }],
    webviewRef,
    theme: {},
    updateScrollThresholdAndMargin: noop,
  } as unknown as EditorBridge;
  return { props: { editor, label: 'Editor', onCrash: noop }, webviewRef, receivedPayloads };
}

export default defineContract('Editor view', ['EditorView'], {
  async 'injects the bridge configuration into the page'({ EditorView }, context) {
    const { props, receivedPayloads } = createEchoEditor();
    context.renderView(EditorView, props);
    await waitUntil(() => receivedPayloads.includes(BRIDGE_NAME), 'the page posts BRIDGE_NAME');
  },

  async 'passes messages unchanged in both directions'({ EditorView }, context) {
    const message = '"é\n語';
    const { props, webviewRef, receivedPayloads } = createEchoEditor();
    context.renderView(EditorView, props);
    await waitUntil(() => receivedPayloads.length > 0, 'the page loads');
    // The message is resent, because on iOS tentap reloads the page once.
    await waitUntil(() => {
      webviewRef.current?.postMessage(message);
      return receivedPayloads.includes(message);
    }, 'the page echoes the message');
  },
});
