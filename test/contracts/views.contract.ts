import { isEqual, noop } from 'es-toolkit';
import { toUtf8 } from '../../src/base/bytes';
import type { Device } from '../../src/device';
import { assertEqual, assertTrue, waitUntil } from './assertions';
import { defineContract, type TestContext } from './contract';
import { loadSample, serveBytes } from './fixtures';

const INVALID_MEDIA = toUtf8('Neither an image nor a video. '.repeat(100));
const THUMBNAIL_OPTIONS = { maxSide: 64, quality: 0.8 };

/** Renders a page that runs `script` with its `port`. Returns the live list of messages from it. */
async function renderPage(
  ports: Pick<Device, 'clock' | 'sockets' | 'views'>,
  context: TestContext,
  script: string,
  outgoingMessages: string[] = [],
): Promise<string[]> {
  const html = `<!doctype html><script type="module">
    addEventListener('message', ({ ports: [port] }) => { ${script} });
  </script>`;
  const incomingMessages: string[] = [];
  context.renderView(ports.views.WebPage, {
    url: await serveBytes(ports, context, 'text/html', toUtf8(html)),
    label: 'Test page',
    onConnect: (post) => outgoingMessages.forEach((message) => post(message)),
    onMessage: (message) => incomingMessages.push(message),
    onCrash: noop,
  });
  return incomingMessages;
}

export default defineContract('Views', ['clock', 'images', 'sockets', 'views'], {
  async 'Picture reports its size after EXIF rotation'({ views }, context) {
    let aspectRatio = 0;
    context.renderView(views.Picture, {
      bytes: loadSample('rotatedJpeg'),
      mime: 'image/jpeg',
      fit: 'contain',
      label: 'Sample',
      onLoad: ({ width, height }) => (aspectRatio = height / width),
    });
    await waitUntil(() => aspectRatio > 0, 'onLoad fires');
    assertEqual(Math.round(aspectRatio), 2);
  },

  async 'Picture calls onError for invalid data'({ views }, context) {
    let hasFailed = false;
    context.renderView(views.Picture, {
      bytes: INVALID_MEDIA,
      mime: 'image/jpeg',
      fit: 'cover',
      label: '',
      onError: () => (hasFailed = true),
    });
    await waitUntil(() => hasFailed, 'onError fires');
  },

  async 'videoFrame extracts a scaled frame from a loopback URL'(ports, context) {
    let frame = null;
    // iOS decodes only MP4, and some Chromium builds decode only WebM.
    for (const format of ['mp4', 'webm'] as const) {
      const url = await serveBytes(ports, context, `video/${format}`, loadSample(format));
      frame ??= await ports.images.videoFrame(url, THUMBNAIL_OPTIONS);
    }
    assertEqual([frame?.width, frame?.height], [64, 48]);
  },

  async 'videoFrame returns null for invalid data'(ports, context) {
    const url = await serveBytes(ports, context, 'video/mp4', INVALID_MEDIA);
    assertEqual(await ports.images.videoFrame(url, THUMBNAIL_OPTIONS), null);
  },

  async 'Video calls onError for invalid data'(ports, context) {
    let hasFailed = false;
    context.renderView(ports.views.Video, {
      url: await serveBytes(ports, context, 'video/mp4', INVALID_MEDIA),
      label: 'Sample',
      onPlayingChange: noop,
      onError: () => (hasFailed = true),
    });
    await waitUntil(() => hasFailed, 'onError fires');
  },

  async 'WebPage provides the APIs that the engines require'(ports, context) {
    const script =
      'port.postMessage([typeof WebAssembly, typeof Worker, typeof OffscreenCanvas].join())';
    const messages = await renderPage(ports, context, script);
    await waitUntil(() => messages.length > 0, 'the page posts a message');
    assertEqual(messages, ['object,function,function']);
  },

  async 'WebPage round-trips arbitrary strings in order'(ports, context) {
    const sent = ['"\'`${a}\\ </script>\n\u2028 😀', '{"a":1}', 'x'.repeat(200_000)];
    const script = 'port.onmessage = ({ data }) => port.postMessage(data)';
    const received = await renderPage(ports, context, script, sent);
    await waitUntil(() => received.length >= sent.length, 'every message is echoed');
    assertTrue(isEqual(received, sent), 'the messages are unchanged');
  },

  async 'DateInput shows its value regardless of the time zone'({ views }, context) {
    const inputs = [
      { mode: 'date', value: '2027-12-31', text: '31 December 2027' },
      { mode: 'time', value: '23:45', text: '23:45' },
    ] as const;
    for (const input of inputs) {
      context.renderView(views.DateInput, {
        ...input,
        label: 'Test',
        color: 'gray',
        onChange: noop,
      });
      await context.promptTester(`Tap the field. Its picker must open at ${input.text}.`, () =>
        waitUntil(() => document.querySelector('input')?.value === input.value, 'the value is set'),
      );
    }
  },
});
