import { View } from 'react-native';
import type { Bytes } from '../../../device/bytes';
import { Thumbnail } from '../../../shell/blobs';
import { useDevice } from '../../../shell/phone';
import { Monogram, radius, useTheme } from '../../../ui';

interface AvatarProps {
  name: string;
  blobId?: string | null;
  /** An unsaved photo. It takes precedence over `blobId`. */
  jpeg?: Bytes;
  size?: number;
}

/** A contact's face photo, or a monogram if there is none. */
export function Avatar({ name, blobId, jpeg, size = 40 }: AvatarProps) {
  const { Picture } = useDevice().views;
  const backgroundColor = useTheme().color.fill;
  const monogram = <Monogram name={name} size={size} />;
  const photo = jpeg ? (
    <Picture bytes={jpeg} mime="image/jpeg" fit="cover" label="" />
  ) : (
    blobId && <Thumbnail blobId={blobId} fallback={monogram} />
  );
  if (!photo) return monogram;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.full,
        overflow: 'hidden',
        backgroundColor,
      }}
    >
      {photo}
    </View>
  );
}
