import { expect, test, vi } from 'vitest';
import { upgradeIndex } from '.';
import { unlockedPhone } from '../../../test/support/phone';
import { countLegacyRows, search } from '../../storage/search';
import { createTextNote } from '../notes';

test('the index is rebuilt only once', async () => {
  const { session, space } = await unlockedPhone();
  const onWrite = vi.fn();
  space.onWrite(onWrite);

  await upgradeIndex(session);
  await upgradeIndex(session);

  expect(onWrite).toHaveBeenCalledOnce();
});

test('a cancelled rebuild is rolled back', async () => {
  const { session, space } = await unlockedPhone();
  await createTextNote(space, { title: 'Harbour', text: '' });
  session.jobs.running.subscribe(([job]) => job?.cancel());

  await expect(upgradeIndex(session)).rejects.toMatchObject({ code: 'cancelled' });

  expect(await search(space.db, 'harbour', { limit: 1 })).toHaveLength(1);
  expect(await countLegacyRows(space.db)).toBe(1);
});
