import type { Device } from '../../../src/device';
import type { Host } from '../../host/connection';
import { createSimulation, type PhoneState } from '../simulation';
import { createCamera } from './camera';
import { webCipher } from './cipher';
import { EditorView } from './EditorView';
import { createImages } from './images';
import { createMicrophone } from './microphone';
import { createModelSource } from './model-source';
import { createNotifications } from './notifications';
import { browserPickers } from './pickers';
import { createPicture } from './Picture';
import { speaker } from './speaker';
import { DateInput, Video, WebPage } from './views';

const SAVED_STATE = 'phone';

export type PreviewPhone = ReturnType<typeof createPreviewPhone>;

/** The preview's `Device`, and the controls with which the panel plays the phone's part. */
export function createPreviewPhone(host: Host) {
  const saved = JSON.parse(localStorage.getItem(SAVED_STATE) ?? '{}') as Partial<PhoneState>;
  const simulation = createSimulation({ localeTag: navigator.language, state: saved });
  simulation.state.subscribe(
    (
      { permissions, connection, disguised, timeZone, passed, dateShift, bootedAt, clipboard },
      before,
    ) => {
      localStorage.setItem(
        SAVED_STATE,
        JSON.stringify({
          permissions,
          connection,
          disguised,
          timeZone,
          passed,
          dateShift,
          bootedAt,
        }),
      );
      if (clipboard !== before.clipboard)
        navigator.clipboard.writeText(clipboard).catch(() => undefined);
    },
  );

  const { images, decode } = createImages(host.heicToJpeg);
  const { camera, Viewfinder, cameraPicture } = createCamera(simulation.state);
  const notifications = createNotifications(simulation);
  const device: Device = {
    ...host.ports,
    ...simulation.ports,
    alarms: notifications.alarms,
    camera,
    cipher: webCipher,
    EditorView,
    images,
    microphone: createMicrophone(simulation.state),
    modelSource: createModelSource(host.ports.modelSource, simulation.state),
    pickers: browserPickers,
    speaker,
    views: { Picture: createPicture(decode), Video, Viewfinder, WebPage, DateInput },
  };
  return { ...simulation, device, cameraPicture, notifications };
}
