import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { CHUNK_BYTES } from '../../../crypto/sealed-stream';
import { withBufferedSink } from './output-sink';

test('a buffer is not reused while a slow output is still reading it', async () => {
  const sizes = [...Array(30).fill(700_000), CHUNK_BYTES, 284, CHUNK_BYTES, 0, 284];
  const inputs = sizes.map((size) => randomBytes(size));
  const outputs = [];
  const slowOutput = {
    async write(bytes) {
      await setImmediate();
      outputs.push(Buffer.from(bytes));
    },
  };

  await withBufferedSink(slowOutput, new AbortController().signal, async (sink) => {
    for (const input of inputs) await sink.write(input);
  });

  expect(Buffer.concat(outputs).equals(Buffer.concat(inputs))).toBe(true);
});
