import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { indexEditedNotes } from '..';
import { useSpace } from '../../../shell/session';
import { useImportReceiver } from './files/useImport';

/** Mounted from unlock to lock. Imports picked files, and indexes edits that a kill left unindexed. */
export function BackgroundTasks() {
  const space = useSpace();
  useImportReceiver();
  useEffect(() => {
    // On failure the notes stay flagged, and the next save or unlock retries.
    indexEditedNotes(space).catch(noop);
  }, [space]);
  return null;
}
