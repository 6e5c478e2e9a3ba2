import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { drawQr, type QrDrawing } from '../base/qr-code';
import { radius, useTheme } from '../ui';

interface QrProps {
  label: string;
  /** The code fills its parent's width up to this. */
  maxSide?: number;
}

/** Dark on light in both colour schemes, since some readers take nothing else. */
export function QrPicture({ drawing, label, maxSide = 280 }: QrProps & { drawing: QrDrawing }) {
  const { color } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        width: '100%',
        maxWidth: maxSide,
        aspectRatio: 1,
        alignSelf: 'center',
        borderRadius: radius.md,
        backgroundColor: color.onMedia,
      }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${drawing.size} ${drawing.size}`}>
        <Path d={drawing.path} fill={color.media} />
      </Svg>
    </View>
  );
}

/** Shows nothing for a text that is too long for a QR code. */
export function QrCode({ text, ...props }: QrProps & { text: string }) {
  const drawing = useMemo(() => drawQr(text), [text]);
  return drawing && <QrPicture drawing={drawing} {...props} />;
}
