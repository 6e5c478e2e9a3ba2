import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { MARKER } from './disk';

/** A photo as a camera writes it: stored on its side, with a place and the marker as its device. */
export const photo = ({ format = 'jpeg', background = 'teal', orientation = 6 } = {}) =>
  sharp({ create: { width: 640, height: 480, channels: 3, background } })
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { Model: MARKER },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${MARKER}</x:xmpmeta>`)
    .toFormat(format)
    .toBuffer();

export async function pdf(...pages) {
  const document = await PDFDocument.create();
  for (const text of pages) document.addPage().drawText(text, { x: 60, y: 700 });
  return Buffer.from(await document.save());
}
