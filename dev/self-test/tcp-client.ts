import { fromByteArray } from 'react-native-quick-base64';
import TcpSocket from 'react-native-tcp-socket';
import { concatBytes, fromUtf8, toUtf8 } from '../../src/base/bytes';
import type { TcpRequest } from '../../test/contracts/contract';

export const sendTcpRequest = ({ port, text, useTls, closeAfterSend }: TcpRequest) =>
  new Promise<string>((resolve, reject) => {
    const options = { host: '127.0.0.1', port, rejectUnauthorized: false };
    const chunks: Uint8Array[] = [];
    const socket = useTls
      ? TcpSocket.connectTLS(options, sendText)
      : TcpSocket.connect(options, sendText);

    function sendText() {
      socket.write(fromByteArray(toUtf8(text)), 'base64', () => {
        if (closeAfterSend) socket.end();
      });
    }

    const resolveResponse = () => resolve(fromUtf8(concatBytes(chunks)));
    socket.on('data', (chunk) => chunks.push(chunk as Uint8Array));
    // iOS also emits `error` when the server closes an established connection.
    socket.on('error', (error) => (socket.pending ? reject(error) : resolveResponse()));
    socket.on('close', resolveResponse);
  });
