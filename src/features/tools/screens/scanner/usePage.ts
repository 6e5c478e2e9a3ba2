import { useLeaveWhen } from '../../../../shell/leaving';
import { useScanPages } from '../useTools';

/** Returns the page `id` of the scan, and navigates back when it is deleted or hidden. */
export function usePage(id: string) {
  const pages = useScanPages();
  const page = pages?.find((candidate) => candidate.id === id);
  useLeaveWhen(pages !== undefined && !page);
  return { page, title: pages && page ? `Page ${pages.indexOf(page) + 1} of ${pages.length}` : '' };
}
