import assert from 'node:assert/strict';
import { inArray } from 'drizzle-orm';
import { sourceOf } from '../../../src/base/bytes';
import {
  addFile,
  createFolder,
  deleteFolder,
  exportItems,
  fileTrash,
  findFolder,
  findItems,
  importFiles,
  listUnfinished,
  moveItems,
  setFolderHidden,
  trashItems,
  verifyImported,
} from '../../../src/features/vault';
import { vaultItems } from '../../../src/storage/schema/vault';
import { MARKER } from '../../support/disk';
import { assertStepState } from '../harness/invariants';
import {
  assertExportedFiles,
  assertStoredFiles,
  getSampleFiles,
  throwFirstFailure,
} from './sample-files';

export async function prepareEmptyFolder({ space }) {
  return { folderId: await createFolder(space, { name: MARKER, parentId: null, hidden: false }) };
}

export async function prepareFolderWithFiles(app) {
  const { folderId } = await prepareEmptyFolder(app);
  const itemIds = [];
  for (const [name, content] of await getSampleFiles())
    itemIds.push(await addFile(app.vault, { name, folderId }, sourceOf(content)));
  return { folderId, itemIds };
}

const selectItems = ({ db }, itemIds) =>
  db.select().from(vaultItems).where(inArray(vaultItems.id, itemIds));

const fileImport = {
  name: 'file import',
  initialState: 'unlocked',
  isLongJob: true,
  prepare: prepareEmptyFolder,
  async run({ space, vault, pickFile, runJob }, { prepared, acknowledge }) {
    const files = [...(await getSampleFiles())].map(([name, content]) => pickFile(name, content));
    const report = await runJob((job) => importFiles(vault, files, prepared.folderId, job));
    for (const { picked } of report.imported) acknowledge(picked.name);
    throwFirstFailure(report.failed);
    await runJob((job) => verifyImported(space, report.imported, job));
  },
  async verify({ space }, outcome) {
    const storedNames = await assertStoredFiles(space, outcome);
    const unfinishedNames = (await listUnfinished(space, false)).map(({ name }) => name);
    const knownNames = [...storedNames, ...unfinishedNames].sort();
    // Once the import has started, each file is either stored or reported as unfinished.
    if (knownNames.length > 0)
      assert.deepEqual(knownNames, [...(await getSampleFiles()).keys()].sort());
  },
};

const fileMove = {
  name: 'file move',
  initialState: 'unlocked',
  async prepare(app) {
    const target = { name: `${MARKER} target`, parentId: null, hidden: false };
    const targetId = await createFolder(app.space, target);
    return { ...(await prepareFolderWithFiles(app)), targetId };
  },
  async run({ space }, { prepared: { itemIds, targetId }, acknowledge }) {
    await moveItems(space, itemIds, targetId);
    acknowledge('moved');
    await setFolderHidden(space, targetId, true);
    acknowledge('hidden');
  },
  async verify({ space }, outcome) {
    const { itemIds, targetId } = outcome.prepared;
    const items = await selectItems(space, itemIds);
    assert.equal(items.length, itemIds.length);
    const actual = {
      movedCount: items.filter((item) => item.folderId === targetId).length,
      isHidden: (await findFolder(space, targetId, true)).hidden,
    };
    const states = [
      { movedCount: 0, isHidden: false },
      { movedCount: 3, isHidden: false },
      { movedCount: 3, isHidden: true },
    ];
    assertStepState(actual, states, outcome);
  },
};

const fileDeletion = {
  name: 'file deletion',
  initialState: 'unlocked',
  prepare: prepareFolderWithFiles,
  async run({ space }, { prepared: { folderId, itemIds }, acknowledge }) {
    await trashItems(space, itemIds.slice(0, 2));
    acknowledge('files trashed');
    await deleteFolder(space, folderId);
    acknowledge('folder deleted');
    await space.write((tx) => fileTrash.deleteForever(tx, itemIds));
    acknowledge('files deleted');
  },
  async verify({ space }, outcome) {
    const { folderId, itemIds } = outcome.prepared;
    const items = await selectItems(space, itemIds);
    const actual = {
      itemCount: items.length,
      trashedCount: items.filter((item) => item.trashedAt !== null).length,
      hasFolder: (await findFolder(space, folderId, true)) !== null,
    };
    const states = [
      { itemCount: 3, trashedCount: 0, hasFolder: true },
      { itemCount: 3, trashedCount: 2, hasFolder: true },
      { itemCount: 3, trashedCount: 3, hasFolder: false },
      { itemCount: 0, trashedCount: 0, hasFolder: false },
    ];
    assertStepState(actual, states, outcome);
  },
};

const fileExport = {
  name: 'file export',
  initialState: 'unlocked',
  isLongJob: true,
  prepare: prepareFolderWithFiles,
  async run({ space, vault, pickFolder, runJob }, { prepared, acknowledge }) {
    const items = await findItems(space, prepared.itemIds, false);
    const report = await runJob((job) => exportItems(vault, items, pickFolder(), 'original', job));
    throwFirstFailure(report.failed);
    if (report.exported === items.length) acknowledge('exported');
  },
  verify: async (app, outcome) => assertExportedFiles(app, await getSampleFiles(), outcome),
};

export const vaultScenarios = [fileImport, fileMove, fileDeletion, fileExport];
