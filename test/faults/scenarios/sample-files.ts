import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { difference, once } from 'es-toolkit';
import { CHUNK_BYTES } from '../../../src/crypto/sealed-stream';
import { listItems } from '../../../src/features/vault';
import { MARKER } from '../../support/disk';
import { photo } from '../../support/samples';
import { computeDigest } from '../harness/invariants';

/** Resolves to contents by file name: a photo, a file of three chunks and an empty file. */
export const getSampleFiles = once(
  async () =>
    new Map([
      [`${MARKER}.jpg`, await photo()],
      [`${MARKER}.bin`, Buffer.alloc(2 * CHUNK_BYTES + 1, MARKER)],
      [`${MARKER}.txt`, Buffer.alloc(0)],
    ]),
);

/** Asserts that the prepared folder has every acknowledged file, and no incomplete one. Returns the names. */
export async function assertStoredFiles(space, { prepared, acknowledged, mode }) {
  const sampleFiles = await getSampleFiles();
  const items = await listItems(space, { offset: 0, limit: 100 }, prepared.folderId, 'oldest');
  for (const { name, blobId, kind, thumbnailId } of items) {
    assert.equal(
      computeDigest(await space.blobs.read(blobId)),
      computeDigest(sampleFiles.get(name)),
    );
    // If only the read for its thumbnail fails, a photo is stored without one.
    if (kind === 'photo' && mode !== 'readError') assert(thumbnailId, `${name} has no thumbnail`);
  }
  const names = items.map(({ name }) => name);
  assert.deepEqual(difference(acknowledged, names), []);
  return names;
}

/**
 * Asserts that an export wrote all of `expectedFiles` if it was acknowledged. Only a kill may leave
 * an incomplete file, because a picked folder has no atomic rename.
 */
export function assertExportedFiles({ outputDirectory }, expectedFiles, { acknowledged, isFatal }) {
  const names = readdirSync(outputDirectory);
  const completeNames = names.filter((name) =>
    readFileSync(join(outputDirectory, name)).equals(expectedFiles.get(name)),
  );
  if (acknowledged.length > 0) assert.equal(completeNames.length, expectedFiles.size);
  assert(names.length - completeNames.length <= (isFatal ? 1 : 0), 'A file is incomplete');
}

export function throwFirstFailure(failures) {
  if (failures.length > 0) throw failures[0].error;
}
