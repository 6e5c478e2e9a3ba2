import { useState, type ReactNode } from 'react';
import type { FileReader } from '../device/files';
import { useLoaded } from './loading';
import { useDevice } from './phone';
import { useSession, useSpace } from './session';

/**
 * A blob's address on the loopback server, for as long as the component is shown. A player sees
 * only a broken connection, so `onFailure` is told why a read failed.
 */
export function useBlobAddress(
  blobId: string,
  mime: string,
  onFailure: (error: unknown) => void,
): string | undefined {
  const { space, loopback } = useSession();

  function report(error: unknown): never {
    onFailure(error);
    throw error;
  }

  async function open(): Promise<FileReader> {
    const blob = await space.blobs.open(blobId).catch(report);
    return { ...blob, read: (offset, length) => blob.read(offset, length).catch(report) };
  }

  return useLoaded(
    blobId,
    () => loopback.publish(mime, open).catch(report),
    (address) => address.revoke(),
  ).value?.url;
}

/** A small sealed JPEG that fills its parent. `fallback` shows if it cannot be read. */
export function Thumbnail({ blobId, fallback }: { blobId: string; fallback: ReactNode }) {
  const { Picture } = useDevice().views;
  const { blobs } = useSpace();
  const { value: bytes, error } = useLoaded(blobId, () => blobs.read(blobId));
  const [undecodable, setUndecodable] = useState<string | null>(null);
  if (error || undecodable === blobId) return fallback;
  return (
    bytes && (
      <Picture
        bytes={bytes}
        mime="image/jpeg"
        fit="cover"
        label=""
        onError={() => setUndecodable(blobId)}
      />
    )
  );
}
