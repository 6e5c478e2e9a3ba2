import { createQueue } from '../base/queue';
import type { Device } from '../device';
import type { Bytes } from '../device/bytes';
import type { Clock } from '../device/clock';
import type { ListenOptions, Socket } from '../device/sockets';
import { BadRequest, createRequestParser, type Request, type SizeLimits } from './request-parser';
import { sendResponse, type Response } from './response';

export interface Limits extends SizeLimits {
  connections: number;
  /** How long a connection may take to bring a whole request, idle time included. */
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

/** Browsers wait for each answer. More requests than this at once would only fill memory. */
const MAX_UNANSWERED = 2;

function openConnection(socket: Socket, clock: Clock, limits: Limits, handle: Handler) {
  const parse = createRequestParser(limits);
  const inTurn = createQueue();
  let unanswered = 0;
  let reading = true;
  let cancelDeadline = clock.after(limits.requestMs, drop);

  function drop() {
    reading = false;
    cancelDeadline();
    socket.close().catch(() => undefined);
  }

  const sink = {
    write: (bytes: Bytes) => socket.write(bytes).finally(clock.after(limits.writeMs, drop)),
  };

  async function answer(request: Request) {
    const response = await handle(request).catch(() => ({ status: 500 }));
    await sendResponse(sink, response, request.method === 'HEAD');
    if (request.headers.get('connection')?.toLowerCase() === 'close') drop();
    else if (--unanswered === 0 && reading) cancelDeadline = clock.after(limits.requestMs, drop);
  }

  function receive(bytes: Bytes) {
    if (!reading) return;
    try {
      for (const request of parse(bytes)) {
        if (++unanswered > MAX_UNANSWERED) throw new BadRequest(429);
        cancelDeadline();
        inTurn(() => answer(request)).catch(drop);
      }
    } catch (error) {
      reading = false;
      const status = error instanceof BadRequest ? error.status : 500;
      inTurn(() => sendResponse(sink, { status, headers: { connection: 'close' } })).then(
        drop,
        drop,
      );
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
