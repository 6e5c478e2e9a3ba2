import { delay, Semaphore } from 'es-toolkit';
import { MINUTE } from '../../src/base/calendar';
import { safeFileName } from '../../src/base/file-names';
import type { CallRpc } from './client';
import { queryElement } from './dom';
import { addFileRow, type FileRow, type ListConfig } from './file-row';
import { downloadFile } from './file-transfer';

/** Chromium drops downloads that start in quicker succession. */
const SAVE_INTERVAL_MS = 150;

async function saveFile(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = safeFileName(file.name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
  await delay(SAVE_INTERVAL_MS);
}

/** Returns a function that synchronizes the list with the files that the phone offers. */
export function initDownloadList(callRpc: CallRpc): () => Promise<void> {
  const rows = new Map<string, FileRow>();
  const config: ListConfig = {
    list: queryElement('#downloads'),
    // The phone serves one download at a time.
    semaphore: new Semaphore(1),
    doneStatus: 'Saved',
    buttonLabels: { ready: 'Save', done: 'Save again' },
  };
  const saveAllButton = queryElement('#save-all');
  saveAllButton.addEventListener('click', () => rows.forEach((row) => row.start()));

  return async () => {
    const { result: files } = await callRpc({ type: 'listFiles' });
    const offeredIds = new Set(files.map((file) => file.id));
    for (const [id, row] of rows) {
      if (offeredIds.has(id)) continue;
      row.remove();
      rows.delete(id);
    }
    for (const file of files) {
      if (rows.has(file.id)) continue;
      const row = addFileRow(config, file, (options) =>
        downloadFile(callRpc, file.id, options).then(saveFile),
      );
      rows.set(file.id, row);
    }
    saveAllButton.hidden = rows.size < 2;
    queryElement('#downloads-empty').hidden = rows.size > 0;
  };
}
