import { dirname } from 'node:path';
import { PDFDocument } from 'pdf-lib';
import { createWorker, OEM } from 'tesseract.js';
import { beforeAll, expect, test } from 'vitest';
import { TEST_SENTENCES } from '../../scripts/languages/smoke-test';
import { createLine } from '../../test/support/ocr-lines';
import { extractPdfText } from '../../test/support/pdf-text';
import { photo } from '../../test/support/samples';
import files from './files.json';
import { createPdfWriter } from './pdf';

let jpeg;
let fontPdf;

beforeAll(async () => {
  jpeg = new Uint8Array(await photo({ orientation: 1 }));
  const options = { langPath: dirname(files['eng.traineddata']), cacheMethod: 'none' };
  const worker = await createWorker('eng', OEM.LSTM_ONLY, options);
  const { data } = await worker.recognize(jpeg, { pdfTextOnly: true }, { pdf: true });
  fontPdf = Uint8Array.from(data.pdf);
  await worker.terminate();
}, 60_000);

async function writePdf(line) {
  const writer = await createPdfWriter(fontPdf);
  await writer.addPage(jpeg, [line]);
  return writer.save();
}

test.each(Object.entries(TEST_SENTENCES))('pdf.js extracts text in %s', async (_, { sentence }) => {
  expect(await extractPdfText(await writePdf(createLine(sentence)))).toEqual([sentence]);
});

test('numbers in right-to-left text keep their digit order', async () => {
  const text = 'دفع 12.50 في عام 1948';
  expect(await extractPdfText(await writePdf(createLine(text)))).toEqual([text]);
});

test('right-to-left words keep their order when their boxes are out of order', async () => {
  const text = 'الكلب يشرب الماء';
  const line = createLine(text);
  line.words[0].left = line.words[2].left - 50;
  expect(await extractPdfText(await writePdf(line))).toEqual([text]);
});

test('the PDF has no metadata', async () => {
  const pdf = await PDFDocument.load(await writePdf(createLine('Text')), { updateMetadata: false });
  expect(pdf.context.trailerInfo.Info).toBeUndefined();
});
