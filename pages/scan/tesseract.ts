import { createWorker, OEM, PSM, type Line as TesseractLine, type Worker } from 'tesseract.js';
import { engineFailure } from '../../src/engines/failures';
import type { OcrLanguage, ProgressListener } from '../../src/engines/tool-messages';
import { encodePgm, type GrayImage } from '../imaging/grayscale';
import { requireWebAssembly } from '../tool';
import type { Line, Paragraph } from './layout';
import type { LayoutBlock } from './segmentation';

export type Tesseract = Awaited<ReturnType<typeof startTesseract>>;

interface RecognizeOptions {
  /** The result is scaled from the image's size to this size. */
  pageSize: { width: number; height: number };
  mode: PSM;
  onProgress: ProgressListener;
}

const BLANK_IMAGE = { width: 32, height: 32, pixels: new Uint8ClampedArray(32 * 32).fill(255) };
const DIRECTION_MARKS = /[\u200e\u200f]/g;

function convertLine(line: TesseractLine, scaleX: number, scaleY: number): Line {
  const { words, baseline, rowAttributes } = line;
  const slope = (baseline.y1 - baseline.y0) / Math.max(1, baseline.x1 - baseline.x0);
  return {
    height: rowAttributes.rowHeight * scaleY,
    intercept: (baseline.y0 - slope * baseline.x0) * scaleY,
    slope: (slope * scaleY) / scaleX,
    words: words
      .map(({ text, confidence, bbox }) => ({
        text: text.replace(DIRECTION_MARKS, '').trim(),
        confidence,
        left: bbox.x0 * scaleX,
        right: bbox.x1 * scaleX,
        height: (bbox.y1 - bbox.y0) * scaleY,
      }))
      .filter(({ text }) => text !== ''),
  };
}

function startWorker({ directoryUrl, tesseractCode }: OcrLanguage, onProgress: ProgressListener) {
  return new Promise<Worker>((resolve, reject) => {
    // If the language fails to load, `createWorker` never settles and only `errorHandler` is called.
    const handleError = () => reject(engineFailure('packUnusable'));
    createWorker(tesseractCode, OEM.LSTM_ONLY, {
      workerPath: 'tesseract.js',
      workerBlobURL: false,
      corePath: './',
      langPath: directoryUrl,
      // Omits the `.gz` suffix, which Android strips from assets. Gzip is detected by its header.
      gzip: false,
      cacheMethod: 'none',
      logger: ({ progress }) => onProgress(progress),
      errorHandler: handleError,
    }).then(resolve, handleError);
  });
}

export async function startTesseract(language: OcrLanguage) {
  requireWebAssembly();
  let progressListener: ProgressListener | undefined;
  const worker = await startWorker(language, (fraction) => progressListener?.(fraction));
  await worker.setParameters({ user_defined_dpi: '300', debug_file: '/dev/null' });

  const setSegmentationMode = (mode: PSM) => worker.setParameters({ tessedit_pageseg_mode: mode });

  return {
    /** Returns the text, image and rule blocks of `page` without recognizing any text. */
    async analyzeLayout(page: GrayImage) {
      await setSegmentationMode(PSM.AUTO);
      const outputFormats = { text: false, layoutBlocks: true };
      const { data } = await worker.recognize(encodePgm(page), {}, outputFormats);
      return (data as { layoutBlocks?: LayoutBlock[] }).layoutBlocks ?? [];
    },

    async recognizeImage(image: GrayImage, options: RecognizeOptions): Promise<Paragraph[]> {
      await setSegmentationMode(options.mode);
      progressListener = options.onProgress;
      const { data } = await worker.recognize(encodePgm(image), {}, { text: false, blocks: true });
      progressListener = undefined;
      const scaleX = options.pageSize.width / image.width;
      const scaleY = options.pageSize.height / image.height;
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .map(({ lines }) => lines.map((line) => convertLine(line, scaleX, scaleY)));
    },

    /** Returns a blank PDF that embeds Tesseract's glyphless font. */
    async createFontPdf(): Promise<Uint8Array> {
      const image = encodePgm(BLANK_IMAGE);
      const { data } = await worker.recognize(image, { pdfTextOnly: true }, { pdf: true });
      return Uint8Array.from(data.pdf ?? []);
    },

    terminate: () => worker.terminate(),
  };
}
