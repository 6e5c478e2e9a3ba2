import { createQueue } from '../base/queue';
import type { Device } from '../device';
import type { Bytes } from '../device/bytes';
import type { Clock } from '../device/clock';
import type { ListenOptions, Socket } from '../device/sockets';
import { BadRequest, createRequestParser, type Request, type SizeLimits } from './request-parser';
import { sendResponse, type Response } from './response';

export interface Limits extends SizeLimits {
  connections: number;
  /** The idle timeout, and separately the timeout from a request's first byte to its last. */
  requestMs: number;
  /** How long a client may take to accept one write, of at most a chunk. */
  writeMs: number;
}

export type Handler = (request: Request) => Promise<Response>;

export interface Server {
  port: number;
  /** Stops listening, and drops every connection. */
  close(): Promise<void>;
}

/** Browsers do not pipeline, so more pending requests on one connection would only use memory. */
const MAX_PENDING_REQUESTS = 2;

function openConnection(socket: Socket, clock: Clock, limits: Limits, handler: Handler) {
  const parseRequests = createRequestParser(limits);
  const enqueue = createQueue();
  let pendingCount = 0;
  let isReading = true;
  let isIdle = true;
  let cancelTimeout = clock.after(limits.requestMs, drop);

  function restartTimeout() {
    cancelTimeout();
    cancelTimeout = clock.after(limits.requestMs, drop);
  }

  function drop() {
    isReading = false;
    cancelTimeout();
    socket.close().catch(() => undefined);
  }

  const sink = {
    write(bytes: Bytes) {
      const cancelWriteTimeout = clock.after(limits.writeMs, drop);
      return socket.write(bytes).finally(cancelWriteTimeout);
    },
  };

  async function handleRequest(request: Request) {
    const response = await handler(request).catch((): Response => ({ status: 500 }));
    await sendResponse(sink, response, request.method === 'HEAD').finally(response.onSettled);
    pendingCount--;
    if (request.headers.get('connection')?.toLowerCase() === 'close') drop();
    if (pendingCount === 0 && isReading) {
      isIdle = true;
      restartTimeout();
    }
  }

  function rejectRequest(status: number) {
    isReading = false;
    const response = { status, headers: { connection: 'close' } };
    enqueue(() => sendResponse(sink, response)).then(drop, drop);
  }

  function receive(bytes: Bytes) {
    if (!isReading) return;
    // Only the first byte of a request restarts the timeout, so a slow client cannot extend it.
    if (isIdle) restartTimeout();
    isIdle = false;
    try {
      for (const request of parseRequests(bytes)) {
        pendingCount++;
        if (pendingCount > MAX_PENDING_REQUESTS) throw new BadRequest(429);
        cancelTimeout();
        enqueue(() => handleRequest(request)).catch(drop);
      }
    } catch (error) {
      rejectRequest(error instanceof BadRequest ? error.status : 500);
    }
  }

  return { receive, drop };
}

/** A small HTTP/1.1 server with keep-alive, for the loopback server and for Transfer. */
export async function serve(
  { sockets, clock }: Pick<Device, 'sockets' | 'clock'>,
  { limits, ...address }: ListenOptions & { limits: Limits },
  handle: Handler,
): Promise<Server> {
  const connections = new Map<number, ReturnType<typeof openConnection>>();
  let listening = true;
  const listener = await sockets.listen(address, {
    opened(id, socket) {
      const connection = openConnection(socket, clock, limits, handle);
      if (listening && connections.size < limits.connections) connections.set(id, connection);
      else connection.drop();
    },
    data: (id, bytes) => connections.get(id)?.receive(bytes),
    closed(id) {
      connections.get(id)?.drop();
      connections.delete(id);
    },
  });
  return {
    port: listener.port,
    async close() {
      listening = false;
      for (const connection of connections.values()) connection.drop();
      await listener.close();
    },
  };
}
