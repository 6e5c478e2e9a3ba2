import type { Semaphore } from 'es-toolkit';
import { sentenceFor, throwIfCancelled } from '../../src/base/failure';
import { formatSize } from '../../src/base/format';
import { queryElement } from './dom';
import type { TransferOptions } from './file-transfer';

type RowState = 'ready' | 'queued' | 'active' | 'done' | 'cancelled' | 'failed';

/** The settings that all rows of one list share. */
export interface ListConfig {
  list: HTMLElement;
  /** Limits the number of concurrent transfers. */
  semaphore: Semaphore;
  doneStatus: string;
  /** The button labels of the `ready` and `done` states. Without one, the state has no button. */
  buttonLabels?: { ready: string; done: string };
}

export type FileRow = ReturnType<typeof addFileRow>;

/** Appends a row with a status and one button. `name` is only ever assigned as text. */
export function addFileRow(
  config: ListConfig,
  { name, size }: { name: string; size: number },
  transferFile: (options: TransferOptions) => Promise<void>,
) {
  const template = queryElement<HTMLTemplateElement>('#row');
  const row = queryElement('li', document.importNode(template.content, true));
  const button = queryElement('button', row);
  const progressBar = queryElement<HTMLProgressElement>('progress', row);
  const buttonLabels: Partial<Record<RowState, string>> = {
    queued: 'Cancel',
    active: 'Cancel',
    cancelled: 'Retry',
    failed: 'Retry',
    ...config.buttonLabels,
  };
  let controller: AbortController | null = null;
  let lastAttempt = Promise.resolve();

  function setState(state: RowState, status: string) {
    const label = buttonLabels[state] ?? '';
    row.dataset.state = state;
    queryElement('.status', row).textContent = status;
    button.hidden = label === '';
    button.textContent = label;
    button.setAttribute('aria-label', `${label} ${name}`);
  }

  async function runAttempt(signal: AbortSignal) {
    function onProgress(fraction: number) {
      if (signal.aborted) return;
      progressBar.value = fraction;
      setState('active', `${formatSize(Math.round(fraction * size))} of ${formatSize(size)}`);
    }
    await config.semaphore.acquire();
    try {
      throwIfCancelled(signal);
      onProgress(0);
      await transferFile({ signal, onProgress });
      setState('done', `${config.doneStatus} · ${formatSize(size)}`);
    } catch (error) {
      if (!signal.aborted) setState('failed', sentenceFor(error));
    } finally {
      if (controller?.signal === signal) controller = null;
      config.semaphore.release();
    }
  }

  function startTransfer() {
    controller = new AbortController();
    const { signal } = controller;
    setState('queued', `Waiting · ${formatSize(size)}`);
    // A cancelled attempt may still be cleaning up.
    lastAttempt = lastAttempt.then(() => runAttempt(signal));
  }

  function cancelTransfer() {
    controller?.abort();
    controller = null;
    setState('cancelled', 'Cancelled');
  }

  queryElement('.name', row).textContent = name;
  progressBar.setAttribute('aria-label', name);
  button.addEventListener('click', () => (controller ? cancelTransfer() : startTransfer()));
  setState('ready', formatSize(size));
  config.list.append(row);

  return {
    /** Does nothing if the transfer is queued, active or done. */
    start() {
      if (!controller && row.dataset.state !== 'done') startTransfer();
    },
    remove() {
      cancelTransfer();
      row.remove();
    },
  };
}

export const hasPendingTransfers = (): boolean =>
  document.querySelector('[data-state="active"], [data-state="queued"]') !== null;
