import { delay } from 'es-toolkit';
import { SECOND } from '../../src/base/calendar';
import { REQUEST_CONTENT_TYPE } from '../../src/engines/transfer-messages';
import { fetchSessionInfo, type Transport } from './client';
import { queryElement } from './dom';
import { initDownloadList } from './download-list';
import { hasPendingTransfers } from './file-row';
import { waitForPairing } from './pairing-form';
import { initUploadList } from './upload-list';

const POLL_INTERVAL_MS = SECOND;
const POLL_TIMEOUT_MS = 30 * SECOND;

const transport: Transport = async (path, body, signal) => {
  const post = body && { method: 'POST', headers: { 'content-type': REQUEST_CONTENT_TYPE }, body };
  const response = await fetch(path, { ...post, signal, credentials: 'omit' });
  return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
};

/** The poll is unauthenticated, so a page that is left open does not reset the phone's idle timeout. */
async function pollSession(refreshDownloads: () => Promise<void>) {
  let renderedRevision: number | null = null;
  for (;;) {
    try {
      const { revision } = await fetchSessionInfo(transport, AbortSignal.timeout(POLL_TIMEOUT_MS));
      if (revision !== renderedRevision) await refreshDownloads();
      renderedRevision = revision;
      document.body.dataset.connection = 'connected';
    } catch {
      document.body.dataset.connection = 'disconnected';
    }
    await delay(POLL_INTERVAL_MS);
  }
}

addEventListener('beforeunload', (event) => {
  if (hasPendingTransfers()) event.preventDefault();
});

void waitForPairing(transport).then((callRpc) => {
  queryElement('#files').hidden = false;
  initUploadList(callRpc);
  return pollSession(initDownloadList(callRpc));
});
