import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  exportContacts,
  findContact,
  findVaultFaces,
  listContacts,
  parseFace,
  saveContact,
  serializeFace,
} from '.';
import { pickedFolder } from '../../../dev/stand-ins/node/picks';
import { createContactDraft } from '../../../test/support/contacts';
import { ALL, quietJob, tempFolder, unlockedPhone } from '../../../test/support/phone';
import { photo } from '../../../test/support/samples';
import { sourceOf } from '../../base/bytes';
import { blobs } from '../../storage/schema/core';
import { addFile, createFolder, fileTrash, moveItems, trashItems } from '../vault';

const JPEG = new Uint8Array(await photo());

test.each([
  ['a camera photo', { jpeg: JPEG }],
  ['a vault photo', { itemId: 'item' }],
  ['a removal', {}],
])('%s survives the JSON of a form draft', (_name, face) => {
  expect(parseFace(JSON.parse(JSON.stringify(serializeFace(face))))).toEqual(face);
});

test('removing a camera face deletes its blob', async () => {
  const { space } = await unlockedPhone();
  const id = await saveContact(space, createContactDraft('Ada', { face: { jpeg: JPEG } }));
  expect(await space.db.$count(blobs)).toBe(1);
  await saveContact(space, createContactDraft('Ada', { face: {} }), id);
  expect(await space.db.$count(blobs)).toBe(0);
});

describe('a face from the vault', () => {
  let space;
  let itemId;
  let contactId;

  beforeEach(async () => {
    const { vault } = await unlockedPhone();
    space = vault.space;
    itemId = await addFile(vault, { name: 'face.jpg', folderId: null }, sourceOf(JPEG));
    contactId = await saveContact(space, createContactDraft('Ada', { face: { itemId } }));
  });

  async function hidePhoto() {
    const folderId = await createFolder(space, { name: 'Hidden', parentId: null, hidden: true });
    await moveItems(space, [itemId], folderId);
  }

  async function deletePhoto() {
    await trashItems(space, [itemId]);
    await space.write((tx) => fileTrash.deleteForever(tx, [itemId]));
  }

  async function getListedFace(filter, revealed) {
    const [row] = await listContacts(space, ALL, filter, revealed);
    return row.contact.faceBlobId;
  }

  async function getExportedFace(revealed) {
    const outputDirectory = tempFolder();
    await exportContacts(space, [contactId], revealed, pickedFolder(outputDirectory), quietJob());
    const [fileName] = readdirSync(outputDirectory);
    return /^PHOTO.*/m.exec(readFileSync(join(outputDirectory, fileName), 'utf8'));
  }

  test.each([
    ['the card', async (revealed) => (await findContact(space, contactId, revealed)).faceBlobId],
    ['the list', (revealed) => getListedFace({}, revealed)],
    ['search results', (revealed) => getListedFace({ query: 'ada' }, revealed)],
    ['the form', async (revealed) => (await findVaultFaces(space, [itemId], revealed)).get(itemId)],
    ['an export', getExportedFace],
  ])('that is hidden appears in %s only while revealed', async (_name, getFace) => {
    await hidePhoto();
    expect(await getFace(false)).toBeFalsy();
    expect(await getFace(true)).toBeTruthy();
  });

  test('is absent while it is in Trash', async () => {
    await trashItems(space, [itemId]);
    expect((await findContact(space, contactId, true)).faceBlobId).toBeNull();
  });

  test('survives an edit made while it is hidden', async () => {
    await hidePhoto();
    await saveContact(space, await findContact(space, contactId, false), contactId);
    expect((await findContact(space, contactId, true)).faceBlobId).toEqual(expect.any(String));
  });

  test('can be deleted without affecting the rest of the contact', async () => {
    const contact = await findContact(space, contactId, true);
    await deletePhoto();
    expect(await findContact(space, contactId, true)).toEqual({ ...contact, faceBlobId: null });
  });

  test('that was deleted after it was picked does not fail the save', async () => {
    await deletePhoto();
    const id = await saveContact(space, createContactDraft('Bo', { face: { itemId } }));
    expect(await findContact(space, id, true)).toMatchObject({ name: 'Bo', faceBlobId: null });
  });
});
