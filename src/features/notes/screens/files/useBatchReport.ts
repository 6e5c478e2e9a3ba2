import { failureLines } from '../../../../shell/reports';
import { useDialogs } from '../../../../ui';

interface BatchReport {
  summary: string;
  failureTitle: string;
  failures: Parameters<typeof failureLines>[0];
}

/** Returns a function that shows `summary` in a toast, or a dialog if there are `failures`. */
export function useBatchReport(): (report: BatchReport) => Promise<void> {
  const dialogs = useDialogs();
  return async ({ summary, failureTitle, failures }) => {
    if (failures.length === 0) return dialogs.toast(summary);
    await dialogs.tell({
      title: failureTitle,
      message: `${failureLines(failures)}\n\n${summary}.`,
    });
  };
}
