export type NotesPorts = object;
