import type { EditorView } from './editor-view';
import type { Microphone } from './microphone';
import type { Speaker } from './speaker';

export interface NotesPorts {
  EditorView: EditorView;
  microphone: Microphone;
  speaker: Speaker;
}
