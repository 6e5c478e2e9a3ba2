import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Camera } from '../../../src/device/media';
import type { ViewfinderProps } from '../../../src/device/views';
import type { PhoneState } from '../simulation';
import { drawJpeg } from './images';
import { FILL } from './views';

const PHOTO = { maxSide: 8192, quality: 0.95 };
const FRAME = { maxSide: 1280, quality: 0.85 };

const TEST_CARD = `data:image/svg+xml,${encodeURIComponent(`
  <svg xmlns="http://www.w3.org/2000/svg" width="720" height="960">
    <rect width="720" height="960" fill="#35505c"/>
    <g fill="#9db7c2"><circle cx="360" cy="360" r="130"/><ellipse cx="360" cy="860" rx="290" ry="330"/></g>
    <text x="360" y="110" fill="white" font-size="34" font-family="sans-serif" text-anchor="middle">No webcam: give it a picture in the panel</text>
  </svg>`)}`;

/** What the camera sees: the panel's picture, or else the webcam, or else a test card. */
async function openLens(picture: string | null, facing: ViewfinderProps['facing']) {
  const video = { facingMode: facing === 'front' ? 'user' : 'environment' };
  const stream = picture
    ? null
    : await navigator.mediaDevices.getUserMedia({ video }).catch(() => null);
  if (stream) {
    const element = Object.assign(document.createElement('video'), {
      srcObject: stream,
      muted: true,
    });
    await element.play();
    const close = () => stream.getTracks().forEach((track) => track.stop());
    return { element, width: element.videoWidth, height: element.videoHeight, close };
  }
  const element = Object.assign(new Image(), { src: picture ?? TEST_CARD, alt: '' });
  await element.decode();
  return {
    element,
    width: element.naturalWidth,
    height: element.naturalHeight,
    close: () => undefined,
  };
}

type Lens = Awaited<ReturnType<typeof openLens>>;

async function shoot(opening: Promise<Lens> | null, options: typeof PHOTO) {
  const lens = await opening;
  if (!lens) throw new Error('The camera is not running');
  return (await drawJpeg(lens.element, lens.width, lens.height, options)).bytes;
}

export function createCamera(phone: StoreApi<PhoneState>) {
  /** The address of the picture that the camera is pointed at. */
  const cameraPicture = createStore<string | null>(() => null);

  const camera: Camera = {
    async captureUnseen() {
      if (phone.getState().permissions.camera !== 'granted')
        throw new Error('No camera permission');
      const opening = openLens(cameraPicture.getState(), 'front');
      return shoot(opening, PHOTO).finally((await opening).close);
    },
  };

  function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
    const picture = useStore(cameraPicture);
    const frame = useRef<HTMLDivElement>(null);
    const lens = useRef<Promise<Lens>>(null);
    const report = useEffectEvent((started: boolean) => (started ? onReady() : onError()));

    useEffect(() => {
      const opening = (lens.current = openLens(picture, facing));
      opening.then(
        ({ element }) => {
          Object.assign(element.style, FILL, { objectFit: 'contain' });
          frame.current?.replaceChildren(element);
          report(true);
        },
        () => report(false),
      );
      return () =>
        void opening.then(
          ({ close }) => close(),
          () => undefined,
        );
    }, [picture, facing]);

    useImperativeHandle(ref, () => ({
      takePhoto: () => shoot(lens.current, PHOTO),
      grabFrame: () => shoot(lens.current, FRAME),
    }));
    return <div ref={frame} style={FILL} />;
  }

  return { camera, Viewfinder, cameraPicture };
}
