import { once } from 'node:events';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { filesHolding, MARKER } from '../../test/support/disk';
import { PIN, unlockedPhone } from '../../test/support/phone';
import { runExportJob, wasExportInterrupted } from './export-job';
import { popFormDraft, pushFormDraft } from './form-drafts';

const CONTACT_DRAFT = { routeName: 'EditContact', routeParams: {}, values: { name: MARKER } };
const HINT_DRAFT = { routeName: 'Hint', values: { site: 'example.org' } };
const PICKERS = { folder: async () => ({ name: 'Downloads' }) };

let phone, session;
beforeEach(async () => {
  ({ phone, session } = await unlockedPhone());
});

async function lockAndUnlock() {
  await session.close();
  const nextSession = await phone.unlock(PIN);
  onTestFinished(() => nextSession.close());
  return nextSession.space;
}

test('a form draft that is stored during a lock is sealed, and returned after unlock', async () => {
  session.beforeClose(() => pushFormDraft(session.space, CONTACT_DRAFT));
  const space = await lockAndUnlock();

  expect(filesHolding(phone.dataFolder)).toEqual([]);
  expect(await popFormDraft(space)).toEqual(CONTACT_DRAFT);
});

test('form drafts are returned once each, newest first', async () => {
  await pushFormDraft(session.space, CONTACT_DRAFT);
  await pushFormDraft(session.space, HINT_DRAFT);

  for (const expected of [HINT_DRAFT, CONTACT_DRAFT, undefined])
    expect(await popFormDraft(session.space)).toEqual(expected);
});

test('a lock while the directory picker is open marks the export as interrupted', async () => {
  runExportJob(session, { folder: () => new Promise(() => {}) }, 'Exporting', async () => {});

  expect(await wasExportInterrupted(await lockAndUnlock())).toBe(true);
});

test('a lock while files are written marks the export as interrupted', async () => {
  await new Promise((onStart) => {
    runExportJob(session, PICKERS, 'Exporting', (_outputDirectory, { signal }) => {
      onStart();
      return once(signal, 'abort');
    });
  });

  expect(await wasExportInterrupted(await lockAndUnlock())).toBe(true);
});

test('a lock after a completed export does not mark it as interrupted', async () => {
  await runExportJob(session, PICKERS, 'Exporting', async () => {});

  expect(await wasExportInterrupted(await lockAndUnlock())).toBe(false);
});
