import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFreshPhone, unlockedPhone } from '../../test/support/phone';
import { sourceOf } from '../base/bytes';
import { createLoopback } from './loopback';

const content = randomBytes(2_500_000);

async function published() {
  const { session, space } = await unlockedPhone();
  const blob = await space.blobs.store(sourceOf(content));
  return {
    session,
    ...(await session.loopback.publish('video/mp4', () => space.blobs.open(blob))),
  };
}

test('a sealed blob is served by range, and is not to be stored', async () => {
  const { url } = await published();
  const response = await fetch(url, { headers: { range: 'bytes=1000000-2200000' } });
  expect(response.status).toBe(206);
  expect(response.headers.get('cache-control')).toBe('no-store');
  expect(
    Buffer.from(await response.arrayBuffer()).equals(content.subarray(1_000_000, 2_200_001)),
  ).toBe(true);
  expect((await fetch(url, { headers: { range: 'bytes=9000000-' } })).status).toBe(416);
});

test('an address works only as it was given, until it is revoked or the app locks', async () => {
  const { session, url, revoke } = await published();
  expect((await fetch(`${url}0`)).status).toBe(404);
  const [underAnotherName] = await once(
    get(url, { headers: { host: 'other.invalid' } }),
    'response',
  );
  expect(underAnotherName.resume().statusCode).toBe(404);

  revoke();
  expect((await fetch(url)).status).toBe(404);
  await session.close();
  await expect(session.loopback.assetUrl('x')).rejects.toMatchObject({ code: 'locked' });
});

test('a failed start is retried on the next use', async () => {
  const { ports } = createFreshPhone();
  const listen = vi.fn(ports.sockets.listen).mockRejectedValueOnce(new Error('EMFILE'));
  const loopback = createLoopback({ ...ports, sockets: { listen } });
  onTestFinished(loopback.close);
  const publishContent = () => loopback.publish('video/mp4', async () => sourceOf(content));

  await expect(publishContent()).rejects.toThrow('EMFILE');
  const { url } = await publishContent();

  expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
});
