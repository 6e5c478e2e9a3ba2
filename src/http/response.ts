import parseRange from 'range-parser';
import { concatBytes, NO_BYTES, toUtf8 } from '../base/bytes';
import { closing } from '../base/closing';
import { pipeline } from '../base/pipeline';
import { CHUNK_BYTES } from '../crypto/sealed-stream';
import type { Bytes } from '../device/bytes';
import type { ByteSink, FileReader } from '../device/files';
import type { Request } from './request-parser';

/** The bytes from `start` up to `end` of a file, which is closed once they are sent. */
interface FilePart {
  file: FileReader;
  start: number;
  end: number;
}

export interface Response {
  status: number;
  headers?: Record<string, string>;
  body?: Bytes | FilePart;
  /** Called after the response was written, or after writing it failed. */
  onSettled?: () => void;
}

const ALWAYS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

/** Up to here a body goes out in one write with its head, which saves a packet. */
const SMALL_BODY_BYTES = 16 * 1024;

/** Answers with a whole file, or with the range that the request asks for. */
export function fileResponse(
  request: Request,
  file: FileReader,
  fileHeaders: Record<string, string>,
): Response {
  const part = (status: number, start: number, end: number, range?: string): Response => ({
    status,
    headers: {
      ...fileHeaders,
      'accept-ranges': 'bytes',
      ...(range && { 'content-range': `bytes ${range}/${file.size}` }),
    },
    body: { file, start, end },
  });
  const ranges = parseRange(file.size, request.headers.get('range') ?? '');
  if (ranges === -1) return part(416, 0, 0, '*');
  const range = ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
  return range
    ? part(206, range.start, range.end + 1, `${range.start}-${range.end}`)
    : part(200, 0, file.size);
}

function headOf({ status, headers }: Response, length: number): Bytes {
  const lines = Object.entries({ ...ALWAYS, ...headers, 'content-length': length }).map(
    ([name, value]) => `${name}: ${value}`,
  );
  if (lines.some((line) => /[^ -~]/.test(line)))
    throw new Error('A header holds more than printable ASCII');
  return toUtf8(
    [`HTTP/1.1 ${status} ${status < 400 ? 'OK' : 'Error'}`, ...lines, '', ''].join('\r\n'),
  );
}

/** Reads along the sealed stream's chunk borders, so that no chunk is opened twice. */
function sendPart(sink: ByteSink, { file, start, end }: FilePart): Promise<void> {
  const first = Math.floor(start / CHUNK_BYTES);
  return pipeline(
    Math.ceil(end / CHUNK_BYTES) - first,
    (step) => {
      const from = Math.max(start, (first + step) * CHUNK_BYTES);
      return file.read(from, Math.min(end, (first + step + 1) * CHUNK_BYTES) - from);
    },
    (bytes) => sink.write(bytes),
  );
}

export async function sendResponse(
  sink: ByteSink,
  response: Response,
  headOnly = false,
): Promise<void> {
  const { body = NO_BYTES } = response;
  if ('file' in body) {
    return closing(body.file, async () => {
      await sink.write(headOf(response, body.end - body.start));
      if (!headOnly) await sendPart(sink, body);
    });
  }
  const head = headOf(response, body.length);
  const parts = headOnly
    ? [head]
    : body.length > SMALL_BODY_BYTES
      ? [head, body]
      : [concatBytes([head, body])];
  for (const part of parts) await sink.write(part);
}
