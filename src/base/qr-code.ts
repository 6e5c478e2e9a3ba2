import { encode } from 'uqr';

/** A QR code as a square of `size` modules, its quiet zone included. `path` is SVG, and covers the dark ones. */
export interface QrDrawing {
  size: number;
  path: string;
}

const QUIET_ZONE = 4;

/** Null when the text is too long for any QR code. */
export function drawQr(text: string): QrDrawing | null {
  try {
    // Half of a surrogate pair has no UTF-8.
    const whole = text.replace(/\p{Cs}/gu, '\ufffd');
    const { size, data } = encode(whole, { ecc: 'L', boostEcc: true, border: QUIET_ZONE });
    const rows = data.map((row) => row.map(Number).join(''));
    const runs = rows.flatMap((row, y) =>
      Array.from(
        row.matchAll(/1+/g),
        ({ 0: { length }, index }) => `M${index} ${y}h${length}v1h-${length}z`,
      ),
    );
    return { size, path: runs.join('') };
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
