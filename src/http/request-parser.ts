/** Reads HTTP/1.1 requests from a byte stream. It takes only what browsers and media players send. */
import { concatBytes, fromUtf8, NO_BYTES } from '../base/bytes';
import type { Bytes } from '../device/bytes';

export interface Request {
  method: string;
  /** As sent, with no query and nothing decoded. */
  path: string;
  /** By lower-case name. */
  headers: Map<string, string>;
  body: Bytes;
}

export interface SizeLimits {
  headerBytes: number;
  bodyBytes: number;
}

/** A request that cannot be served. Its connection must close, since its end is unknown. */
export class BadRequest extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`HTTP ${status}`);
    this.status = status;
  }
}

/** The largest buffer allocated from Content-Length alone. It grows only as the body arrives. */
const MAX_PREALLOCATED_BYTES = 2 * 1024 * 1024;

const CR = 13;
const LF = 10;
const REQUEST_LINE = /^([A-Z]+) (\/[!->@-~]*)(?:\?[!-~]*)? HTTP\/1\.[01]$/;
const HEADER_LINE = /^([\w!#$%&'*+.^`|~-]+):([^\0\r\n]*)$/;

/** Where the blank line that ends the head starts, or -1. */
function headLength(bytes: Bytes): number {
  let at = bytes.indexOf(CR);
  while (at >= 0 && !(bytes[at + 1] === LF && bytes[at + 2] === CR && bytes[at + 3] === LF)) {
    at = bytes.indexOf(CR, at + 1);
  }
  return at;
}

function parseHead(text: string, limits: SizeLimits): { request: Request; contentLength: number } {
  const [requestLine = '', ...headerLines] = text.split('\r\n');
  const [, method, path] = REQUEST_LINE.exec(requestLine) ?? [];
  if (!method || !path) throw new BadRequest(400);

  const headers = new Map<string, string>();
  for (const line of headerLines) {
    const [, field, value = ''] = HEADER_LINE.exec(line) ?? [];
    if (!field) throw new BadRequest(400);
    const name = field.toLowerCase();
    const previous = headers.get(name);
    headers.set(name, previous === undefined ? value.trim() : `${previous}, ${value.trim()}`);
  }

  if (headers.has('transfer-encoding')) throw new BadRequest(411);
  const lengthHeader = headers.get('content-length') ?? '0';
  if (!/^\d+$/.test(lengthHeader)) throw new BadRequest(400);
  const contentLength = Number(lengthHeader);
  if (contentLength > limits.bodyBytes) throw new BadRequest(413);
  const body = new Uint8Array(Math.min(contentLength, MAX_PREALLOCATED_BYTES));
  return { request: { method, path, headers, body }, contentLength };
}

/** Returns an incremental parser. Each call takes more bytes, and returns the requests they complete. */
export function createRequestParser(limits: SizeLimits): (bytes: Bytes) => Request[] {
  let buffer = NO_BYTES;
  let current: ReturnType<typeof parseHead> | null = null;
  let receivedBytes = 0;

  function readHead() {
    const length = headLength(buffer.subarray(0, limits.headerBytes));
    if (length < 0) {
      if (buffer.length >= limits.headerBytes) throw new BadRequest(431);
      return null;
    }
    const head = fromUtf8(buffer.subarray(0, length));
    buffer = buffer.subarray(length + 4);
    receivedBytes = 0;
    return parseHead(head, limits);
  }

  /** Moves buffered bytes into the body of `request`, up to `contentLength`. */
  function readBody(request: Request, contentLength: number) {
    const bytes = buffer.subarray(0, contentLength - receivedBytes);
    const end = receivedBytes + bytes.length;
    if (end > request.body.length) {
      const resized = new Uint8Array(Math.min(contentLength, 2 * end));
      resized.set(request.body);
      request.body = resized;
    }
    request.body.set(bytes, receivedBytes);
    receivedBytes = end;
    buffer = buffer.subarray(bytes.length);
  }

  return (bytes) => {
    buffer = buffer.length > 0 ? concatBytes([buffer, bytes]) : bytes;
    const requests: Request[] = [];
    while ((current ??= readHead())) {
      readBody(current.request, current.contentLength);
      if (receivedBytes < current.contentLength) break;
      requests.push(current.request);
      current = null;
    }
    return requests;
  };
}
