import { createStore } from 'zustand/vanilla';
import { closing } from '../../../base/closing';
import { sentenceFor, wasStopped } from '../../../base/failure';
import { createQueue } from '../../../base/queue';
import type { Device } from '../../../device';
import type { PickedFile } from '../../../device/pickers';
import type { Session } from '../../../session/session';
import { assistantFailure } from '../failures';
import { downloadModel, type DownloadPorts } from './download';
import {
  changeRecord,
  IMPORT_PART,
  importModel,
  MODEL_FOLDER,
  modelRecord,
  WEIGHTS,
  type NetworkChoice,
  type Watch,
} from './files';
import type { TextGenerator } from './generator';
import { createRunner, type RunnerPorts } from './runner';
import { mayDownload, stateAtRest, UNKNOWN } from './state';

export type ModelPorts = DownloadPorts & RunnerPorts & Pick<Device, 'network'>;
export type Model = ReturnType<typeof createModel>;

/** Limits the number of state updates per download, check or import. */
const PROGRESS_STEPS = 500;

/** Manages the install's model for one session, and resumes a download that a lock or kill interrupted. */
export function createModel(ports: ModelPorts, { jobs, beforeClose }: Session) {
  const { files, network } = ports;
  const { offer } = ports.modelSource;
  const state = createStore(() => UNKNOWN);
  const runner = createRunner(ports, jobs);
  const enqueue = createQueue();
  let controller = new AbortController();

  const progress: Watch['progress'] = (status, bytesDone, bytesTotal) => {
    const shown = state.getState();
    if (
      status !== shown.status ||
      Math.abs(bytesDone - shown.bytesDone) * PROGRESS_STEPS >= bytesTotal
    )
      state.setState({ status, bytesDone, bytesTotal, problem: null });
  };

  /** Aborts the running file operation, runs `change`, then reloads `state` from disk. */
  function runExclusive(change: (watch: Watch) => Promise<unknown>): Promise<void> {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;
    return enqueue(async () => {
      try {
        state.setState({ problem: null, connection: await network.connection() });
        await change({ signal, progress });
      } finally {
        const atRest = await stateAtRest(ports, state.getState().problem);
        if (!signal.aborted) state.setState(atRest);
      }
    });
  }

  async function downloadIfRequested(watch: Watch) {
    const networkChoice = (await modelRecord.read(files)).network;
    if (!offer || !networkChoice || (await files.size(WEIGHTS)) !== null) return;
    state.setState({ network: networkChoice });
    if (!mayDownload(state.getState())) return;
    try {
      await jobs.run(null, () => downloadModel(ports, offer, watch));
    } catch (error) {
      if (wasStopped(error)) return;
      state.setState({ problem: sentenceFor(error) });
      await changeRecord(files, { network: null });
    }
  }

  async function handleNetworkChange() {
    const connection = await network.connection();
    const before = state.getState();
    state.setState({ connection });
    if (mayDownload(before) === mayDownload(state.getState())) return;
    if (before.status === 'checking' || before.status === 'importing') return;
    if ((await modelRecord.read(files)).network) await runExclusive(downloadIfRequested);
  }

  const showFailure = (error: unknown) =>
    state.setState({ status: 'failed', problem: sentenceFor(error) });
  const unsubscribeFromNetwork = network.onChange(
    () => void handleNetworkChange().catch(showFailure),
  );

  runExclusive(async (watch) => {
    await files.remove(IMPORT_PART);
    await downloadIfRequested(watch);
  }).catch(showFailure);

  beforeClose(() => {
    unsubscribeFromNetwork();
    controller.abort();
    return runner.unload();
  });

  return {
    state,
    offer,
    /** Starts or resumes. Resolves when the download is done, has failed, or has to wait. */
    download: (choice: NetworkChoice) =>
      runExclusive(async (watch) => {
        await changeRecord(files, { network: choice });
        await downloadIfRequested(watch);
      }),
    /** Pauses a download, or cancels an import. */
    pause: () => runExclusive(() => changeRecord(files, { network: null })),
    importFile: (file: PickedFile) =>
      runExclusive(async (watch) => {
        await changeRecord(files, { network: null });
        await jobs.run(null, () =>
          closing(file.open(), (source) => importModel(files, source, watch)),
        );
        await runner.unload();
      }),
    /** Deletes the model, or as much of it as has arrived. */
    remove: () =>
      runExclusive(async () => {
        await runner.unload();
        await files.remove(MODEL_FOLDER);
        await changeRecord(files, { network: null, starting: false });
      }),
    /** Clears the flag that blocks loading after a failed load. */
    allowReload: () => runExclusive(() => changeRecord(files, { starting: false })),
    /** Runs `task` on the loaded model. A lock or `signal` aborts it. */
    async run<Result>(signal: AbortSignal, task: (generator: TextGenerator) => Promise<Result>) {
      try {
        return await runner.run(signal, task);
      } catch (error) {
        if (assistantFailure.is(error, 'willNotLoad'))
          state.setState(await stateAtRest(ports, null));
        throw error;
      }
    },
  };
}
