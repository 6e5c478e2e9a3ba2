export { correctNote, type Correction } from './corrections';
export { listNotes, searchNotes, type NoteSummary } from './listing';
export { createTextNote, labelNotes, readNoteText, type NoteColor } from './notes';
export { noteSearch } from './search';
