import type { EditorBridge } from '@10play/tentap-editor';
import type { ComponentType } from 'react';

export interface EditorViewProps {
  editor: EditorBridge;
  label: string;
  /** Called when the OS terminates the web view's content process. */
  onCrash: () => void;
}

/** The web view of a tentap editor. It fills its parent, blocks navigation and persists no data. */
export type EditorView = ComponentType<EditorViewProps>;
