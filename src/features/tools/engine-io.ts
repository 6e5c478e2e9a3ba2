/** Passes images and files between the app and an engine page, in memory and over loopback. */
import { concatBytes, readAll, sourceOf } from '../../base/bytes';
import { closing } from '../../base/closing';
import type { Bytes } from '../../device/bytes';
import type { FileReader } from '../../device/files';
import type { Jpeg, JpegOptions } from '../../device/media';
import { MAX_PHOTO_BYTES } from '../vault';
import { toolFailure } from './failures';
import type { Tools } from './tools';

/** Uses the system's decoder, which supports more formats than a web view. Closes `file`. */
export async function convertToJpeg(
  { images }: Tools,
  file: FileReader,
  options: JpegOptions,
): Promise<Jpeg> {
  const jpeg = await closing(file, async () =>
    file.size <= MAX_PHOTO_BYTES ? images.toJpeg(await readAll(file), options) : null,
  );
  if (!jpeg) throw toolFailure('unsupportedImage');
  return jpeg;
}

/** Serves `jpeg` at a URL that is valid until `task` settles. */
export async function serveJpeg<Result>(
  { loopback }: Tools,
  jpeg: Bytes,
  task: (url: string) => Promise<Result>,
): Promise<Result> {
  const address = await loopback.publish('image/jpeg', () => Promise.resolve(sourceOf(jpeg)));
  return task(address.url).finally(() => address.revoke());
}

/** Returns the bytes that are uploaded to `outputUrl` while `task` runs. */
export async function receiveOutput(
  { loopback }: Tools,
  task: (outputUrl: string) => Promise<void>,
): Promise<Bytes> {
  const chunks: Bytes[] = [];
  const address = await loopback.receive((chunk) => chunks.push(chunk));
  await task(address.url).finally(() => address.revoke());
  return concatBytes(chunks);
}
