import { expect, test, vi } from 'vitest';
import { rebuildIndexIfPending } from '.';
import { unlockedPhone } from '../../../test/support/phone';
import { countRowsToRebuild, search } from '../../storage/search';
import { createTextNote } from '../notes';

test('the index is rebuilt only once', async () => {
  const { session, space } = await unlockedPhone();
  const onWrite = vi.fn();
  space.onWrite(onWrite);

  await rebuildIndexIfPending(session);
  await rebuildIndexIfPending(session);

  expect(onWrite).toHaveBeenCalledOnce();
});

test('a cancelled rebuild is rolled back', async () => {
  const { session, space } = await unlockedPhone();
  await createTextNote(space, { title: 'Harbour', text: '' });
  session.jobs.running.subscribe(([job]) => job?.cancel());

  await expect(rebuildIndexIfPending(session)).rejects.toMatchObject({ code: 'cancelled' });

  expect(await search(space.db, 'harbour', { limit: 1 })).toHaveLength(1);
  expect(await countRowsToRebuild(space.db)).toBe(1);
});
