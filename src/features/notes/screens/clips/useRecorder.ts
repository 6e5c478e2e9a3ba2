import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { recordClips } from '../..';
import { sentenceFor } from '../../../../base/failure';
import { usePermission } from '../../../../shell/permission';
import { useDevice } from '../../../../shell/phone';
import { useSession } from '../../../../shell/session';
import { useDialogs } from '../../../../ui';

const METER_BAR_COUNT = 28;

type Meter = StoreApi<{ levels: number[]; durationMs: number }>;

export interface Recording {
  /** A store, so that ten updates a second re-render only the meter. */
  meter: Meter;
  stop: () => void;
}

const createMeter = (): Meter =>
  createStore(() => ({ levels: Array<number>(METER_BAR_COUNT).fill(0), durationMs: 0 }));

/** Records into note `noteId` from `startRecording` until `recording.stop`, a lock or unmount. */
export function useRecorder(noteId: string) {
  const device = useDevice();
  const { space, jobs } = useSession();
  const { confirm, tell } = useDialogs();
  const permission = usePermission('microphone');
  const [recording, setRecording] = useState<Recording | null>(null);

  useEffect(() => {
    if (!recording) return;
    const { meter } = recording;
    const controller = new AbortController();
    const result = jobs.run(null, (job) => {
      job.signal.addEventListener('abort', () => controller.abort());
      return recordClips(device, space, {
        noteId,
        signal: controller.signal,
        onProgress: ({ level, durationMs }) =>
          meter.setState(({ levels }) => ({ levels: [...levels.slice(1), level], durationMs })),
      });
    });
    void result
      .finally(() => setRecording((current) => (current === recording ? null : current)))
      // A dialog, because a toast can expire before the user looks at the screen.
      .catch((error: unknown) => tell({ title: 'Recording stopped', message: sentenceFor(error) }));
    return () => controller.abort();
  }, [recording, device, space, jobs, noteId, tell]);

  async function requestMicrophone(): Promise<boolean> {
    if (permission.status === 'denied') {
      const shouldOpenSettings = await confirm({
        title: 'Allow the microphone',
        message: 'Turn it on in the phone’s settings. Clips are encrypted as they are recorded.',
        action: 'Open settings',
      });
      if (!shouldOpenSettings) return false;
    }
    return permission.request();
  }

  async function startRecording() {
    if (await requestMicrophone())
      setRecording({ meter: createMeter(), stop: () => setRecording(null) });
  }

  return { recording, startRecording };
}
