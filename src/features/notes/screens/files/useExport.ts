import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import { exportNotes, type NoteFormat } from '../..';
import { counted } from '../../../../base/format';
import { runExportJob } from '../../../../session/export-job';
import { useDevice } from '../../../../shell/phone';
import { useSession } from '../../../../shell/session';
import { useDialogs } from '../../../../ui';
import { useBatchReport } from './useBatchReport';

/** Returns a function that asks for a format and a directory, calls `onStart`, and exports `ids`. */
export function useExport(): (ids: string[], onStart?: () => void) => Promise<void> {
  const { pickers } = useDevice();
  const session = useSession();
  const dialogs = useDialogs();
  const showReport = useBatchReport();

  return async (ids, onStart) => {
    const format = await dialogs.choose<NoteFormat>({
      title: `Export ${counted(ids.length, 'note')}`,
      message: 'The files are not encrypted. Any voice clips go with them, as WAV files.',
      options: [
        { value: 'md', icon: FileCode, label: 'Markdown', detail: 'Keeps the formatting.' },
        { value: 'txt', icon: FileText, label: 'Plain text', detail: 'Opens anywhere.' },
      ],
    });
    if (!format) return;
    const output = await runExportJob(session, pickers, 'Exporting notes', (directory, job) => {
      onStart?.();
      return exportNotes(session.space, ids, directory, format, job);
    });
    if (!output) return;
    const { exportedCount, failures } = output.result;
    await showReport({
      summary: `${counted(exportedCount, 'note')} exported to ${output.directoryName}`,
      failureTitle: `${counted(failures.length, 'note')} not exported`,
      failures,
    });
  };
}
