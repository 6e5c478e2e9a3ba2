import {
  BlockquoteBridge,
  BoldBridge,
  BridgeExtension,
  BulletListBridge,
  CodeBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  PlaceholderBridge,
  StrikeBridge,
  TaskListBridge,
  UnderlineBridge,
} from '@10play/tentap-editor';
import { noop } from 'es-toolkit';
import type { Unsubscribe } from '../../../../device/system';
import {
  NOTE_BRIDGE_NAME,
  type EditorCommand,
  type EditorEvent,
} from '../../../../engines/editor-messages';

/** The page enables only these bridges. Their default CSS is replaced by the page's stylesheet. */
const TENTAP_BRIDGES = [
  CoreBridge,
  HistoryBridge,
  PlaceholderBridge.configureExtension({ placeholder: 'Start writing' }),
  HeadingBridge,
  BoldBridge,
  ItalicBridge,
  UnderlineBridge,
  StrikeBridge,
  // By default the code mark excludes all others, but Markdown allows bold or linked code.
  CodeBridge.extendExtension({ excludes: 'code' }),
  LinkBridge,
  BulletListBridge,
  OrderedListBridge,
  ListItemBridge,
  TaskListBridge,
  BlockquoteBridge,
  HardBreakBridge,
].map((bridge) => bridge.configureCSS(''));

/** Creates the bridge extensions for one editor, with a typed message channel to its page. */
export function createEditorChannel() {
  let sendBridgeMessage: (command: EditorCommand) => void = noop;
  const listeners = new Set<(event: EditorEvent) => void>();
  const noteBridge = new BridgeExtension<object, object, EditorCommand | EditorEvent>({
    forceName: NOTE_BRIDGE_NAME,
    extendEditorInstance(sendMessage) {
      sendBridgeMessage = sendMessage;
      return {};
    },
    onEditorMessage(event) {
      for (const listener of listeners) listener(event as EditorEvent);
      return false;
    },
  });
  return {
    bridgeExtensions: [...TENTAP_BRIDGES, noteBridge],
    sendCommand: (command: EditorCommand) => sendBridgeMessage(command),
    addListener(listener: (event: EditorEvent) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
