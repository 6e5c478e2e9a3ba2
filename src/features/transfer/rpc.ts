import { hex } from '@scure/base';
import * as v from 'valibot';
import { failure, sentenceFor } from '../../base/failure';
import type { Bytes } from '../../device/bytes';
import { RpcRequest, type RpcResponse } from '../../engines/transfer-messages';
import type { Downloads } from './downloads';
import { transferFailure } from './failures';
import type { EnvelopeHandler } from './pairing';
import type { Uploads } from './uploads';

const encodeStreamParams = <Params extends { key: Bytes; header: Bytes }>(params: Params) => ({
  ...params,
  key: hex.encode(params.key),
  header: hex.encode(params.header),
});

const toErrorResponse = (error: unknown): RpcResponse<never> => ({
  error: sentenceFor(failure.is(error, 'diskFull') ? transferFailure('phoneDiskFull') : error),
});

/** Validates and dispatches the authenticated requests of the paired browser. */
export function createRpcHandler(uploads: Uploads, downloads: Downloads): EnvelopeHandler {
  async function dispatchRequest(request: RpcRequest, attachment: Bytes) {
    switch (request.type) {
      case 'beginUpload': {
        const { id, name, size } = request;
        return encodeStreamParams(await uploads.beginUpload({ id, name, size }));
      }
      case 'writeChunk':
        return uploads.writeChunk(request.id, request.index, attachment);
      case 'finishUpload':
        return uploads.finishUpload(request.id);
      case 'cancelUpload':
        return uploads.cancelUpload(request.id);
      case 'listFiles':
        return downloads.listFiles();
      case 'beginDownload':
        return encodeStreamParams(await downloads.beginDownload(request.id));
      case 'readChunk':
        return downloads.readChunk(request.id, request.index);
      case 'finishDownload':
        return downloads.finishDownload(request.id);
    }
  }

  return async ({ message, attachment }) => {
    try {
      const request = v.safeParse(RpcRequest, message);
      if (!request.success) throw transferFailure('invalidRequest');
      const result = await dispatchRequest(request.output, attachment);
      return result instanceof Uint8Array
        ? { message: {}, attachment: result }
        : { message: { result } };
    } catch (error) {
      return { message: toErrorResponse(error) };
    }
  };
}
