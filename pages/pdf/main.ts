// The viewer reads the library from a global that the library sets, so this import comes first.
import { AnnotationMode, getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { CHUNK_BYTES } from '../../src/crypto/sealed-stream';
import type { PdfEvents, PdfPage } from '../../src/engines/pdf-messages';
import { connect } from '../connect';
import { watchGestures } from './gestures';

const MAX_ZOOM = 8;
const beside = (path: string) => new URL(path, location.href).href;

GlobalWorkerOptions.workerSrc = beside('worker.js');

const container = document.querySelector('#pages') as HTMLDivElement;
const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus });
// A document must not be able to lead anywhere outside itself.
linkService.externalLinkEnabled = false;
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  removePageBorders: true,
  annotationMode: AnnotationMode.ENABLE,
  enableAutoLinking: false,
});
linkService.setViewer(viewer);

let fittedScale = 1;
const zoom = () => viewer.currentScale / fittedScale;

function fitWidth() {
  if (!viewer.pdfDocument || container.clientWidth === 0) return;
  viewer.currentScaleValue = 'page-width';
  fittedScale = viewer.currentScale;
}

function zoomTo(wanted: number, origin = [innerWidth / 2, innerHeight / 2]) {
  if (wanted <= 1) fitWidth();
  else
    viewer.updateScale({
      scaleFactor: Math.min(wanted, MAX_ZOOM) / zoom(),
      origin,
      drawingDelay: 200,
    });
}

const page: PdfPage = {
  async open(url, password) {
    const loading = getDocument({
      url,
      password,
      rangeChunkSize: CHUNK_BYTES,
      disableAutoFetch: true,
      disableStream: true,
      isEvalSupported: false,
      // Android has no Helvetica or Times. The bundled substitutes have matching glyph widths.
      useSystemFonts: false,
      verbosity: 0,
      cMapUrl: beside('cmaps/'),
      iccUrl: beside('iccs/'),
      standardFontDataUrl: beside('standard_fonts/'),
      wasmUrl: beside('wasm/'),
    });
    try {
      const pdf = await loading.promise;
      viewer.setDocument(pdf);
      linkService.setDocument(pdf);
      return 'opened';
    } catch (error) {
      await loading.destroy();
      return (error as Error).name === 'PasswordException' ? 'needsPassword' : 'unreadable';
    }
  },
  zoomBy: (factor) => Promise.resolve(zoomTo(zoom() * factor)),
};

void connect<PdfPage, PdfEvents>(page).then(({ app }) => {
  const reportPage = () => app.pageChanged(viewer.currentPageNumber, viewer.pagesCount);
  eventBus.on('pagesinit', fitWidth);
  eventBus.on('pagesinit', reportPage);
  eventBus.on('pagechanging', reportPage);
  addEventListener('resize', fitWidth);
  container.addEventListener('pointerdown', () => app.touched());
  watchGestures(container, {
    pinch: (factor, origin) => zoomTo(zoom() * factor, origin),
    doubleTap: (origin) => zoomTo(zoom() > 1 ? 1 : 2.5, origin),
    swipe: (step) => zoom() <= 1 && app.swiped(step),
  });
});
