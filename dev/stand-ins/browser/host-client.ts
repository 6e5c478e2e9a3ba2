import type { Host } from '../../host/connection';
import { createPeer } from '../../rpc';

export async function connectToHost(onClosed: () => void): Promise<Host> {
  const { token } = (await (await fetch('/device-token')).json()) as { token: string };
  const socket = new WebSocket(`ws://${location.host}/device/${token}`);
  const peer = createPeer((bytes) => socket.send(bytes));
  socket.binaryType = 'arraybuffer';
  socket.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => peer.receive(data);
  socket.onclose = onClosed;
  await new Promise((resolve) => (socket.onopen = resolve));
  return (await peer.theirs()) as Host;
}
