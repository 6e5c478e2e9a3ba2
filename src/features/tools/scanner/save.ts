import { inArray } from 'drizzle-orm';
import { sourceOf } from '../../../base/bytes';
import { requireValid, type FieldErrors } from '../../../base/fields';
import type { Bytes } from '../../../device/bytes';
import type { OcrLanguage } from '../../../engines/tool-messages';
import type { Job } from '../../../session/jobs';
import { scanPages } from '../../../storage/schema/scanner';
import { createTextNote } from '../../notes';
import { addFile, findFolder } from '../../vault';
import { receiveOutput } from '../engine-io';
import { toolFailure } from '../failures';
import { LANGUAGES, type Language } from '../languages';
import { LANGUAGE_ASSET_DIRECTORY } from '../manifest';
import type { Tools } from '../tools';
import { getPageEdit, servePhoto, type ScanPage } from './pages';
import { getScanNoteId } from './text-notes';

interface SaveOptions {
  name: string;
  folderId: string | null;
  /** Null disables OCR. */
  language: Language | null;
  shouldCreateNote: boolean;
}

export interface SavedScan {
  itemId: string;
  noteId: string | null;
  text: string;
  /** The 1-based numbers of the pages on which OCR ran and found no text. */
  emptyPageNumbers: number[];
}

export const validateScan = ({ name }: Pick<SaveOptions, 'name'>): FieldErrors<SaveOptions> =>
  name.trim() ? {} : { name: 'Give the scan a name.' };

/** True if a note, which cannot be hidden, would disclose the text of a hidden PDF or photo. */
export const isScanConfidential = (pages: ScanPage[], destination: { hidden: boolean }): boolean =>
  destination.hidden || pages.some((page) => page.hidden);

export const exposesHiddenPages = (pages: ScanPage[], destination: { hidden: boolean }): boolean =>
  !destination.hidden && pages.some((page) => page.hidden);

async function getOcrLanguage({ loopback }: Tools, language: Language): Promise<OcrLanguage> {
  const directory = language === 'en' ? 'pages/scan' : `${LANGUAGE_ASSET_DIRECTORY}/ocr`;
  return {
    directoryUrl: await loopback.assetUrl(directory),
    tesseractCode: LANGUAGES[language].tesseractCode,
  };
}

function buildPdf(
  tools: Tools,
  pages: ScanPage[],
  language: Language | null,
  job?: Job,
): Promise<{ pdf: Bytes; pageTexts: string[] }> {
  const pageTexts: string[] = [];
  function reportPageProgress(fraction: number) {
    const detail = `Page ${Math.min(pageTexts.length + 1, pages.length)} of ${pages.length}`;
    job?.progress((pageTexts.length + fraction) / pages.length, detail);
  }
  return tools.engines.scan.runTask(
    async (engine) => {
      await engine.startPdf(language && (await getOcrLanguage(tools, language)));
      for (const page of pages) {
        reportPageProgress(0);
        const edit = getPageEdit(page);
        pageTexts.push(await servePhoto(tools, page, (photoUrl) => engine.addPage(photoUrl, edit)));
      }
      const pdf = await receiveOutput(tools, (outputUrl) => engine.finishPdf(outputUrl));
      return { pdf, pageTexts };
    },
    { signal: job?.signal, progress: reportPageProgress },
  );
}

/** Saves `pages` to the vault as a PDF, and deletes them only after the PDF and the note are committed. */
export async function saveScan(
  tools: Tools,
  pages: ScanPage[],
  options: SaveOptions,
  job?: Job,
): Promise<SavedScan> {
  const { space } = tools;
  const { name, folderId, language, shouldCreateNote } = options;
  requireValid(validateScan(options));
  if (pages.length === 0) throw toolFailure('noPages');

  const pageIds = pages.map((page) => page.id);
  // If a lock interrupts a save to a hidden folder, the remaining pages must not be visible.
  if (folderId !== null && (await findFolder(space, folderId, true))?.hidden) {
    await space.write((tx) =>
      tx.update(scanPages).set({ hidden: true }).where(inArray(scanPages.id, pageIds)),
    );
  }

  const { pdf, pageTexts } = await buildPdf(tools, pages, language, job);
  const title = name.trim().replace(/(.)\.pdf$/i, '$1');
  const text = pageTexts.filter((pageText) => pageText !== '').join('\n\n');
  const itemId = await addFile(tools, { name: `${title}.pdf`, folderId, text }, sourceOf(pdf));
  const note = { id: getScanNoteId(itemId), title, text };
  const noteId = shouldCreateNote && text ? await createTextNote(space, note) : null;

  await space.write((tx) => tx.delete(scanPages).where(inArray(scanPages.id, pageIds)));
  const emptyPageNumbers = pageTexts.flatMap((pageText, index) =>
    language && pageText === '' ? [index + 1] : [],
  );
  return { itemId, noteId, text, emptyPageNumbers };
}
