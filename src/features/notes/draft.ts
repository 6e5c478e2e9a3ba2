import { noop, once } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { createQueue } from '../../base/queue';
import type { Lifecycle } from '../../device/system';
import type { BodyPatch } from '../../engines/editor-messages';
import type { Session } from '../../session/session';
import type { Space } from '../../storage/space';
import { findSummaryRow } from './listing';
import {
  EMPTY_CONTENT,
  ensureNote,
  findNote,
  indexEditedNotes,
  labelNotes,
  updateContent,
  type NoteContent,
  type NoteLabels,
} from './notes';
import { noteTrash } from './trash';

/** Measured from the first unsaved change. Later changes do not restart the timer. */
const AUTOSAVE_DELAY_MS = 500;

interface DraftState extends NoteLabels {
  title: string;
  status: 'new' | 'saving' | 'saved';
  /** The error of the last save, or null. The next save retries the failed changes. */
  saveError: unknown;
  /** Incremented when another writer changes the body, so that the editor reloads it. */
  reloadCount: number;
  isTrashed: boolean;
}

export type Draft = Awaited<ReturnType<typeof openDraft>>;

function deleteNoteIfEmpty(space: Space, id: string): Promise<void> {
  return space.write(async (tx) => {
    const row = await findSummaryRow(tx, id);
    if (row?.clipCount === 0 && !row.title.trim() && !row.preview)
      await noteTrash.deleteForever(tx, [id]);
  });
}

/**
 * Opens note `id` for editing. The draft saves on a timer, on every app state change and on lock.
 * If no note has this `id`, the first change creates it.
 */
export async function openDraft(session: Session, lifecycle: Lifecycle, id: string) {
  const { space } = session;
  const note = await findNote(space.db, id);
  const state = createStore<DraftState>(() => ({
    title: note?.title ?? '',
    color: note?.color ?? 'none',
    pinned: note?.pinned ?? false,
    status: note ? 'saved' : 'new',
    saveError: null,
    reloadCount: 0,
    isTrashed: note !== null && note.trashedAt !== null,
  }));
  const enqueueTask = createQueue();
  let body = note?.body ?? EMPTY_CONTENT.body;
  let revision = note?.revision ?? 0;
  let unsavedChanges: Partial<NoteContent> | null = null;
  let cancelAutosave: (() => void) | null = null;

  async function writeChanges() {
    cancelAutosave?.();
    cancelAutosave = null;
    const changes = unsavedChanges;
    if (!changes) return;
    try {
      revision = await space.write(async (tx) => {
        await ensureNote(tx, id, space.clock.now());
        return updateContent(tx, id, changes, space.clock.now());
      });
    } catch (error) {
      state.setState({ saveError: error });
      throw error;
    }
    // A change made during the write has replaced the object, and is still unsaved.
    if (unsavedChanges === changes) unsavedChanges = null;
    state.setState({ saveError: null, status: unsavedChanges ? 'saving' : 'saved' });
  }

  /** A failure is reported through `saveError`. */
  function runAutosave() {
    enqueueTask(writeChanges).catch(noop);
  }

  function stageChanges(changes: Partial<NoteContent>) {
    session.touch();
    unsavedChanges = { ...unsavedChanges, ...changes };
    cancelAutosave ??= space.clock.after(AUTOSAVE_DELAY_MS, runAutosave);
    if (state.getState().status !== 'saving') state.setState({ status: 'saving' });
  }

  async function saveDraft() {
    await enqueueTask(writeChanges);
    await indexEditedNotes(space);
  }

  async function loadExternalChanges() {
    const row = await findSummaryRow(space.db, id);
    if (!row) return;
    state.setState({ color: row.color, pinned: row.pinned, isTrashed: row.trashedAt !== null });
    if (state.getState().status === 'new') state.setState({ status: 'saved' });
    if (row.revision === revision) return;

    const updatedNote = await findNote(space.db, id);
    if (!updatedNote || unsavedChanges) return;
    body = updatedNote.body;
    revision = updatedNote.revision;
    state.setState({ title: updatedNote.title, reloadCount: state.getState().reloadCount + 1 });
  }

  const removeWriteListener = space.onWrite(() => {
    enqueueTask(loadExternalChanges).catch(noop);
  });
  const removeLifecycleListener = lifecycle.onChange(runAutosave);
  const closeDraft = once(async () => {
    removeWriteListener();
    removeLifecycleListener();
    try {
      await saveDraft();
      await deleteNoteIfEmpty(space, id);
    } finally {
      removeLockListener();
    }
  });
  const removeLockListener = session.beforeClose(closeDraft);

  return {
    id,
    state,
    getBody: () => body,
    setTitle(title: string): void {
      state.setState({ title });
      stageChanges({ title });
    },
    patchBody({ startIndex, deleteCount, blocks }: BodyPatch): void {
      body = body.slice(0, startIndex).concat(blocks, body.slice(startIndex + deleteCount));
      stageChanges({ body });
    },
    async setLabels(labels: Partial<NoteLabels>): Promise<void> {
      await space.write((tx) => ensureNote(tx, id, space.clock.now()));
      await labelNotes(space, [id], labels);
    },
    /** Writes the unsaved changes immediately, and updates the search index. */
    save: saveDraft,
    /** Saves the draft. Deletes the note if it has no title, text or clip. */
    close: closeDraft,
  };
}
