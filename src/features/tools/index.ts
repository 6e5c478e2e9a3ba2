export type { ActivePage } from './engines';
export { toolFailure } from './failures';
export {
  ALL_LANGUAGES,
  formatDirection,
  LANGUAGES,
  type Direction,
  type Language,
} from './languages';
export { describeLanguageData, getDirectionError, hasOcrData, readManifest } from './manifest';
export { decodeCameraFrame, decodeImageFile, saveCode } from './qr';
export { moveCorner } from './scanner/corners';
export {
  addPage,
  addPages,
  deletePage,
  detectCorners,
  discardScan,
  editPage,
  listPages,
  movePage,
  type ScanPage,
} from './scanner/pages';
export {
  exposesHiddenPages,
  isScanConfidential,
  saveScan,
  validateScan,
  type SavedScan,
} from './scanner/save';
export { findScanNotes } from './scanner/text-notes';
export { readLanguageSettings, saveLanguageSettings, setLanguageEnabled } from './settings';
export { getGalleryImages, getVaultImages, type SourceImage } from './source-images';
export { getTools, type Tools } from './tools';
export { translateText, type TranslationRequest } from './translate';
