import FileX from 'lucide-react-native/icons/file-x';
import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { VaultItem } from '../..';
import { closing } from '../../../../base/closing';
import { failure as commonFailure, sentenceFor } from '../../../../base/failure';
import { useBlobAddress } from '../../../../shell/blobs';
import { useLoaded } from '../../../../shell/loading';
import { useDevice } from '../../../../shell/phone';
import { useBusy, useSpace } from '../../../../shell/session';
import { EmptyState, useTheme } from '../../../../ui';
import { vaultFailure } from '../../failures';
import { KINDS } from '../kinds';
import { PdfView } from './PdfView';
import { isShowablePhoto } from './Still';
import { useItem } from './useItem';

const SWIPE_DISTANCE = 80;
/** A drag that starts this near the bottom is on the player's seek bar. */
const CONTROLS_HEIGHT = 120;

function VideoView({ item, onFailure }: { item: VaultItem; onFailure: (error: unknown) => void }) {
  const { Video } = useDevice().views;
  const url = useBlobAddress(item.blobId, item.mime, onFailure);
  const [playing, setPlaying] = useState(false);
  useBusy(playing);
  if (!url) return null;
  return (
    <Video
      url={url}
      label={item.name}
      onPlayingChange={setPlaying}
      onError={() => onFailure(vaultFailure('cannotShow'))}
    />
  );
}

function NoPreview({ item, failure }: { item: VaultItem; failure: unknown }) {
  const { blobs } = useSpace();
  const opening = useLoaded(item.blobId, () =>
    closing(blobs.open(item.blobId), (blob) => blob.read(0, 1)),
  );
  const cause = opening.error ?? failure ?? vaultFailure('cannotShow');
  if (commonFailure.is(cause, 'damaged')) {
    return (
      <EmptyState
        icon={FileX}
        tint="red"
        title="This file is damaged"
        message="Its stored bytes have changed. Your other files are not affected, and a backup may hold a good copy."
      />
    );
  }
  return <EmptyState {...KINDS[item.kind]} title="No preview" message={sentenceFor(cause)} />;
}

/** Watches touches without taking them from the player, and reports a sideways swipe. */
function useSwipe(onSwipe: (step: number) => void) {
  const start = useRef<{ x: number; y: number }>(null);
  const height = useRef(0);
  return {
    onLayout: ({ nativeEvent }: { nativeEvent: { layout: { height: number } } }) => {
      height.current = nativeEvent.layout.height;
    },
    onTouchStart: ({ nativeEvent: { touches } }: GestureResponderEvent) => {
      const touch = touches.length === 1 ? touches[0] : undefined;
      start.current =
        touch && touch.pageY < height.current - CONTROLS_HEIGHT
          ? { x: touch.pageX, y: touch.pageY }
          : null;
    },
    onTouchEnd: ({ nativeEvent: { changedTouches } }: GestureResponderEvent) => {
      const touch = changedTouches[0];
      if (!start.current || !touch) return;
      const across = touch.pageX - start.current.x;
      if (Math.abs(across) < Math.max(SWIPE_DISTANCE, Math.abs(touch.pageY - start.current.y)))
        return;
      onSwipe(across < 0 ? 1 : -1);
    },
  };
}

/** Whatever is not a photo that can be shown: a player, PDF pages, or the reason for neither. */
export function LiveLayer({
  id,
  failure,
  onSwipe,
}: {
  id: string;
  failure: unknown;
  /** `step` is 1 for a swipe to the left, and -1 for one to the right. */
  onSwipe: (step: number) => void;
}) {
  const { color } = useTheme();
  const item = useItem(id);
  const swipe = useSwipe(onSwipe);
  const [ownFailure, setOwnFailure] = useState<unknown>();
  // A damaged file also makes its player fail, a moment later and for a vaguer reason.
  const keepFirst = (error: unknown) => setOwnFailure((first: unknown) => first ?? error);
  const cause = failure ?? ownFailure;

  if (!item || (isShowablePhoto(item) && !cause)) return null;
  const view = cause ? 'none' : item.kind;
  return (
    <View
      {...(view !== 'pdf' && swipe)}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: view === 'video' ? color.media : color.background },
      ]}
    >
      {view === 'pdf' ? (
        <PdfView item={item} onFailure={keepFirst} onSwipe={onSwipe} />
      ) : view === 'video' ? (
        <VideoView item={item} onFailure={keepFirst} />
      ) : (
        <NoPreview item={item} failure={cause} />
      )}
    </View>
  );
}
