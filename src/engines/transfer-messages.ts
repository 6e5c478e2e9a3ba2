/** The messages between the transfer page and the phone. See docs/formats.md. */
import * as v from 'valibot';

const Id = v.pipe(v.string(), v.maxLength(64));
const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const FileName = v.pipe(v.string(), v.nonEmpty(), v.maxLength(1024));

export const PairRequest = v.object({ clientId: Id });

export const RpcRequest = v.variant('type', [
  v.object({ type: v.literal('beginUpload'), id: Id, name: FileName, size: Count }),
  v.object({ type: v.literal('writeChunk'), id: Id, index: Count }),
  v.object({ type: v.literal('finishUpload'), id: Id }),
  v.object({ type: v.literal('cancelUpload'), id: Id }),
  v.object({ type: v.literal('listFiles') }),
  v.object({ type: v.literal('beginDownload'), id: Id }),
  v.object({ type: v.literal('readChunk'), id: Id, index: Count }),
  v.object({ type: v.literal('finishDownload'), id: Id }),
]);
export type RpcRequest = v.InferOutput<typeof RpcRequest>;

export interface FileInfo {
  id: string;
  name: string;
  size: number;
}

/** The key and the header of a sealed stream, in hex. */
export interface StreamParams {
  key: string;
  header: string;
}

export interface RpcResults extends Record<RpcRequest['type'], unknown> {
  /** An upload resumes at chunk `writtenCount`. */
  beginUpload: StreamParams & { writtenCount: number };
  listFiles: FileInfo[];
  beginDownload: StreamParams & { name: string; size: number };
}

/** `error` is a sentence for the user. */
export type RpcResponse<Result> = { result: Result } | { error: string };

/** Served without authentication. `revision` changes whenever the result of `listFiles` may have. */
export interface SessionInfo {
  salt: string;
  revision: number;
}

/** A cross-origin POST of this type needs a CORS preflight, which the phone never grants. */
export const REQUEST_CONTENT_TYPE = 'application/octet-stream';

/** The HTTP status of each pairing error. */
export const PAIRING_ERRORS = {
  wrongCode: 401,
  alreadyPaired: 409,
  tooManyAttempts: 410,
  fingerprintUnconfirmed: 428,
} as const;
