import { Semaphore } from 'es-toolkit';
import { failure } from '../../src/base/failure';
import { newName } from '../../src/crypto/keys';
import { webCrypto } from '../web-crypto';
import type { CallRpc } from './client';
import { queryElement } from './dom';
import { addFileRow, type ListConfig } from './file-row';
import { uploadFile } from './file-transfer';

const CONCURRENT_UPLOADS = 2;

/** File manager metadata, which is skipped inside a dropped directory. */
const IGNORED_NAMES = ['.DS_Store', 'Thumbs.db', 'desktop.ini'];

const createFileSource = (file: File) => ({
  name: file.name,
  size: file.size,
  async read(offset: number, length: number) {
    try {
      return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    } catch {
      throw failure('unreadable');
    }
  },
});

/** Uploads the files chosen in the file input, and files or directories dropped anywhere on the page. */
export function initUploadList(callRpc: CallRpc): void {
  const input = queryElement<HTMLInputElement>('#file-input');
  const config: ListConfig = {
    list: queryElement('#uploads'),
    semaphore: new Semaphore(CONCURRENT_UPLOADS),
    doneStatus: 'In the vault',
  };

  function enqueueFile(file: File) {
    const id = newName(webCrypto);
    const source = createFileSource(file);
    addFileRow(config, file, (options) => uploadFile(callRpc, id, source, options)).start();
  }

  function addUnreadableRow(name: string) {
    addFileRow(config, { name, size: 0 }, () => Promise.reject(failure('unreadable'))).start();
  }

  function enqueueEntry(entry: FileSystemEntry) {
    const onError = () => addUnreadableRow(entry.name);
    if (entry.isFile) return (entry as FileSystemFileEntry).file(enqueueFile, onError);

    // `readEntries` returns one batch per call, and an empty batch at the end.
    const reader = (entry as FileSystemDirectoryEntry).createReader();
    function enqueueBatch(entries: FileSystemEntry[]) {
      entries.filter(({ name }) => !IGNORED_NAMES.includes(name)).forEach(enqueueEntry);
      if (entries.length > 0) reader.readEntries(enqueueBatch, onError);
    }
    reader.readEntries(enqueueBatch, onError);
  }

  input.addEventListener('change', () => {
    for (const file of input.files ?? []) enqueueFile(file);
    input.value = '';
  });

  for (const type of ['dragover', 'dragleave', 'drop'] as const) {
    addEventListener(type, (event) => {
      event.preventDefault();
      queryElement('#drop-zone').classList.toggle('dragover', type === 'dragover');
    });
  }
  addEventListener('drop', ({ dataTransfer }) => {
    for (const item of dataTransfer?.items ?? []) {
      const entry = item.webkitGetAsEntry();
      const file = item.getAsFile();
      if (entry?.isDirectory) enqueueEntry(entry);
      else if (file) enqueueFile(file);
    }
  });

  queryElement('#retry-all').addEventListener('click', () => {
    const buttons = config.list.querySelectorAll<HTMLElement>('[data-state="failed"] button');
    for (const button of buttons) button.click();
  });
}
