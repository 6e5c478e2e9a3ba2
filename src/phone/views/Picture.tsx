import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { fromByteArray } from 'react-native-quick-base64';
import type { PictureProps } from '../../device/views';

export function Picture({ bytes, mime, fit, label, onLoad, onError }: PictureProps) {
  const source = useMemo(
    () => ({ uri: `data:${mime};base64,${fromByteArray(bytes)}` }),
    [bytes, mime],
  );
  return (
    <Image
      source={source}
      cachePolicy="none"
      contentFit={fit}
      accessible={label !== ''}
      accessibilityLabel={label}
      onLoad={({ source: { width, height } }) => onLoad?.({ width, height })}
      onError={() => onError?.()}
      style={fit === 'contain' ? styles.zoomable : StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  // A picture is decoded at the size of its view. Three times that keeps it sharp when zoomed,
  // while its full size could be more than Android can draw.
  zoomable: {
    position: 'absolute',
    top: '-100%',
    start: '-100%',
    width: '300%',
    height: '300%',
    transform: [{ scale: 1 / 3 }],
  },
});
