import { RichText } from '@10play/tentap-editor';
import { StyleSheet } from 'react-native';
import type { EditorViewProps } from '../device/editor-view';
import { PRIVATE_WEB_VIEW } from './views/private-web-view';

export function EditorView({ editor, label, onCrash }: EditorViewProps) {
  return (
    <RichText
      {...PRIVATE_WEB_VIEW}
      editor={editor}
      accessibilityLabel={label}
      style={styles.webView}
      domStorageEnabled={false}
      saveFormDataDisabled
      dataDetectorTypes={['none']}
      // iOS reports the initial load of an HTML string as a request for about:blank.
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      // The page's font size already includes the font scale, which Android would apply again.
      textZoom={100}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
    />
  );
}

const styles = StyleSheet.create({ webView: { flex: 1, backgroundColor: 'transparent' } });
