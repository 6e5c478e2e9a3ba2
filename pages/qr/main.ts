import { prepareZXingModule } from 'zxing-wasm/reader';
import { drawQr } from '../../src/base/qr-code';
import { drawOnCanvas, encodeCanvas, loadImage } from '../imaging/canvas';
import { convertToGray } from '../imaging/grayscale';
import { requireWebAssembly, serveEngine, uploadBytes } from '../tool';
import { decodeCodes } from './decode';
import { parseLink } from './link';

const MIN_PNG_SIDE = 1000;

// The default location is a CDN.
prepareZXingModule({ overrides: { locateFile: (name: string) => name } });

serveEngine<'qr'>(() => ({
  async decodeImage(imageUrl, mode) {
    requireWebAssembly();
    const texts = await decodeCodes(convertToGray(await loadImage(imageUrl)), mode);
    return texts.map((text) => ({ text, link: parseLink(text) }));
  },

  async renderPng(text, outputUrl) {
    const drawing = drawQr(text);
    if (!drawing) throw new RangeError(`text of length ${text.length} exceeds the QR capacity`);
    const scale = Math.ceil(MIN_PNG_SIDE / drawing.size);
    const side = drawing.size * scale;
    const png = await drawOnCanvas({ width: side, height: side }, (context) => {
      context.fillStyle = 'white';
      context.fillRect(0, 0, side, side);
      context.fillStyle = 'black';
      context.scale(scale, scale);
      context.fill(new Path2D(drawing.path));
      return encodeCanvas(context.canvas, 'image/png');
    });
    await uploadBytes(outputUrl, png);
  },
}));
