import { once } from 'node:events';
import { get } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { tempFolder } from '../../test/support/phone';
import { startHost } from './server';

test('the device host answers only the preview’s origin, with its token', async () => {
  const host = await startHost({
    port: 0,
    dataFolder: tempFolder(),
    page: (_request, response) => response.end(),
  });
  onTestFinished(host.close);
  const { token } = await (await fetch(`${host.url}/device-token`)).json();
  const connects = (path, origin) =>
    once(new WebSocket(`${host.url}/device/${path}`, { origin }), 'open').then(
      () => true,
      () => false,
    );

  expect(await connects(token, host.url)).toBe(true);
  expect(await connects('guess', host.url)).toBe(false);
  expect(await connects(token, 'http://other.invalid')).toBe(false);
  const [underAnotherName] = await once(
    get(`${host.url}/device-token`, { headers: { host: 'other.invalid:80' } }),
    'response',
  );
  expect(underAnotherName.resume().statusCode).toBe(403);
});
