import { createStore } from 'zustand/vanilla';
import type { FileInfo } from '../../engines/transfer-messages';
import type { ExportMode } from '../vault';

const MAX_RECENT_UPLOADS = 20;

interface TransferState {
  /** The export mode of each vault item that the owner picked. The browser can access no others. */
  offers: ReadonlyMap<string, ExportMode>;
  downloadedIds: ReadonlySet<string>;
  /** The vault folder for uploads. A null `id` is the top level. */
  destination: { id: string | null; name: string; hidden: boolean };
  activeUploads: (FileInfo & { percent: number })[];
  /** Newest first. */
  finishedUploads: (FileInfo & { isHidden: boolean })[];
}

/** The uploads that the screen may show. Those into a hidden folder require `isRevealed`. */
export function selectVisibleUploads(state: TransferState, isRevealed: boolean) {
  const finishedUploads = state.finishedUploads.filter(({ isHidden }) => isRevealed || !isHidden);
  return {
    activeUploads: isRevealed || !state.destination.hidden ? state.activeUploads : [],
    recentUploads: finishedUploads.slice(0, MAX_RECENT_UPLOADS),
    uploadCount: finishedUploads.length,
  };
}

export type TransferStore = ReturnType<typeof createTransferStore>;

/** The observable state of one session's files, shared by the server and the screen. */
export function createTransferStore() {
  const state = createStore<TransferState>(() => ({
    offers: new Map(),
    downloadedIds: new Set(),
    destination: { id: null, name: 'Vault', hidden: false },
    activeUploads: [],
    finishedUploads: [],
  }));

  return {
    state,
    addOffers: (ids: string[], mode: ExportMode) =>
      state.setState(({ offers }) => ({
        offers: new Map([...offers, ...ids.map((id) => [id, mode] as const)]),
      })),
    removeOffer: (id: string) =>
      state.setState(({ offers }) => ({
        offers: new Map([...offers].filter(([offeredId]) => offeredId !== id)),
      })),
    markDownloaded: (id: string) =>
      state.setState(({ downloadedIds }) => ({ downloadedIds: new Set(downloadedIds).add(id) })),
    setDestination: (destination: TransferState['destination']) => state.setState({ destination }),
    /** `fraction` is from 0 to 1. The state changes only when the whole percentage does. */
    setUploadProgress(file: FileInfo, fraction: number): void {
      const { activeUploads } = state.getState();
      const next = { ...file, percent: Math.floor(fraction * 100) };
      const previous = activeUploads.find((upload) => upload.id === file.id);
      if (previous?.percent === next.percent) return;
      state.setState({
        activeUploads: previous
          ? activeUploads.map((upload) => (upload === previous ? next : upload))
          : [...activeUploads, next],
      });
    },
    removeActiveUpload: (id: string) =>
      state.setState(({ activeUploads }) => ({
        activeUploads: activeUploads.filter((upload) => upload.id !== id),
      })),
    markUploaded: (file: FileInfo, isHidden: boolean) =>
      state.setState(({ finishedUploads }) => ({
        finishedUploads: [{ ...file, isHidden }, ...finishedUploads],
      })),
  };
}
