import { once } from 'node:events';
import { connect } from 'node:net';
import { connect as connectTls } from 'node:tls';
import type { TcpRequest } from './contract';

export async function sendTcpRequest(request: TcpRequest): Promise<string> {
  const address = { host: '127.0.0.1', port: request.port };
  const socket = request.useTls
    ? connectTls({ ...address, rejectUnauthorized: false })
    : connect(address);
  let response = '';
  socket.setEncoding('utf8').on('data', (chunk: string) => (response += chunk));
  if (request.closeAfterSend) socket.end(request.text);
  else socket.write(request.text);
  await once(socket, 'close');
  return response;
}
