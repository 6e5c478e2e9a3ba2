import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { once } from 'es-toolkit';
import { exportContacts, findContacts, importContacts } from '../../../src/features/contacts';
import { search } from '../../../src/storage/search';
import { MARKER } from '../../support/disk';
import { photo } from '../../support/samples';
import { assertExportedFiles, throwFirstFailure } from './sample-files';

const getSampleVcard = once(async () => {
  const base64Photo = (await photo()).toString('base64');
  const lines = ['Ana', 'Bo'].flatMap((name) => [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${MARKER} sample ${name}`,
    'CATEGORIES:Sources',
    `PHOTO;ENCODING=b:${base64Photo}`,
    'END:VCARD',
  ]);
  return Buffer.from(lines.join('\r\n'));
});

async function importSampleVcard({ vault, pickFile, runJob }) {
  const file = pickFile('sample.vcf', await getSampleVcard());
  return runJob((job) => importContacts(vault, [file], job));
}

async function findSampleIds({ db }) {
  const hits = await search(db, 'sample', { kind: 'contact', limit: 100 });
  return hits.map(({ id }) => id);
}

const contactImport = {
  name: 'contact import',
  initialState: 'unlocked',
  isLongJob: true,
  async run(app, { acknowledge }) {
    const report = await importSampleVcard(app);
    for (let count = 0; count < report.added; count++) acknowledge('added');
    throwFirstFailure(report.failed);
  },
  async verify({ space }, { acknowledged }) {
    const contacts = await findContacts(space, await findSampleIds(space), false);
    assert(contacts.length >= acknowledged.length, 'An acknowledged contact is missing');
    for (const { faceBlobId, groupIds } of contacts) {
      assert(faceBlobId, 'A contact has no photo');
      assert.equal(groupIds.length, 1);
    }
  },
};

const exportToOutputDirectory = ({ space, pickFolder, runJob }, contactIds) =>
  runJob((job) => exportContacts(space, contactIds, false, pickFolder(), job));

const contactExport = {
  name: 'contact export',
  initialState: 'unlocked',
  isLongJob: true,
  async prepare(app) {
    await importSampleVcard(app);
    const contactIds = await findSampleIds(app.space);
    await exportToOutputDirectory(app, contactIds);
    const [fileName] = readdirSync(app.outputDirectory);
    const expectedText = readFileSync(join(app.outputDirectory, fileName), 'utf8');
    rmSync(join(app.outputDirectory, fileName));
    return { contactIds, fileName, expectedText };
  },
  async run(app, { prepared, acknowledge }) {
    await exportToOutputDirectory(app, prepared.contactIds);
    acknowledge('exported');
  },
  verify(app, outcome) {
    const { fileName, expectedText } = outcome.prepared;
    assertExportedFiles(app, new Map([[fileName, Buffer.from(expectedText)]]), outcome);
  },
};

export const contactScenarios = [contactImport, contactExport];
