import { useLoaded } from '../../../../shell/loading';
import { useDevice } from '../../../../shell/phone';
import { useSpace } from '../../../../shell/session';

/** Decrypts a JPEG blob and scales it to fit the parent view. */
export function BlobImage({ blobId, label = '' }: { blobId: string; label?: string }) {
  const { Picture } = useDevice().views;
  const { blobs } = useSpace();
  const { value: bytes } = useLoaded(blobId, () => blobs.read(blobId));
  return bytes && <Picture bytes={bytes} mime="image/jpeg" fit="contain" label={label} />;
}
