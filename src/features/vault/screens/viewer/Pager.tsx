import { useEffect, useRef, useState } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { spacing, useTheme } from '../../../../ui';
import { LiveLayer } from './LiveLayer';
import { Still, type Size } from './Still';

interface PagerProps {
  ids: string[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Swipes between files and zooms photos. A video or a PDF lies over it, where it gets the touches. */
export function Pager({ ids, index, onIndexChange }: PagerProps) {
  const { color } = useTheme();
  const gallery = useRef<GalleryRefType>(null);
  const swipedTo = useRef(index);
  const [frame, setFrame] = useState<Size>();
  const [failures, setFailures] = useState<Record<string, unknown>>({});
  const id = ids[index];

  useEffect(() => {
    if (swipedTo.current !== index) gallery.current?.setIndex(index);
  }, [index]);

  return (
    <View
      style={[styles.pager, { backgroundColor: color.media }]}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {frame && (
        <Gallery
          // The gallery does not support changes to `data`. The player above it stays mounted.
          key={ids.join()}
          ref={gallery}
          data={ids}
          initialIndex={index}
          keyExtractor={(each) => each}
          renderItem={(each) => (
            <Still
              id={each}
              frame={frame}
              current={each === id}
              onFailure={(error) => setFailures((known) => ({ ...known, [each]: error }))}
            />
          )}
          onIndexChange={(next) => {
            swipedTo.current = next;
            onIndexChange(next);
          }}
          windowSize={3}
          gap={spacing.lg}
          rtl={I18nManager.isRTL}
          tapOnEdgeToItem={false}
        />
      )}
      {id !== undefined && (
        <LiveLayer
          key={id}
          id={id}
          failure={failures[id]}
          onSwipe={(step) => onIndexChange(I18nManager.isRTL ? index - step : index + step)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
