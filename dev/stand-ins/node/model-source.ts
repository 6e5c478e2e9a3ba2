import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ModelSource } from '../../../src/device/model-source';

export const TINY_WEIGHTS = readFileSync('dev/stand-ins/node/tiny.gguf');

/** Slow enough for the progress to be seen. */
const PIECE_BYTES = 128;
const PIECE_MS = 40;

/** Copies a tiny bundled weights file. */
export const localModelSource: ModelSource = {
  offer: {
    host: 'this computer',
    size: TINY_WEIGHTS.length,
    sha256: createHash('sha256').update(TINY_WEIGHTS).digest('hex'),
  },
  open(start, length) {
    let next = start;
    let end = Math.min(start + length, TINY_WEIGHTS.length);
    return Promise.resolve({
      async read() {
        await sleep(PIECE_MS);
        if (next >= end) return null;
        const offset = next;
        next = Math.min(end, offset + PIECE_BYTES);
        const bytes = new Uint8Array(TINY_WEIGHTS.subarray(offset, next));
        return { offset, bytes, fileSize: TINY_WEIGHTS.length };
      },
      close: () => Promise.resolve(void (end = 0)),
    });
  },
};
