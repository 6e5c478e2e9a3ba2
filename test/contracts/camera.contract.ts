import type { Device } from '../../src/device';
import type { Bytes } from '../../src/device/bytes';
import type { Images } from '../../src/device/media';
import type { ViewfinderHandle } from '../../src/device/views';
import { assertEqual, assertTrue, waitUntil } from './assertions';
import { defineContract, type TestContext } from './contract';
import { JPEG_SIGNATURE, logDuration } from './fixtures';

const PICTURE_PROPS = { mime: 'image/jpeg', fit: 'contain', label: 'Captured image' } as const;

async function assertJpeg(images: Images, bytes: Bytes) {
  assertEqual(bytes.slice(0, 2), JPEG_SIGNATURE);
  assertTrue(await images.toJpeg(bytes, { maxSide: 100, quality: 0.5 }), 'the image decodes');
}

async function startViewfinder(
  { permissions, views }: Pick<Device, 'permissions' | 'views'>,
  context: TestContext,
): Promise<ViewfinderHandle> {
  assertEqual(await permissions.request('camera'), 'granted');
  const ref: { current: ViewfinderHandle | null } = { current: null };
  let state = 'starting';
  context.renderView(views.Viewfinder, {
    ref,
    facing: 'back',
    onReady: () => (state = 'ready'),
    onError: () => (state = 'failed'),
  });
  await waitUntil(() => state !== 'starting', 'the camera starts');
  assertEqual(state, 'ready');
  assertTrue(ref.current, 'the ref is set');
  return ref.current;
}

export default defineContract('Camera', ['camera', 'images', 'permissions', 'views'], {
  async 'captures a JPEG without a preview'({ camera, images, permissions, views }, context) {
    await context.promptTester('Allow the camera if asked, unmute the phone, and look at it.');
    assertEqual(await permissions.request('camera'), 'granted');
    const bytes = await logDuration(context, 'Capture', () => camera.captureUnseen());
    await assertJpeg(images, bytes);
    context.renderView(views.Picture, { ...PICTURE_PROPS, bytes });
    await context.promptTester('This must show you, upright and well lit, and have made no sound.');
  },

  async 'grabs a JPEG frame from the viewfinder'(ports, context) {
    const viewfinder = await startViewfinder(ports, context);
    await assertJpeg(ports.images, await logDuration(context, 'Frame', viewfinder.grabFrame));
  },

  async 'takes a JPEG photo from the viewfinder'(ports, context) {
    const viewfinder = await startViewfinder(ports, context);
    const bytes = await logDuration(context, 'Photo', viewfinder.takePhoto);
    await logDuration(context, 'Thumbnail', () => assertJpeg(ports.images, bytes));
    context.renderView(ports.views.Picture, { ...PICTURE_PROPS, bytes });
    await context.promptTester('This must show what the back camera saw, upright.');
  },
});
