import { encodeJpeg, loadImage } from '../imaging/canvas';
import { convertToGray } from '../imaging/grayscale';
import { serveEngine, uploadBytes } from '../tool';
import { correctPerspective, detectCorners, DETECTION_SIDE } from './document';
import { formatText } from './layout';
import { createPdfWriter, type PdfWriter } from './pdf';
import { recognizePage } from './recognize';
import { removeShadows } from './shadows';
import { startTesseract, type Tesseract } from './tesseract';

const PREVIEW_SIDE = 1400;
const JPEG_QUALITY = 0.8;

let activePdf: { writer: PdfWriter; tesseract: Tesseract | null } | undefined;

function getActivePdf() {
  if (!activePdf) throw new Error('startPdf must be called before addPage and finishPdf');
  return activePdf;
}

serveEngine<'scan'>(({ onProgress }) => ({
  detectCorners: async (photoUrl) => detectCorners(await loadImage(photoUrl, DETECTION_SIDE)),

  async renderPreview(photoUrl, edit, outputUrl) {
    const page = await correctPerspective(await loadImage(photoUrl, PREVIEW_SIDE), edit);
    if (edit.shadowsRemoved) removeShadows(page);
    await uploadBytes(outputUrl, await encodeJpeg(page, JPEG_QUALITY));
  },

  async startPdf(language) {
    const tesseract = language && (await startTesseract(language));
    activePdf = { tesseract, writer: await createPdfWriter(await tesseract?.createFontPdf()) };
  },

  async addPage(photoUrl, edit) {
    const { writer, tesseract } = getActivePdf();
    const page = await correctPerspective(await loadImage(photoUrl), edit);
    // OCR always runs without shadows, so an image that keeps them is encoded first.
    const jpegWithShadows = edit.shadowsRemoved ? null : await encodeJpeg(page, JPEG_QUALITY);
    removeShadows(page);
    const jpeg = jpegWithShadows ?? (await encodeJpeg(page, JPEG_QUALITY));
    const paragraphs = tesseract
      ? await recognizePage(tesseract, convertToGray(page), onProgress)
      : [];
    await writer.addPage(jpeg, paragraphs.flat());
    return formatText(paragraphs);
  },

  async finishPdf(outputUrl) {
    const { writer, tesseract } = getActivePdf();
    activePdf = undefined;
    await tesseract?.terminate();
    await uploadBytes(outputUrl, await writer.save());
  },
}));
