import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../../device/views';
import { CONNECT_SCRIPT, postingScript } from './page-scripts';
import { PRIVATE_WEB_VIEW } from './private-web-view';

export function WebPage({ url, label, onConnect, onMessage, onCrash }: WebPageProps) {
  const view = useRef<WebView<object>>(null);
  const connectedUrl = useRef<string>(null);

  function connect() {
    // Android can report one load twice.
    if (connectedUrl.current === url) return;
    connectedUrl.current = url;
    view.current?.injectJavaScript(CONNECT_SCRIPT);
    onConnect((message) => view.current?.injectJavaScript(postingScript(message)));
  }

  return (
    <WebView<object>
      {...PRIVATE_WEB_VIEW}
      ref={view}
      source={{ uri: url }}
      accessibilityLabel={label}
      onShouldStartLoadWithRequest={(request) => request.url === url}
      onLoad={connect}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={(event) => {
        // Keeps the library from drawing its own error page.
        event.preventDefault();
        onCrash();
      }}
      onHttpError={() => onCrash()}
      onRenderProcessGone={() => onCrash()}
      onContentProcessDidTerminate={() => onCrash()}
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
      containerStyle={StyleSheet.absoluteFill}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
