import { beforeEach, describe, expect, test } from 'vitest';
import { createTextNote, deleteNotesForever, noteTrash } from '.';
import { ALL, unlockedPhone } from '../../../test/support/phone';
import { sourceOf, toUtf8 } from '../../base/bytes';
import { search } from '../../storage/search';
import { findScanNotes, getScanNoteId } from '../tools/scanner/text-notes';
import { addFile, createFolder, setFolderHidden } from '../vault';

describe('deleting the notes of the scans in a newly hidden folder', () => {
  let space;

  beforeEach(async () => {
    const { vault } = await unlockedPhone();
    space = vault.space;
    const folderId = await createFolder(space, { name: 'Scans', parentId: null, hidden: false });
    const noteIds = [];
    for (const title of ['Listed', 'Trashed']) {
      const file = { name: `${title}.pdf`, folderId, text: 'harbour' };
      const itemId = await addFile(vault, file, sourceOf(toUtf8('%PDF-1.7')));
      noteIds.push(
        await createTextNote(space, { id: getScanNoteId(itemId), title, text: file.text }),
      );
    }
    await noteTrash.put(space, noteIds.slice(1));
    await createTextNote(space, { title: 'Unrelated', text: 'harbour' });

    const scanNotes = await findScanNotes(space, await setFolderHidden(space, folderId, true));
    await deleteNotesForever(space, scanNotes);
  });

  test('leaves only unrelated notes searchable', async () => {
    expect(await search(space.db, 'harbour', ALL)).toMatchObject([{ title: 'Unrelated' }]);
  });

  test('leaves none of them in Trash', async () => {
    expect(await noteTrash.list(space.db, ALL)).toEqual([]);
  });
});
