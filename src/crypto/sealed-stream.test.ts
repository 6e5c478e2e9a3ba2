import { createDecipheriv, randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { nodeCipher as cipher } from '../../dev/stand-ins/node/cipher';
import { sourceOf } from '../base/bytes';
import {
  CHUNK_BYTES,
  HEADER_BYTES,
  openStream,
  SEALED_CHUNK_BYTES,
  sealedSize,
  sealStream,
} from './sealed-stream';

const key = cipher.randomBytes(32);
const holds = (...property) => fc.assert(fc.asyncProperty(...property), { seed: 1, numRuns: 60 });

async function collect(fill) {
  const parts = [];
  await fill({ write: async (bytes) => parts.push(bytes) });
  return Buffer.concat(parts);
}

const seal = (plain) => collect((sink) => sealStream(cipher, key, sourceOf(plain), sink));
const open = (sealed, withKey = key) =>
  collect(async (sink) => (await openStream(cipher, withKey, sourceOf(sealed))).copyTo(sink));
const expectDamaged = (sealed) =>
  expect(open(sealed).then(() => 'opened')).rejects.toMatchObject({ code: 'damaged' });
const chunkOf = (sealed, index) =>
  sealed.subarray(HEADER_BYTES + index * SEALED_CHUNK_BYTES).subarray(0, SEALED_CHUNK_BYTES);

const plain = randomBytes(3 * CHUNK_BYTES);
const sealed = await seal(plain);
const header = sealed.subarray(0, HEADER_BYTES);
const borders = [0, 1, 2].map((index) => HEADER_BYTES + index * SEALED_CHUNK_BYTES);
const position = fc.oneof(
  fc.nat(sealed.length - 1),
  fc.nat(HEADER_BYTES + 28),
  fc.constantFrom(...borders),
);

test.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 3 * CHUNK_BYTES])(
  '%i bytes come back whole',
  async (size) => {
    const stream = await seal(plain.subarray(0, size));
    expect(stream).toHaveLength(sealedSize(size));
    expect((await open(stream)).equals(plain.subarray(0, size))).toBe(true);
  },
);

test('any range reads as the same range of the plain bytes', async () => {
  const stream = await openStream(cipher, key, sourceOf(sealed));
  await holds(fc.nat(plain.length + 9), fc.nat(plain.length), async (offset, length) =>
    plain.subarray(offset, offset + length).equals(await stream.read(offset, length)),
  );
});

test('a chunk opens by the documented format alone', () => {
  const chunk = chunkOf(sealed, 2);
  const decipher = createDecipheriv('aes-256-gcm', key, chunk.subarray(0, 12))
    .setAAD(Buffer.concat([header, Buffer.of(0, 0, 0, 2, 1)]))
    .setAuthTag(chunk.subarray(-16));
  const opened = Buffer.concat([decipher.update(chunk.subarray(12, -16)), decipher.final()]);
  expect(opened.equals(plain.subarray(2 * CHUNK_BYTES))).toBe(true);
});

test.each([-1, 1])('a source whose size is off by %i is not stored', async (error) => {
  const source = { ...sourceOf(plain.subarray(0, 100)), size: 100 + error };
  await expect(collect((sink) => sealStream(cipher, key, source, sink))).rejects.toMatchObject({
    code: 'unreadable',
  });
});

describe('a stream never opens', () => {
  test('with a bit flipped', () =>
    holds(position, fc.nat(7), (at, bit) => {
      const changed = Buffer.from(sealed);
      changed[at] ^= 1 << bit;
      return expectDamaged(changed).then(() => true);
    }));

  test('when cut', () =>
    holds(position, (at) => expectDamaged(sealed.subarray(0, at)).then(() => true)));

  test('with bytes added', () =>
    holds(fc.uint8Array({ minLength: 1, maxLength: 80, size: 'max' }), (extra) =>
      expectDamaged(Buffer.concat([sealed, extra])).then(() => true),
    ));

  test('with chunks reordered, repeated or left out', () =>
    holds(
      fc.array(fc.nat(2), { maxLength: 4 }).filter((order) => order.join() !== '0,1,2'),
      (order) =>
        expectDamaged(
          Buffer.concat([header, ...order.map((index) => chunkOf(sealed, index))]),
        ).then(() => true),
    ));

  test('with a chunk of another stream under the same key', async () => {
    const other = await seal(plain);
    await holds(fc.subarray([0, 1, 2], { minLength: 1 }), (foreign) => {
      const chunks = [0, 1, 2].map((index) =>
        chunkOf(foreign.includes(index) ? other : sealed, index),
      );
      return expectDamaged(Buffer.concat([header, ...chunks])).then(() => true);
    });
  });

  test('under another key', () =>
    expect(open(sealed, cipher.randomBytes(32))).rejects.toMatchObject({ code: 'damaged' }));
});
