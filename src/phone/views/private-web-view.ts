import type { WebViewProps } from 'react-native-webview';

/** For every web view. Each must also refuse to navigate, with `onShouldStartLoadWithRequest`. */
export const PRIVATE_WEB_VIEW = {
  incognito: true,
  cacheEnabled: false,
  fraudulentWebsiteWarningEnabled: false,
  allowsLinkPreview: false,
  setSupportMultipleWindows: false,
  webviewDebuggingEnabled: false,
  // The library hands an address that is not on this list to the browser, unasked.
  originWhitelist: ['*'],
} satisfies WebViewProps;
