import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EnginePage } from '../../../shell/EnginePage';
import { useReceivePages } from './scanner/useAddPages';
import { useTools } from './useTools';

/** Mounts the active engine pages invisibly, and receives the scanner's gallery picks. */
export function ToolsResident() {
  const activePages = useStore(useTools().engines.activePages);
  useReceivePages();
  return activePages.map(({ id, ...page }) => (
    <View key={id} aria-hidden style={styles.invisible}>
      <EnginePage {...page} label={`${page.name} engine`} />
    </View>
  ));
}

const styles = StyleSheet.create({
  // The system suspends a web view whose size is 0.
  invisible: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
