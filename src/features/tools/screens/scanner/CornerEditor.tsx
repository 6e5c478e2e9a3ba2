/** Views are centered and then translated, because a right-to-left layout would mirror `left`. */
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { moveCorner, type ScanPage } from '../..';
import type { Corners, Point } from '../../../../engines/tool-messages';
import { Center, radius, spacing, TOUCH_SIZE, useTheme } from '../../../../ui';
import { BlobImage } from './BlobImage';

interface Size {
  width: number;
  height: number;
}

const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];
const ACCESSIBILITY_ACTIONS = [
  { name: 'left', label: 'Move left', x: -0.02, y: 0 },
  { name: 'right', label: 'Move right', x: 0.02, y: 0 },
  { name: 'up', label: 'Move up', x: 0, y: -0.02 },
  { name: 'down', label: 'Move down', x: 0, y: 0.02 },
];
const MAGNIFIER_SIZE = 104;
const MAGNIFIER_ZOOM = 3;

const getPositionStyle = ({ x, y }: Point, { width, height }: Size) => ({
  transform: [{ translateX: (x - 0.5) * width }, { translateY: (y - 0.5) * height }],
});

interface HandleProps {
  label: string;
  corner: Point;
  size: Size;
  onMove: (target: Point) => void;
  onDragChange: (isDragging: boolean) => void;
}

function Handle({ label, corner, size, onMove, onDragChange }: HandleProps) {
  const { color } = useTheme();
  const dragStart = useRef({ corner, pageX: 0, pageY: 0 });
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = ACCESSIBILITY_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
        if (action) onMove({ x: corner.x + action.x, y: corner.y + action.y });
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        dragStart.current = { corner, pageX, pageY };
        onDragChange(true);
      }}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) =>
        onMove({
          x: dragStart.current.corner.x + (pageX - dragStart.current.pageX) / size.width,
          y: dragStart.current.corner.y + (pageY - dragStart.current.pageY) / size.height,
        })
      }
      onResponderRelease={() => onDragChange(false)}
      onResponderTerminate={() => onDragChange(false)}
      style={[styles.overlay, styles.handle, getPositionStyle(corner, size)]}
    >
      <View style={[styles.knob, { borderColor: color.onMedia, backgroundColor: color.accent }]} />
    </View>
  );
}

/** Magnifies the area under the finger, in the opposite half of the image. */
function Magnifier({ photoId, corner, size }: { photoId: string; corner?: Point; size: Size }) {
  const { color } = useTheme();
  const { x, y } = corner ?? { x: 0.5, y: 0.5 };
  const zoomedSize = { width: size.width * MAGNIFIER_ZOOM, height: size.height * MAGNIFIER_ZOOM };
  return (
    <View
      style={[
        styles.overlay,
        styles.magnifier,
        getPositionStyle({ x: 0.5, y: y < 0.5 ? 0.75 : 0.25 }, size),
        { opacity: corner ? 1 : 0, borderColor: color.onMedia, backgroundColor: color.media },
      ]}
    >
      <View
        style={[styles.overlay, zoomedSize, getPositionStyle({ x: 1 - x, y: 1 - y }, zoomedSize)]}
      >
        <BlobImage blobId={photoId} />
      </View>
      <View style={[styles.knob, styles.reticle, { borderColor: color.accent }]} />
    </View>
  );
}

interface CornerEditorProps {
  page: ScanPage;
  corners: Corners;
  onChange: (corners: Corners) => void;
}

export function CornerEditor({ page, corners, onChange }: CornerEditorProps) {
  const { color } = useTheme();
  const [containerSize, setContainerSize] = useState<Size>({ width: 0, height: 0 });
  const [draggedIndex, setDraggedIndex] = useState(-1);
  const scale = Math.min(containerSize.width / page.width, containerSize.height / page.height);
  const size = { width: page.width * scale, height: page.height * scale };
  const outline = `M${corners.map(({ x, y }) => `${x * size.width} ${y * size.height}`).join('L')}Z`;

  return (
    <Center
      grow
      style={styles.container}
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      <View style={[styles.overlay, size]}>
        <BlobImage blobId={page.photoId} label="The whole photo" />
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <Path
            d={`M0 0H${size.width}V${size.height}H0Z${outline}`}
            fill={color.scrim}
            fillRule="evenodd"
          />
          <Path d={outline} fill="none" stroke={color.accent} strokeWidth={2} />
        </Svg>
      </View>
      <Magnifier photoId={page.photoId} corner={corners[draggedIndex]} size={size} />
      {corners.map((corner, index) => (
        <Handle
          key={index}
          label={`${CORNER_NAMES[index] ?? ''} corner`}
          corner={corner}
          size={size}
          onMove={(target) => onChange(moveCorner(corners, index, target))}
          onDragChange={(isDragging) => setDraggedIndex(isDragging ? index : -1)}
        />
      ))}
    </Center>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the handles outside the system's back gesture area.
  container: { marginHorizontal: spacing.xxl, marginVertical: spacing.xl },
  overlay: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  handle: { width: TOUCH_SIZE, height: TOUCH_SIZE },
  knob: { width: 24, height: 24, borderWidth: 3, borderRadius: radius.full },
  reticle: { width: 14, height: 14, borderWidth: 2 },
  magnifier: {
    width: MAGNIFIER_SIZE,
    height: MAGNIFIER_SIZE,
    borderWidth: 3,
    borderRadius: radius.full,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
