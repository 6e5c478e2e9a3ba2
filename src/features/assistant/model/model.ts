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
import { createRunner, type RunnerPorts } from './runner';
import { mayDownload, stateAtRest, UNKNOWN } from './state';
import type { Writer } from './writer';

export type ModelPorts = DownloadPorts & RunnerPorts & Pick<Device, 'network'>;
export type Model = ReturnType<typeof createModel>;

/** Progress is shown in this many steps, however many pieces arrive. */
const STEPS = 500;

/** One session's hold on the phone's model. A download that a lock or a kill cut off goes on. */
export function createModel(ports: ModelPorts, { jobs, beforeClose }: Session) {
  const { files, network } = ports;
  const { offer } = ports.modelSource;
  const state = createStore(() => UNKNOWN);
  const runner = createRunner(ports, jobs);
  const inTurn = createQueue();
  let current = new AbortController();

  const progress: Watch['progress'] = (status, bytesDone, bytesTotal) => {
    const shown = state.getState();
    if (status !== shown.status || Math.abs(bytesDone - shown.bytesDone) * STEPS >= bytesTotal)
      state.setState({ status, bytesDone, bytesTotal, problem: null });
  };

  /** Ends whatever is changing the model's files, runs `change`, and shows how things then stand. */
  function takeOver(change: (watch: Watch) => Promise<unknown>): Promise<void> {
    current.abort();
    const { signal } = (current = new AbortController());
    return inTurn(async () => {
      try {
        state.setState({ problem: null, connection: await network.connection() });
        await change({ signal, progress });
      } finally {
        const atRest = await stateAtRest(ports, state.getState().problem);
        if (!signal.aborted) state.setState(atRest);
      }
    });
  }

  async function downloadIfWanted(watch: Watch) {
    const wanted = (await modelRecord.read(files)).network;
    if (!offer || !wanted || (await files.size(WEIGHTS)) !== null) return;
    state.setState({ network: wanted });
    if (!mayDownload(state.getState())) return;
    try {
      await jobs.run(null, () => downloadModel(ports, offer, watch));
    } catch (error) {
      if (wasStopped(error)) return;
      state.setState({ problem: sentenceFor(error) });
      await changeRecord(files, { network: null });
    }
  }

  async function followNetwork() {
    const connection = await network.connection();
    const before = state.getState();
    state.setState({ connection });
    if (mayDownload(before) === mayDownload(state.getState())) return;
    if (before.status === 'checking' || before.status === 'importing') return;
    if ((await modelRecord.read(files)).network) await takeOver(downloadIfWanted);
  }

  const showFailure = (error: unknown) =>
    state.setState({ status: 'failed', problem: sentenceFor(error) });
  const stopFollowing = network.onChange(() => void followNetwork().catch(showFailure));

  takeOver(async (watch) => {
    await files.remove(IMPORT_PART);
    await downloadIfWanted(watch);
  }).catch(showFailure);

  beforeClose(() => {
    stopFollowing();
    current.abort();
    return runner.unload();
  });

  return {
    state,
    offer,
    /** Starts or resumes. Resolves when the download is done, has failed, or has to wait. */
    download: (choice: NetworkChoice) =>
      takeOver(async (watch) => {
        await changeRecord(files, { network: choice });
        await downloadIfWanted(watch);
      }),
    /** Pauses a download, or cancels an import. */
    pause: () => takeOver(() => changeRecord(files, { network: null })),
    importFile: (file: PickedFile) =>
      takeOver(async (watch) => {
        await changeRecord(files, { network: null });
        await jobs.run(null, () =>
          closing(file.open(), (source) => importModel(files, source, watch)),
        );
        await runner.unload();
      }),
    /** Deletes the model, or as much of it as has arrived. */
    remove: () =>
      takeOver(async () => {
        await runner.unload();
        await files.remove(MODEL_FOLDER);
        await changeRecord(files, { network: null, starting: false });
      }),
    /** Gives a model that did not start another chance. */
    forgive: () => takeOver(() => changeRecord(files, { starting: false })),
    /** Lends the loaded model to `work`, which a lock or `signal` ends. */
    async run<Result>(signal: AbortSignal, work: (writer: Writer) => Promise<Result>) {
      try {
        return await runner.run(signal, work);
      } catch (error) {
        if (assistantFailure.is(error, 'willNotLoad'))
          state.setState(await stateAtRest(ports, null));
        throw error;
      }
    },
  };
}
