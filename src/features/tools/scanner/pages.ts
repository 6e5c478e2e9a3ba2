/** The pages of the unsaved scan. */
import { asc, eq, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { sourceOf } from '../../../base/bytes';
import { failure, wasStopped } from '../../../base/failure';
import type { FileReader } from '../../../device/files';
import type { Corners, PageEdit, ScanEngine } from '../../../engines/tool-messages';
import type { Job } from '../../../session/jobs';
import type { Db } from '../../../storage/database';
import { scanPages } from '../../../storage/schema/scanner';
import type { Space } from '../../../storage/space';
import type { FileFailure } from '../../vault';
import { convertToJpeg, receiveOutput, serveJpeg } from '../engine-io';
import { MAX_PAGE_COUNT, toolFailure } from '../failures';
import type { SourceImage } from '../source-images';
import type { Tools } from '../tools';

export type ScanPage = typeof scanPages.$inferSelect;

/** `maxSide` gives about 270 dpi for an A4 page that fills the photo. */
const JPEG_OPTIONS = { maxSide: 3200, quality: 0.95 };

const filterByVisibility = (revealed: boolean) =>
  revealed ? undefined : eq(scanPages.hidden, false);

/** Includes the pages from hidden folders only if `revealed` is true. */
export const listPages = ({ db }: { db: Db }, revealed: boolean): Promise<ScanPage[]> =>
  db
    .select()
    .from(scanPages)
    .where(filterByVisibility(revealed))
    .orderBy(asc(scanPages.position), asc(scanPages.id));

export const getPageEdit = (page: ScanPage): PageEdit =>
  pick(page, ['corners', 'quarterTurns', 'shadowsRemoved']);

export const servePhoto = async <Result>(
  tools: Tools,
  page: ScanPage,
  task: (photoUrl: string) => Promise<Result>,
): Promise<Result> => serveJpeg(tools, await tools.space.blobs.read(page.photoId), task);

const renderPreview = (tools: Tools, engine: ScanEngine, photoUrl: string, edit: PageEdit) =>
  receiveOutput(tools, (outputUrl) => engine.renderPreview(photoUrl, edit, outputUrl));

/** Appends the image in `file` to the scan, cropped to the detected document. */
export async function addPage(
  tools: Tools,
  file: FileReader,
  { hidden = false, signal }: { hidden?: boolean; signal?: AbortSignal } = {},
): Promise<void> {
  const { space, engines } = tools;
  const { bytes: photoJpeg, width, height } = await convertToJpeg(tools, file, JPEG_OPTIONS);
  if ((await space.db.$count(scanPages)) >= MAX_PAGE_COUNT) throw toolFailure('tooManyPages');

  const { edit, previewJpeg } = await engines.scan.runTask(
    (engine) =>
      serveJpeg(tools, photoJpeg, async (photoUrl) => {
        const corners = await engine.detectCorners(photoUrl);
        const edit = { corners, quarterTurns: 0, shadowsRemoved: true };
        return { edit, previewJpeg: await renderPreview(tools, engine, photoUrl, edit) };
      }),
    { signal },
  );
  const photo = await space.blobs.store(sourceOf(photoJpeg));
  const preview = await space.blobs.store(sourceOf(previewJpeg));
  const row = {
    ...edit,
    id: space.newId(),
    position: sql`(select coalesce(max(position), 0) + 1 from ${scanPages})`,
    photoId: photo.id,
    previewId: preview.id,
    width,
    height,
    hidden,
  };
  await space.write((tx) => tx.insert(scanPages).values(row), [photo, preview]);
}

/** Appends as many of `images` as possible, and resolves to those that failed. */
export async function addPages(
  tools: Tools,
  images: SourceImage[],
  { signal, progress }: Job,
): Promise<FileFailure[]> {
  const failures: FileFailure[] = [];
  for (const [index, { name, open, itemId, hidden }] of images.entries()) {
    progress(index / images.length, `${index + 1} of ${images.length}`);
    try {
      await addPage(tools, await open(), { hidden, signal });
    } catch (error) {
      if (wasStopped(error)) throw error;
      failures.push({ name, itemId, error });
    }
  }
  return failures;
}

/** Reads and writes the row inside one engine task, which serializes concurrent edits. */
export const editPage = (
  tools: Tools,
  id: string,
  getChanges: (current: PageEdit) => Partial<PageEdit>,
): Promise<void> =>
  tools.engines.scan.runTask(async (engine) => {
    const { space } = tools;
    const [page] = await space.db.select().from(scanPages).where(eq(scanPages.id, id));
    if (!page) throw failure('gone');
    const edit = { ...getPageEdit(page), ...getChanges(page) };
    const previewJpeg = await servePhoto(tools, page, (photoUrl) =>
      renderPreview(tools, engine, photoUrl, edit),
    );
    const preview = await space.blobs.store(sourceOf(previewJpeg));
    const values = { ...edit, previewId: preview.id };
    await space.write(
      (tx) => tx.update(scanPages).set(values).where(eq(scanPages.id, id)),
      [preview],
    );
  });

export const detectCorners = (tools: Tools, page: ScanPage): Promise<Corners> =>
  tools.engines.scan.runTask((engine) =>
    servePhoto(tools, page, (photoUrl) => engine.detectCorners(photoUrl)),
  );

/** Moves the page `id` to the index of the page `targetId`, and shifts the pages in between. */
export const movePage = (space: Space, id: string, targetId: string): Promise<void> =>
  space.write(async (tx) => {
    const currentIds = (await listPages({ db: tx }, true)).map((page) => page.id);
    const reorderedIds = currentIds.filter((pageId) => pageId !== id);
    reorderedIds.splice(currentIds.indexOf(targetId), 0, id);
    for (const [position, pageId] of reorderedIds.entries())
      await tx.update(scanPages).set({ position }).where(eq(scanPages.id, pageId));
  });

export async function deletePage(space: Space, id: string): Promise<void> {
  await space.write((tx) => tx.delete(scanPages).where(eq(scanPages.id, id)));
}

/** Deletes the pages that `listPages` returns for `revealed`. */
export async function discardScan(space: Space, revealed: boolean): Promise<void> {
  await space.write((tx) => tx.delete(scanPages).where(filterByVisibility(revealed)));
}
