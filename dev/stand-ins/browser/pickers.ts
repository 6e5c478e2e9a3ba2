import type { FileReader } from '../../../src/device/files';
import type { CreatedFile, PickedFile, Pickers } from '../../../src/device/pickers';

const done = () => Promise.resolve();

const readerOf = (blob: Blob): Promise<FileReader> =>
  Promise.resolve({
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: done,
  });

async function pick(multiple: boolean, accept = ''): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    multiple,
    accept,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return [...(input.files ?? [])].map((file) => ({
    name: file.name,
    open: () => readerOf(file),
    release: done,
    original: null,
  }));
}

/** Becomes a download once it is complete, which the app shows by syncing it after closing it. */
function createDownload(name: string, type: string): Promise<CreatedFile> {
  const parts: Blob[] = [];
  let isClosed = false;
  function download() {
    const href = URL.createObjectURL(new Blob(parts, { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
    // Chromium drops downloads that follow each other more closely.
    return new Promise<void>((resolve) => setTimeout(resolve, 120));
  }
  return Promise.resolve({
    name,
    writer: {
      write: (bytes) => Promise.resolve(void parts.push(new Blob([bytes]))),
      sync: () => (isClosed ? download() : done()),
      close() {
        isClosed = true;
        return done();
      },
    },
    open: () => readerOf(new Blob(parts)),
    remove: () => Promise.resolve(void parts.splice(0)),
  });
}

/** A browser cannot delete the files that it was given, so originals always stay. */
export const browserPickers: Pickers = {
  gallery: ({ multiple, videos }) =>
    pick(multiple, videos ? 'image/*,.heic,video/*' : 'image/*,.heic'),
  files: ({ multiple }) => pick(multiple),
  folder: () =>
    Promise.resolve({ name: 'Downloads', list: () => Promise.resolve([]), create: createDownload }),
  deleteOriginals: () => Promise.resolve([]),
  sweep: done,
};
