import { RichText } from '@10play/tentap-editor';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import type { EditorViewProps } from '../../../src/device/editor-view';
import { FILL } from './views';

/** The props that tentap passes to react-native-webview, which has no browser implementation. */
interface WebViewProps {
  ref: Ref<object>;
  source: { html: string };
  injectedJavaScriptBeforeContentLoaded: string;
  injectedJavaScript: string;
  onMessage(event: { nativeEvent: { data: string } }): void;
}

/**
 * A web view exempts injected scripts from the page's content security policy. To match that,
 * `script` runs in the parent document, with the frame's globals in scope.
 */
function injectScript(frameWindow: Window | null | undefined, script: string) {
  if (!frameWindow) return;
  const text = `(({ window, document, doc }) => { ${script} })(document.currentScript.frameWindow)`;
  const element = Object.assign(document.createElement('script'), { frameWindow, text });
  document.body.appendChild(element).remove();
}

/** Calls the real `RichText`, and renders an iframe for the web view element that it returns. */
export function EditorView({ editor, label }: EditorViewProps) {
  const fragment = RichText({ editor }) as ReactElement<{
    children: [unknown, ReactElement<WebViewProps>];
  }>;
  const { ref, ...webViewProps } = fragment.props.children[1].props;
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message: string) => frameRef.current?.contentWindow?.postMessage(message),
      injectJavaScript: (script: string) => injectScript(frameRef.current?.contentWindow, script),
      requestFocus: () => frameRef.current?.focus(),
    }),
    [],
  );

  function connectFrame({ contentWindow }: HTMLIFrameElement) {
    const channel = new MessageChannel();
    channel.port1.onmessage = ({ data }: MessageEvent<string>) =>
      webViewProps.onMessage({ nativeEvent: { data } });
    Object.assign(contentWindow ?? {}, { ReactNativeWebView: channel.port2 });
    injectScript(contentWindow, webViewProps.injectedJavaScriptBeforeContentLoaded);
    injectScript(contentWindow, webViewProps.injectedJavaScript);
  }

  return (
    <iframe
      ref={frameRef}
      srcDoc={webViewProps.source.html}
      title={label}
      style={FILL}
      onLoad={(event) => connectFrame(event.currentTarget)}
    />
  );
}
