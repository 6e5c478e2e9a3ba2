import {
  beginText,
  endText,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFObjectCopier,
  setCharacterSqueeze,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
  type PDFOperator,
} from 'pdf-lib';
import { clamp, round } from 'es-toolkit';
import {
  formatLine,
  getBaselineY,
  hasAccurateBoxes,
  RIGHT_TO_LEFT_SCRIPT,
  type Line,
} from './layout';

export type PdfWriter = Awaited<ReturnType<typeof createPdfWriter>>;

/** A word or a space. It starts where the previous run ends. */
interface TextRun {
  text: string;
  right: number;
}

const A4_HEIGHT_POINTS = 842;
const FONT_NAME = PDFName.of('GlyphLess');
/** The advance width of every character in that font, as a fraction of the font size. */
const ADVANCE_WIDTH = 0.5;
/** In line heights. PDF readers ignore a narrower space. */
const MIN_RUN_WIDTH = 0.25;
/** A number or a Latin word, which stays left-to-right, or else one character. */
const DIRECTIONAL_UNIT = /[\p{Nd}A-Za-z]+(?:[.,:/][\p{Nd}A-Za-z]+)*|./gu;

/** A PDF stores text in visual order. */
function convertToVisualOrder(text: string): string {
  if (!RIGHT_TO_LEFT_SCRIPT.test(text)) return text;
  return (text.match(DIRECTIONAL_UNIT) ?? []).reverse().join('');
}

/** The font's character codes are UTF-16 code units. `slice` removes the byte order mark. */
const encodeText = (text: string) =>
  PDFHexString.of(PDFHexString.fromText(text).asString().slice(4));

/** Returns the runs of `line` from left to right. */
function splitIntoRuns(line: Line): TextRun[] {
  const { words } = line;
  if (!hasAccurateBoxes(words)) {
    const right = Math.max(...words.map((word) => word.right));
    return [{ text: convertToVisualOrder(formatLine(line)), right }];
  }
  return words.flatMap((word, index): TextRun[] => {
    const nextWord = words[index + 1];
    return nextWord ? [word, { text: ' ', right: nextWord.left }] : [word];
  });
}

/** `scale` is in points per pixel, and `pageHeight` is in points. */
function createLineOperators(line: Line, scale: number, pageHeight: number): PDFOperator[] {
  const runs = splitIntoRuns(line);
  const left = Math.min(...line.words.map((word) => word.left));
  const halfWidth = (Math.max(...runs.map((run) => run.right)) - left) / 2;
  // PDF readers split a line that is not horizontal, so a small slope is ignored.
  const slope = Math.abs(line.slope * halfWidth) > line.height / 2 ? line.slope : 0;
  const y = getBaselineY(line, left + halfWidth) - slope * halfWidth;

  const operators = [
    setFontAndSize(FONT_NAME, line.height * scale),
    setTextMatrix(1, -slope, slope, 1, left * scale, pageHeight - y * scale),
  ];
  let x = left;
  for (const { text, right } of runs) {
    const naturalWidth = text.length * ADVANCE_WIDTH * line.height;
    // pdf.js splits a run at a stretched space, and then misorders right-to-left segments.
    const maxWidth = RIGHT_TO_LEFT_SCRIPT.test(text) ? naturalWidth : Infinity;
    const width = clamp(right - x, MIN_RUN_WIDTH * line.height, maxWidth);
    operators.push(setCharacterSqueeze(round((100 * width) / naturalWidth, 1)));
    operators.push(showText(encodeText(text)));
    x += width;
  }
  return operators;
}

async function copyFont(fontPdf: Uint8Array, target: PDFDocument) {
  const source = await PDFDocument.load(fontPdf);
  const [font] = source.getPage(0).node.normalizedEntries().Font.values();
  if (!font) throw new Error('The first page of fontPdf has no font');
  return PDFObjectCopier.for(source.context, target.context).copy(font);
}

/**
 * Writes a PDF of images with no metadata. `fontPdf` is a PDF from Tesseract, whose font maps every
 * character to one empty glyph. If it is given, each page also gets an invisible text layer.
 */
export async function createPdfWriter(fontPdf?: Uint8Array) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = fontPdf && (await copyFont(fontPdf, pdf));

  return {
    async addPage(jpeg: Uint8Array, lines: Line[]): Promise<void> {
      const image = await pdf.embedJpg(jpeg);
      const scale = A4_HEIGHT_POINTS / Math.max(image.width, image.height);
      const size = image.scale(scale);
      const page = pdf.addPage([size.width, size.height]);
      page.drawImage(image, size);
      if (!font) return;
      page.node.normalizedEntries().Font.set(FONT_NAME, font);
      page.pushOperators(beginText(), setTextRenderingMode(TextRenderingMode.Invisible));
      for (const line of lines)
        page.pushOperators(...createLineOperators(line, scale, size.height));
      page.pushOperators(endText());
    },
    // By default pdf-lib yields through timers, which an invisible page throttles to one per second.
    save: () => pdf.save({ objectsPerTick: Infinity }),
  };
}
