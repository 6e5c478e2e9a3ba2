/** The real engines require a browser. These fakes use the loopback server as they do. */
import { mapValues } from 'es-toolkit';
import { failure } from '../../src/base/failure';
import { FULL_FRAME } from '../../src/engines/tool-messages';

const uploadText = (url, body) => fetch(url, { method: 'PUT', body });

/** `recognizeText(edit)` returns the text of a page. */
export const createFakeScanEngine = (recognizeText) => ({
  detectCorners: async () => FULL_FRAME,
  renderPreview: (_photoUrl, _edit, outputUrl) => uploadText(outputUrl, 'preview'),
  startPdf: async () => {},
  addPage: async (_photoUrl, edit) => recognizeText(edit),
  finishPdf: (outputUrl) => uploadText(outputUrl, '%PDF-1.7'),
});

/**
 * Connects each page of `tools` to `engine`, through `intercept(args, execute)`. A call to an
 * unloaded page rejects, as it does in `EnginePage`.
 */
export function connectFakeEngine(tools, engine, intercept = (_args, execute) => execute()) {
  const { activePages } = tools.engines;
  activePages.subscribe(([activePage]) => {
    async function callEngine(methodName, args) {
      if (!activePages.getState().includes(activePage)) throw failure('cancelled');
      return engine[methodName](...args);
    }
    const page = mapValues(engine, (_method, methodName) => {
      return (...args) => intercept(args, () => callEngine(methodName, args));
    });
    activePage?.onConnect({ page });
  });
}
