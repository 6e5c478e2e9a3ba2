type PdfOpening = 'opened' | 'needsPassword' | 'unreadable';

/** What the PDF page does for the app. */
export interface PdfPage {
  open(url: string, password: string): Promise<PdfOpening>;
  zoomBy(factor: number): Promise<void>;
}

/** What the PDF page tells the app. */
export interface PdfEvents {
  pageChanged(page: number, pages: number): void;
  /** The app cannot see touches inside a page, and must not take reading for idleness. */
  touched(): void;
  /** `step` is 1 for a swipe to the left, and -1 for one to the right. */
  swiped(step: number): void;
}
