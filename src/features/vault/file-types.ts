import type { ByteSource } from '../../device/files';
import type { vaultItems } from '../../storage/schema/vault';

export type FileType = Pick<typeof vaultItems.$inferSelect, 'kind' | 'mime'>;

/** How the files that the viewer can show begin, as Latin-1 text. */
const SIGNATURES: [RegExp, string][] = [
  [/^\xff\xd8\xff/, 'image/jpeg'],
  [/^\x89PNG\r\n/, 'image/png'],
  [/^GIF8[79]a/, 'image/gif'],
  [/^RIFF.{4}WEBP/s, 'image/webp'],
  [/^BM.{4}\0{4}/s, 'image/bmp'],
  [/^.{4}ftypavi[fs]/s, 'image/avif'],
  [/^.{4}ftyp(?:he[iv][cxms]|m[is]f1)/s, 'image/heic'],
  [/^.{4}ftypM4[ABP]/s, 'audio/mp4'],
  [/^.{4}ftypcrx/s, 'application/octet-stream'],
  [/^\0.{3}(?:ftypqt|moov|wide)/s, 'video/quicktime'],
  [/^\0.{3}ftyp/s, 'video/mp4'],
  [/^.E\xdf\xa3/s, 'video/webm'],
  // Readers accept a little rubbish in front of a PDF, and some mail programs put it there.
  [/(?:^\W*|\n)%PDF-\d/, 'application/pdf'],
];

function kindOf(mime: string): FileType['kind'] {
  if (mime.startsWith('image/')) return 'photo';
  if (mime.startsWith('video/')) return 'video';
  return mime === 'application/pdf' ? 'pdf' : 'file';
}

/** Tells a file's type by its content, since its name can say anything. */
export async function typeOf(source: ByteSource): Promise<FileType> {
  const start = String.fromCharCode(...(await source.read(0, 256)));
  const mime =
    SIGNATURES.find(([signature]) => signature.test(start))?.[1] ?? 'application/octet-stream';
  return { kind: kindOf(mime), mime };
}
