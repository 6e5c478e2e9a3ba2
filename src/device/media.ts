import type { Bytes } from './bytes';

/** An upright JPEG with no metadata. */
export interface Jpeg {
  bytes: Bytes;
  width: number;
  height: number;
}

export interface JpegOptions {
  /** A larger picture is scaled down until its longer side fits. */
  maxSide: number;
  /** From 0 to 1. */
  quality: number;
}

/** The system's decoders, used in memory. Each resolves to null for what it cannot decode. */
export interface Images {
  toJpeg(image: Bytes, options: JpegOptions): Promise<Jpeg | null>;
  /** A frame from the start of a video on the loopback server. */
  videoFrame(url: string, options: JpegOptions): Promise<Jpeg | null>;
}

export interface Camera {
  /** A JPEG from the front camera: to memory, with no preview, and with no sound where allowed. */
  captureUnseen(): Promise<Bytes>;
}
