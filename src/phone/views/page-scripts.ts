/** A web view carries only scripts one way and text the other. These join both to a `MessagePort`. */

export const CONNECT_SCRIPT = `{
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = ({ data }) => window.ReactNativeWebView.postMessage(data);
  window.portToPage = port1;
  window.postMessage('connect', location.origin, [port2]);
}`;

export const postingScript = (message: string): string =>
  `window.portToPage.postMessage(${JSON.stringify(message)});`;
