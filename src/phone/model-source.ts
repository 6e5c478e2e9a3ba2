import type { ModelSource } from '../device/model-source';

/** The build settings that name the model's file. */
export interface ModelSettings {
  url: string;
  size: number;
  sha256: string;
}

type Fetch = (
  url: string,
  init: { headers: Record<string, string>; credentials: 'omit'; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'headers' | 'body'>>;

function bodyOf({ status, headers, body }: Awaited<ReturnType<Fetch>>) {
  const range = /^bytes (\d+)-\d+\/(\d+|\*)$/.exec(headers.get('content-range') ?? '');
  const [, start, total] =
    status === 200 ? ['', '0', headers.get('content-length')] : (range ?? []);
  if (!body || start === undefined) throw new Error(`The host answered with status ${status}`);
  return { reader: body.getReader(), offset: Number(start), fileSize: Number(total) || null };
}

/** A static file on any host. `fetch` must stream, and follows redirects. */
export const httpModelSource = (fetch: Fetch, settings?: ModelSettings): ModelSource => ({
  offer: settings
    ? { host: new URL(settings.url).host, size: settings.size, sha256: settings.sha256 }
    : null,
  open(offset, length) {
    if (!settings) return Promise.reject(new Error('This build has no model address'));
    const request = new AbortController();
    const headers = {
      range: `bytes=${offset}-${offset + length - 1}`,
      'accept-encoding': 'identity',
      'cache-control': 'no-store',
      // The system's own values name the app, the phone's system and the owner's languages.
      'user-agent': 'Mozilla/5.0',
      'accept-language': '*',
    };
    let body: ReturnType<typeof bodyOf> | undefined;
    return Promise.resolve({
      async read() {
        body ??= bodyOf(
          await fetch(settings.url, { headers, credentials: 'omit', signal: request.signal }),
        );
        const { value: bytes } = await body.reader.read();
        if (!bytes) return null;
        body.offset += bytes.length;
        return { offset: body.offset - bytes.length, bytes, fileSize: body.fileSize };
      },
      close: () => Promise.resolve(request.abort()),
    });
  },
});
