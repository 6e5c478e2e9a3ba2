import { sourceOf } from '../../base/bytes';
import { datedName } from '../../base/file-names';
import type { Bytes } from '../../device/bytes';
import type { FileReader } from '../../device/files';
import type { DecodeMode, ScannedCode } from '../../engines/tool-messages';
import type { Job } from '../../session/jobs';
import { addFile } from '../vault';
import { convertToJpeg, receiveOutput, serveJpeg } from './engine-io';
import type { Tools } from './tools';

const JPEG_OPTIONS = { maxSide: 2400, quality: 0.95 };

const decodeJpeg = (tools: Tools, jpeg: Bytes, mode: DecodeMode, job?: Job) =>
  tools.engines.qr.runTask(
    (engine) => serveJpeg(tools, jpeg, (url) => engine.decodeImage(url, mode)),
    job,
  );

/** Tries no filters, because decoding the next frame is a better use of the time. */
export const decodeCameraFrame = (tools: Tools, jpeg: Bytes): Promise<ScannedCode[]> =>
  decodeJpeg(tools, jpeg, 'fast');

export async function decodeImageFile(
  tools: Tools,
  file: FileReader,
  job?: Job,
): Promise<ScannedCode[]> {
  const { bytes } = await convertToJpeg(tools, file, JPEG_OPTIONS);
  return decodeJpeg(tools, bytes, 'exhaustive', job);
}

/** Saves the QR code of `text` to the vault as a PNG, indexed by `text`. */
export async function saveCode(tools: Tools, text: string, folderId: string | null): Promise<void> {
  const png = await tools.engines.qr.runTask((engine) =>
    receiveOutput(tools, (outputUrl) => engine.renderPng(text, outputUrl)),
  );
  const name = `${datedName('QR code', tools.space.clock)}.png`;
  await addFile(tools, { name, folderId, text }, sourceOf(png));
}
