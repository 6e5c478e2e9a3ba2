/** Functions shared by the scan, QR and translate pages. */
import { engineFailure } from '../src/engines/failures';
import type { ToolEngines, ToolEvents } from '../src/engines/tool-messages';
import { connect } from './connect';

const UPLOAD_CHUNK_SIZE = 4 * 1024 * 1024;

export function serveEngine<Name extends keyof ToolEngines>(
  createEngine: (events: ToolEvents) => ToolEngines[Name],
): void {
  function onProgress(fraction: number) {
    void connection.then(({ app }) => app.onProgress(fraction));
  }
  const connection = connect<ToolEngines[Name], ToolEvents>(createEngine({ onProgress }));
}

export function requireWebAssembly(): void {
  if (typeof WebAssembly !== 'object') throw engineFailure('noWebAssembly');
}

export async function fetchOrThrow(url: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`Request failed with HTTP status ${response.status}`);
  return response;
}

/** Uploads in chunks, because the loopback server limits the size of a request body. */
export async function uploadBytes(url: string, bytes: Uint8Array): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += UPLOAD_CHUNK_SIZE) {
    const body = bytes.slice(offset, offset + UPLOAD_CHUNK_SIZE);
    await fetchOrThrow(url, { method: 'PUT', body });
  }
}
