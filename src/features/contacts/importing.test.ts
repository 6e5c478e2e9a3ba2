import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  contactTrash,
  exportContacts,
  findContacts,
  importContacts,
  listContactIds,
  listContacts,
  listGroups,
  saveContact,
} from '.';
import { pickedFolder } from '../../../dev/stand-ins/node/picks';
import { buildVcard, createContactDraft, createField } from '../../../test/support/contacts';
import { ALL, picked, quietJob, tempFolder, unlockedPhone } from '../../../test/support/phone';
import { photo } from '../../../test/support/samples';

const ADA = buildVcard('FN:Ada King', 'TEL:+1 555 0100');
const BO = buildVcard('FN:Bo', 'EMAIL:bo@example.org');

let space;
let vault;

beforeEach(async () => {
  ({ space, vault } = await unlockedPhone());
});

const importText = (text, job = quietJob()) =>
  importContacts(vault, [picked('all.vcf', text)], job);
const readAllContacts = async () => findContacts(space, await listContactIds(space, {}), false);

test('names an invalid card and imports the others', async () => {
  expect(await importText(`${ADA}BEGIN:VCARD\r\nFN:Cy\r\n${BO}`)).toMatchObject({
    added: 2,
    failed: [{ name: 'Card 2 of all.vcf (Cy)', error: { code: 'cutOff' } }],
  });
});

test('names a file without cards and imports the other files', async () => {
  const files = [picked('people.csv', 'name,phone'), picked('ada.vcf', ADA)];
  expect(await importContacts(vault, files, quietJob())).toMatchObject({
    added: 1,
    failed: [{ name: 'people.csv', error: { code: 'noCards' } }],
  });
});

test('a cancelled import reports exactly the batches that it committed', async () => {
  const controller = new AbortController();
  const job = {
    signal: controller.signal,
    progress: (fraction) => fraction > 0 && controller.abort(),
  };
  const cards = range(300).map((index) => buildVcard(`FN:Person ${index}`));
  expect(await importText(cards.join(''), job)).toMatchObject({ added: 250, failed: [] });
  expect(await listContactIds(space, {})).toHaveLength(250);
});

test('resolves a group card that precedes its members', async () => {
  const groupCard = buildVcard('KIND:group', 'FN:Desk', 'MEMBER:urn:uuid:1');
  await importText(groupCard + buildVcard('FN:Ada', 'UID:1'));
  expect(await listContacts(space, ALL, {}, false)).toMatchObject([
    { section: 'Desk', contact: { name: 'Ada' } },
  ]);
});

test('creates at most 200 groups, and warns about the rest', async () => {
  const report = await importText(buildVcard('FN:Ada', `CATEGORIES:${range(201).join(',')}`));
  expect(report.partial).toMatchObject([{ name: 'all.vcf', error: { code: 'tooManyGroups' } }]);
  expect(await listGroups(space)).toHaveLength(200);
});

test('sorts an imported name without its honorific prefix', async () => {
  await importText(BO + buildVcard('FN:Dr. Ada King', 'N:King;Ada;;Dr.;'));
  expect(await listContacts(space, ALL, {}, false)).toMatchObject([
    { section: 'A', contact: { name: 'Dr. Ada King' } },
    { section: 'B' },
  ]);
});

describe('photos', () => {
  test('stores a photo upright and without its EXIF data', async () => {
    await importText(
      buildVcard('FN:Ada', `PHOTO;ENCODING=b:${(await photo()).toString('base64')}`),
    );
    const [{ faceBlobId }] = await readAllContacts();
    const { width, height, exif } = await sharp(await space.blobs.read(faceBlobId)).metadata();
    expect({ width, height, exif }).toEqual({ width: 480, height: 640, exif: undefined });
  });

  test('imports a card with an undecodable photo, and warns', async () => {
    expect(await importText(buildVcard('FN:Ada', 'PHOTO;ENCODING=b:QUJD'))).toMatchObject({
      added: 1,
      partial: [{ name: 'Ada', error: { code: 'photoUnreadable' } }],
    });
  });
});

describe('deduplication', () => {
  beforeEach(async () => {
    await importText(ADA);
  });

  test('a second import changes nothing', async () => {
    expect(await importText(ADA)).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
  });

  test('ignores case and phone formatting', async () => {
    const card = buildVcard('FN:ADA KING', 'TEL;TYPE=CELL:+1 (555) 01-00');
    expect(await importText(card)).toMatchObject({ added: 0, unchanged: 1 });
  });

  test('matches a contact that was renamed after its import', async () => {
    const [contact] = await readAllContacts();
    await saveContact(space, { ...contact, name: 'Source A' }, contact.id);
    await importText(ADA);
    expect(await readAllContacts()).toMatchObject([{ name: 'Source A' }]);
  });

  test('merges the additional fields of a newer card', async () => {
    await importText(buildVcard('FN:Ada King', 'TEL:+1 555 0100', 'EMAIL:ada@example.org'));
    expect(await readAllContacts()).toMatchObject([
      { fields: [{ value: '+1 555 0100' }, { value: 'ada@example.org' }] },
    ]);
  });

  test('does not merge two people who share only a name', async () => {
    expect(await importText(buildVcard('FN:Ada King', 'TEL:555 0199'))).toMatchObject({ added: 1 });
  });

  test('restores a matching contact from Trash', async () => {
    const ids = await listContactIds(space, {});
    await contactTrash.put(space, ids);
    await importText(ADA);
    expect(await listContactIds(space, {})).toEqual(ids);
  });

  test('importing an export changes nothing', async () => {
    const fields = [createField('ADR', '1 Quay\nOslo'), createField('ORG', 'News; Weekly')];
    await saveContact(space, createContactDraft('Cy Young', { fields, notes: 'a\nb' }));
    const directory = tempFolder();
    const ids = await listContactIds(space, {});
    await exportContacts(space, ids, false, pickedFolder(directory), quietJob());
    const exported = readFileSync(join(directory, readdirSync(directory)[0]));
    expect(await importText(exported)).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  });
});
