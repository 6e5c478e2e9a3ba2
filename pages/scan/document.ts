/** Detects the sheet of paper in a photo, and extracts it. */
import { isEqual, meanBy, median, range, sumBy } from 'es-toolkit';
import { extractDocument, scanDocument } from 'scanic';
import {
  FULL_FRAME,
  type Corners,
  type PageEdit,
  type Point,
} from '../../src/engines/tool-messages';
import { stretchImage } from '../imaging/canvas';
import { convertToGray, type GrayImage } from '../imaging/grayscale';
import { estimateAspectRatio } from './aspect-ratio';

type Edge = [start: Point, end: Point];

/** The longest side of the image on which detection runs. */
export const DETECTION_SIDE = 800;
const MIN_AREA_FRACTION = 0.08;
/** The distance from an edge, in pixels, at which the paper and the background are sampled. */
const SAMPLE_DISTANCE = 8;
const SAMPLES_PER_EDGE = 20;
const MIN_EDGE_CONTRAST = 12;
/** In pixels. The detector dilates its edges, so its outline includes a strip of background. */
const OUTLINE_INSET = 3;

const scaleCorners = (corners: Corners, scaleX: number, scaleY: number) =>
  corners.map(({ x, y }) => ({ x: x * scaleX, y: y * scaleY })) as Corners;

const rotateCorners = (corners: Corners, quarterTurns: number) =>
  corners.map((_, index) => corners.at(index - quarterTurns)) as Corners;

function insetCorners(corners: Corners): Corners {
  const center = { x: meanBy(corners, ({ x }) => x), y: meanBy(corners, ({ y }) => y) };
  return corners.map(({ x, y }) => ({
    x: x + OUTLINE_INSET * Math.sign(center.x - x),
    y: y + OUTLINE_INSET * Math.sign(center.y - y),
  })) as Corners;
}

const listEdges = ([a, b, c, d]: Corners): Edge[] => [
  [a, b],
  [b, c],
  [c, d],
  [d, a],
];

/** The median of inner minus outer brightness. NaN if the outer side is outside the image. */
function measureEdgeContrast({ width, height, pixels }: GrayImage, [start, end]: Edge): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  function samplePixel(fraction: number, inwardDistance: number) {
    const normalScale = inwardDistance / Math.hypot(dx, dy);
    const x = Math.round(start.x + dx * fraction - dy * normalScale);
    const y = Math.round(start.y + dy * fraction + dx * normalScale);
    return x >= 0 && x < width && y < height ? (pixels[y * width + x] ?? NaN) : NaN;
  }
  const differences = range(1, SAMPLES_PER_EDGE).map((step) => {
    const fraction = step / SAMPLES_PER_EDGE;
    return samplePixel(fraction, SAMPLE_DISTANCE) - samplePixel(fraction, -SAMPLE_DISTANCE);
  });
  return median(differences.filter((difference) => !Number.isNaN(difference)));
}

/** Rejects a table or a photo printed on the page, since cropping to it would lose the rest. */
function isPaperOutline(photo: GrayImage, corners: Corners): boolean {
  const edges = listEdges(corners);
  const area = sumBy(edges, ([start, end]) => (start.x * end.y - end.x * start.y) / 2);
  if (area < MIN_AREA_FRACTION * photo.pixels.length) return false;
  return !edges.some((edge) => measureEdgeContrast(photo, edge) < MIN_EDGE_CONTRAST);
}

export async function detectCorners(photo: ImageData): Promise<Corners> {
  const { corners: outline } = await scanDocument(photo, {
    // Canny edge detection. The other detector downloads a model.
    detector: 'classical',
    maxProcessingDimension: DETECTION_SIDE,
  });
  if (!outline) return FULL_FRAME;
  const { topLeft, topRight, bottomRight, bottomLeft } = outline;
  const corners: Corners = [topLeft, topRight, bottomRight, bottomLeft];
  if (!isPaperOutline(convertToGray(photo), corners)) return FULL_FRAME;
  return scaleCorners(insetCorners(corners), 1 / photo.width, 1 / photo.height);
}

/** Warps the region inside `edit.corners` to a rectangle, rotated by `edit.quarterTurns`. */
export async function correctPerspective(photo: ImageData, edit: PageEdit): Promise<ImageData> {
  const corners = rotateCorners(edit.corners, edit.quarterTurns);
  // Resampling with the identity transform would only blur the image.
  if (isEqual(corners, FULL_FRAME)) return photo;
  const pixelCorners = scaleCorners(corners, photo.width, photo.height);
  const [topLeft, topRight, bottomRight, bottomLeft] = pixelCorners;
  const { output, message } = await extractDocument(
    photo,
    { topLeft, topRight, bottomRight, bottomLeft },
    { output: 'imagedata' },
  );
  if (!(output instanceof ImageData)) throw new Error(`extractDocument failed: ${message}`);
  return stretchImage(output, estimateAspectRatio(pixelCorners, photo));
}
