import { base64 } from '@scure/base';
import { sourceOf } from '../../src/base/bytes';
import type { Device } from '../../src/device';
import type { Bytes } from '../../src/device/bytes';
import { fileResponse } from '../../src/http/response';
import { serve } from '../../src/http/server';
import type { TestContext } from './contract';
import samples from './samples.json';

export const MIB = 1024 * 1024;
export const LOOPBACK_HOST = '127.0.0.1';
export const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8);

const TEMPORARY_DIRECTORY = 'contract';

const SERVER_LIMITS = {
  headerBytes: 16 * 1024,
  bodyBytes: 0,
  connections: 8,
  requestMs: 60_000,
  writeMs: 60_000,
};

/** `rotatedJpeg` has 64×32 pixels, and EXIF data that rotates it to 32×64. The videos are 128×96. */
export const loadSample = (name: keyof typeof samples): Bytes =>
  new Uint8Array(base64.decode(samples[name]));

/** Runs `operation` and logs its duration under `label`. */
export async function logDuration<Result>(
  context: TestContext,
  label: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const startTime = Date.now();
  const result = await operation();
  context.logMessage(`${label}: ${Date.now() - startTime} ms`);
  return result;
}

/** Creates an empty directory that is removed after the test. */
export async function createTemporaryDirectory(files: Device['files'], context: TestContext) {
  await files.remove(TEMPORARY_DIRECTORY);
  await files.makeFolder(TEMPORARY_DIRECTORY);
  context.addCleanup(() => files.remove(TEMPORARY_DIRECTORY));
  return TEMPORARY_DIRECTORY;
}

/** Serves `bytes` on loopback until the test ends, and returns the URL. */
export async function serveBytes(
  ports: Pick<Device, 'clock' | 'sockets'>,
  context: TestContext,
  mimeType: string,
  bytes: Bytes,
): Promise<string> {
  const server = await serve(ports, { host: LOOPBACK_HOST, limits: SERVER_LIMITS }, (request) =>
    Promise.resolve(fileResponse(request, sourceOf(bytes), { 'content-type': mimeType })),
  );
  context.addCleanup(() => server.close());
  return `http://${LOOPBACK_HOST}:${server.port}/sample`;
}
