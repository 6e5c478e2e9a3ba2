import type { NotesPorts } from '../../../src/device/notes';
import type { Simulation } from '../simulation';
import { EditorView } from './EditorView';
import { createMicrophone } from './microphone';
import { speaker } from './speaker';

export const createNotesPorts = ({ state }: Simulation): NotesPorts => ({
  EditorView,
  microphone: createMicrophone(state),
  speaker,
});
