/** The RPC interfaces of the three tool pages. Images and files are passed as loopback URLs. */

export interface Point {
  x: number;
  y: number;
}

/** Clockwise from the top left, as fractions of the image's width and height. */
export type Corners = [Point, Point, Point, Point];

export const FULL_FRAME: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** The parameters that transform a photo into a page. */
export interface PageEdit {
  corners: Corners;
  /** Clockwise rotation, from 0 to 3. */
  quarterTurns: number;
  shadowsRemoved: boolean;
}

export interface OcrLanguage {
  /** The directory that contains `CODE.traineddata`. */
  directoryUrl: string;
  tesseractCode: string;
}

/** A method with an `outputUrl` uploads its result there. */
export interface ScanEngine {
  /** Resolves to `FULL_FRAME` if no document is detected. */
  detectCorners(photoUrl: string): Promise<Corners>;
  renderPreview(photoUrl: string, edit: PageEdit, outputUrl: string): Promise<void>;
  /** If `language` is null, the PDF has no text layer. */
  startPdf(language: OcrLanguage | null): Promise<void>;
  /** Resolves to the recognized text of the page. */
  addPage(photoUrl: string, edit: PageEdit): Promise<string>;
  finishPdf(outputUrl: string): Promise<void>;
}

export interface WebLink {
  url: string;
  /** The host that a browser connects to, in Punycode. */
  host: string;
}

export interface ScannedCode {
  text: string;
  /** Null unless `text` is an HTTP or HTTPS URL. */
  link: WebLink | null;
}

/** `fast` decodes the image as it is. `exhaustive` also retries with several filters. */
export type DecodeMode = 'fast' | 'exhaustive';

interface QrEngine {
  decodeImage(imageUrl: string, mode: DecodeMode): Promise<ScannedCode[]>;
  renderPng(text: string, outputUrl: string): Promise<void>;
}

export interface TranslationPack {
  directoryUrl: string;
  /** One shared vocabulary, or the source vocabulary followed by the target vocabulary. */
  vocabularyFiles: string[];
}

export interface Translation {
  text: string;
  /** The source sentences whose translation is empty or appears truncated. */
  incompleteSentences: string[];
}

interface TranslateEngine {
  /** Applies `packs` in order, and joins the translated sentences with `separator`. */
  translateText(text: string, packs: TranslationPack[], separator: string): Promise<Translation>;
}

/** Keyed by directory name under `pages/`. */
export interface ToolEngines {
  scan: ScanEngine;
  qr: QrEngine;
  translate: TranslateEngine;
}

/** `fraction` is the completed part of the running call, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface ToolEvents {
  onProgress: ProgressListener;
}
