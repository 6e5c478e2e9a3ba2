import type { NotesPorts } from '../device/notes';
import { EditorView } from './EditorView';
import { microphone } from './microphone';
import { speaker } from './speaker';

export const notesPorts: NotesPorts = { EditorView, microphone, speaker };
