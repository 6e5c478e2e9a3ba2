import { concatBytes, fromUtf8 } from '../../src/base/bytes';
import { closing } from '../../src/base/closing';
import type { Bytes } from '../../src/device/bytes';
import type { ModelSource } from '../../src/device/model-source';
import { assertEqual, assertTrue } from './assertions';
import { defineContract } from './contract';

const readRange = (source: ModelSource, offset: number, length: number) =>
  closing(source.open(offset, length), async (stream) => {
    let bytes: Bytes = new Uint8Array(0);
    while (bytes.length < length) {
      const nextOffset = offset + bytes.length;
      const piece = await stream.read();
      assertTrue(piece && piece.offset <= nextOffset, 'the range arrives without a gap');
      if (piece.fileSize !== null) assertEqual(piece.fileSize, source.offer?.size);
      bytes = concatBytes([bytes, piece.bytes.subarray(nextOffset - piece.offset)]);
    }
    return bytes.slice(0, length);
  });

export default defineContract('Model source', ['modelSource'], {
  async 'offers a GGUF file'({ modelSource }) {
    assertTrue(modelSource.offer, 'the build sets MODEL_URL');
    assertEqual(fromUtf8(await readRange(modelSource, 0, 4)), 'GGUF');
  },

  async 'returns the same bytes from any offset'({ modelSource }) {
    const firstBytes = await readRange(modelSource, 0, 256);
    assertEqual(await readRange(modelSource, 100, 156), firstBytes.slice(100));
  },

  async 'close settles a pending read and ends the stream'({ modelSource }) {
    const stream = await modelSource.open(0, 256);
    const pendingRead = stream.read().catch(() => null);
    await stream.close();
    await pendingRead;
    assertEqual(await stream.read().catch(() => null), null);
  },
});
