import { NO_BYTES } from '../../../base/bytes';
import type { ByteSource } from '../../../device/files';

/**
 * Reads at least `minBytes` from `source` at a time, and serves the reads that fall inside the latest
 * such window from memory. Reads may come in any order, but only ascending ones gain.
 */
export function addReadWindow(source: ByteSource, minBytes: number): ByteSource {
  let latestWindow = { start: 0, end: 0, content: Promise.resolve(NO_BYTES) };
  return {
    size: source.size,
    async read(offset, length) {
      if (offset < latestWindow.start || offset + length > latestWindow.end) {
        const windowBytes = Math.max(length, minBytes);
        const content = source.read(offset, windowBytes);
        latestWindow = { start: offset, end: offset + windowBytes, content };
      }
      const { start, content } = latestWindow;
      return (await content).subarray(offset - start, offset - start + length);
    },
  };
}
