/** Chooses Tesseract's page segmentation mode. No single mode suits receipts, tables and columns. */
import { PSM, type Bbox } from 'tesseract.js';

export interface LayoutBlock {
  bbox: Bbox;
  /** A value of Tesseract's `PolyBlockType`. */
  blocktype: number;
}

const RULED_BLOCK_TYPES = { table: 6, horizontalLine: 12, verticalLine: 13 };
/** As fractions of the page size. */
const MIN_COLUMN_WIDTH = 0.16;
const MIN_COLUMN_HEIGHT = 0.12;

function hasColumns(blocks: LayoutBlock[], pageWidth: number, pageHeight: number): boolean {
  const boxes = blocks
    .map(({ bbox }) => bbox)
    .filter(({ x0, x1 }) => x1 - x0 > MIN_COLUMN_WIDTH * pageWidth);
  return boxes.some((left) =>
    boxes.some((right) => {
      const verticalOverlap = Math.min(left.y1, right.y1) - Math.max(left.y0, right.y0);
      return right.x0 >= left.x1 && verticalOverlap > MIN_COLUMN_HEIGHT * pageHeight;
    }),
  );
}

const hasRules = (blocks: LayoutBlock[]) =>
  blocks.some(({ blocktype }) => Object.values(RULED_BLOCK_TYPES).includes(blocktype));

/**
 * `SINGLE_BLOCK` keeps a price on the line of its item and includes isolated numbers, but it loses
 * the cells of a ruled table. `SINGLE_COLUMN` removes rules first, so it is the alternative there.
 */
export function selectSegmentationModes(
  blocks: LayoutBlock[],
  { width, height }: { width: number; height: number },
): { preferredMode: PSM; alternativeMode?: PSM } {
  if (hasColumns(blocks, width, height)) return { preferredMode: PSM.AUTO };
  if (!hasRules(blocks)) return { preferredMode: PSM.SINGLE_BLOCK };
  return { preferredMode: PSM.SINGLE_BLOCK, alternativeMode: PSM.SINGLE_COLUMN };
}
