import { sentenceFor } from '../../../base/failure';
import type { Device } from '../../../device';
import type { Connection } from '../../../device/system';
import { assistantFailure } from '../failures';
import { partOf } from './download';
import { modelRecord, WEIGHTS, type NetworkChoice } from './files';

export interface ModelState {
  status:
    | 'unknown'
    | 'absent'
    | 'waiting'
    | 'downloading'
    | 'paused'
    | 'checking'
    | 'importing'
    | 'failed'
    | 'ready'
    | 'unusable';
  bytesDone: number;
  bytesTotal: number;
  /** Why it has failed, or is unusable. */
  problem: string | null;
  network: NetworkChoice;
  connection: Connection;
}

export const UNKNOWN: ModelState = {
  status: 'unknown',
  bytesDone: 0,
  bytesTotal: 0,
  problem: null,
  network: 'wifi',
  connection: 'none',
};

export const isModelReady = ({ status }: ModelState): boolean => status === 'ready';

export const mayDownload = ({ network, connection }: ModelState): boolean =>
  connection === 'wifi' || (connection === 'cellular' && network === 'any');

/** What the disk says while nothing is under way. `problem` is why the last download ended. */
export async function stateAtRest(
  { files, modelSource: { offer } }: Pick<Device, 'files' | 'modelSource'>,
  problem: string | null,
): Promise<Omit<ModelState, 'network' | 'connection'>> {
  const [size, { network, starting }] = await Promise.all([
    files.size(WEIGHTS),
    modelRecord.read(files),
  ]);
  if (size !== null) {
    const whole = { bytesDone: size, bytesTotal: size };
    return starting
      ? { ...whole, status: 'unusable', problem: sentenceFor(assistantFailure('willNotLoad')) }
      : { ...whole, status: 'ready', problem: null };
  }
  const bytesDone = (offer && (await files.size(partOf(offer)))) ?? 0;
  const status = problem
    ? 'failed'
    : network && offer
      ? 'waiting'
      : bytesDone
        ? 'paused'
        : 'absent';
  return { status, bytesDone, bytesTotal: offer?.size ?? 0, problem };
}
