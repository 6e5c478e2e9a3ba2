import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { MAX_PHOTO_BYTES, type VaultItem } from '../..';
import { useLoaded } from '../../../../shell/loading';
import { useDevice } from '../../../../shell/phone';
import { useSpace } from '../../../../shell/session';
import { vaultFailure } from '../../failures';
import { useItem } from './useItem';

export interface Size {
  width: number;
  height: number;
}

export const isShowablePhoto = (item: VaultItem): boolean =>
  item.kind === 'photo' && item.size <= MAX_PHOTO_BYTES;

interface LayerProps {
  blobId: string;
  mime: string;
  label: string;
  onLoad: (size: Size) => void;
  onFailure?: (error: unknown) => void;
}

function Layer({ blobId, onFailure, ...picture }: LayerProps) {
  const { Picture } = useDevice().views;
  const { blobs } = useSpace();
  const { value: bytes } = useLoaded(blobId, () => blobs.read(blobId).catch(onFailure));
  return (
    <View style={StyleSheet.absoluteFill}>
      {bytes ? (
        <Picture
          {...picture}
          bytes={bytes}
          fit="contain"
          onError={() => onFailure?.(vaultFailure('cannotShow'))}
        />
      ) : null}
    </View>
  );
}

interface StillProps {
  id: string;
  frame: Size;
  /** Only the photo in view is held at full size. Its neighbours show their thumbnails. */
  current: boolean;
  onFailure: (error: unknown) => void;
}

export function Still({ id, frame, current, onFailure }: StillProps) {
  const item = useItem(id);
  const [size, setSize] = useState<Size>(frame);
  return (
    <View style={fitContainer(size.width / size.height, frame)}>
      {item?.thumbnailId ? (
        <Layer blobId={item.thumbnailId} mime="image/jpeg" label="" onLoad={setSize} />
      ) : null}
      {item && current && isShowablePhoto(item) && (
        <Layer
          blobId={item.blobId}
          mime={item.mime}
          label={item.name}
          onLoad={setSize}
          onFailure={onFailure}
        />
      )}
    </View>
  );
}
