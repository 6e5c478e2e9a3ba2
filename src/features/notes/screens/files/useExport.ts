import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import { exportNotes, type NoteFormat } from '../..';
import { counted } from '../../../../base/format';
import { useDevice } from '../../../../shell/phone';
import { useSession } from '../../../../shell/session';
import { useDialogs } from '../../../../ui';
import { useBatchReport } from './useBatchReport';

/** Returns a function that asks for a format and a directory, calls `onStart`, and exports `ids`. */
export function useExport(): (ids: string[], onStart?: () => void) => Promise<void> {
  const { pickers } = useDevice();
  const { space, jobs } = useSession();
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
    const outputDirectory = format && (await pickers.folder());
    if (!outputDirectory) return;
    onStart?.();
    const { exportedCount, failures } = await jobs.run('Exporting notes', (job) =>
      exportNotes(space, ids, outputDirectory, format, job),
    );
    await showReport({
      summary: `${counted(exportedCount, 'note')} exported to ${outputDirectory.name}`,
      failureTitle: `${counted(failures.length, 'note')} not exported`,
      failures,
    });
  };
}
