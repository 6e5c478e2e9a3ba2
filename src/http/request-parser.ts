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

function parseHead(text: string, limits: SizeLimits): Request {
  const [first = '', ...lines] = text.split('\r\n');
  const [, method, path] = REQUEST_LINE.exec(first) ?? [];
  if (!method || !path) throw new BadRequest(400);

  const headers = new Map<string, string>();
  for (const line of lines) {
    const [, field, value = ''] = HEADER_LINE.exec(line) ?? [];
    if (!field) throw new BadRequest(400);
    const name = field.toLowerCase();
    const earlier = headers.get(name);
    headers.set(name, earlier === undefined ? value.trim() : `${earlier}, ${value.trim()}`);
  }

  if (headers.has('transfer-encoding')) throw new BadRequest(411);
  const length = headers.get('content-length') ?? '0';
  if (!/^\d+$/.test(length)) throw new BadRequest(400);
  if (Number(length) > limits.bodyBytes) throw new BadRequest(413);
  return { method, path, headers, body: new Uint8Array(Number(length)) };
}

/** Returns a function to feed a connection's bytes to. It returns the requests that they complete. */
export function createRequestParser(limits: SizeLimits): (bytes: Bytes) => Request[] {
  let unread = NO_BYTES;
  let request: Request | null = null;
  let filled = 0;

  function readHead(): Request | null {
    const length = headLength(unread.subarray(0, limits.headerBytes));
    if (length < 0) {
      if (unread.length >= limits.headerBytes) throw new BadRequest(431);
      return null;
    }
    const head = fromUtf8(unread.subarray(0, length));
    unread = unread.subarray(length + 4);
    filled = 0;
    return parseHead(head, limits);
  }

  return (bytes) => {
    unread = unread.length > 0 ? concatBytes([unread, bytes]) : bytes;
    const complete: Request[] = [];
    while ((request ??= readHead())) {
      const part = unread.subarray(0, request.body.length - filled);
      request.body.set(part, filled);
      filled += part.length;
      unread = unread.subarray(part.length);
      if (filled < request.body.length) break;
      complete.push(request);
      request = null;
    }
    return complete;
  };
}
