import { once } from 'node:events';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { PIN, unlockedPhone } from '../../test/support/phone';
import { preference } from '../storage/preferences';
import { createPicks } from './picks';

const saved = preference('saved', v.boolean(), false);

test('a job keeps the screen awake, and a lock cancels it but lets it save', async () => {
  const { phone, session, space } = await unlockedPhone();
  const job = session.jobs.run('Work', async ({ signal }) => {
    if (!signal.aborted) await once(signal, 'abort');
    await space.write((tx) => saved.set(tx, true));
  });
  expect(phone.state.getState().awake).toBe(true);

  await Promise.all([session.close(), job]);
  expect(phone.state.getState().awake).toBe(false);
  const again = await phone.unlock(PIN);
  expect(await saved.get(again.space.db)).toBe(true);
  await again.close();
});

test('a task that hangs cannot keep the keys in memory', async () => {
  const { phone, session, space } = await unlockedPhone();
  session.beforeClose(() => new Promise(() => {}));
  const closing = session.close();
  phone.advance(5000);
  await closing;
  expect(space.key.dataKey).toEqual(new Uint8Array(32));
});

test('a pick waits for the space that asked for it', () => {
  const picks = createPicks();
  const taken = [];
  picks.deliver('one/vault', { files: [], details: 'for one' });
  picks.receive('other/vault', ({ details }) => taken.push(['other', details]));
  picks.receive('one/vault', ({ details }) => taken.push(['one', details]));
  expect(taken).toEqual([['one', 'for one']]);
});
