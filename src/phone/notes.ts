import type { NotesPorts } from '../device/notes';

export const notesPorts: NotesPorts = {};
