export { deleteClip, getDurationMs, listClips, type Clip } from './clips/clips';
export { createPlayer, type Player } from './clips/player';
export { recordClips } from './clips/recording';
export { correctNote, type Correction } from './corrections';
export { openDraft, type Draft } from './draft';
export { loadEditorHtml } from './editor-html';
export type { NoteFormat } from './files/conversion';
export { exportNotes } from './files/export';
export { importNotes } from './files/import';
export { clearPendingImports, listPendingImports } from './files/pending-imports';
export { canOpenLink, parseLinkInput } from './links';
export { listNoteIds, listNotes, searchNotes, type NoteSummary } from './listing';
export { serializeText } from './markdown/serialize-text';
export {
  createTextNote,
  indexEditedNotes,
  labelNotes,
  readNoteText,
  type NoteColor,
} from './notes';
export { noteSearch } from './search';
export { deleteNotesForever, noteTrash } from './trash';
