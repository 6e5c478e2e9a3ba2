import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Table from 'lucide-react-native/icons/table';
import { toUtf8 } from '../../../base/bytes';
import { daysUpTo, today } from '../../../base/calendar';
import type { ByteSink } from '../../../device/files';
import { runExportJob } from '../../../session/export-job';
import type { Job } from '../../../session/jobs';
import { useDevice, useFormats } from '../../../shell/phone';
import { useSession } from '../../../shell/session';
import { openOutbox } from '../../../storage/outbox';
import { useDialogs } from '../../../ui';
import { renderHealthReport } from '../export/report';
import { writeCsv } from '../export/tables';
import type { Profile } from '../profiles';
import type { Topic } from '../topics';
import { SPANS } from './chart/ChartCard';

const TABLES: [Topic, string][] = [
  ['expenses', 'Expenses'],
  ['health', 'Readings'],
  ['medications', 'Dose log'],
  ['habits', 'Habits'],
];

export function useExportMenu() {
  const session = useSession();
  const { space } = session;
  const { pickers, locale, clock } = useDevice();
  const formats = useFormats();
  const dialogs = useDialogs();

  async function exportFile(
    name: string,
    mime: string,
    writeContent: (sink: ByteSink, job: Job) => Promise<void>,
  ) {
    const output = await runExportJob(session, pickers, 'Exporting', async (directory, job) =>
      (await openOutbox(directory))(name, mime, (sink) => writeContent(sink, job)),
    );
    if (output) dialogs.toast(`Saved “${output.result.name}” to ${output.directoryName}`);
  }

  async function exportReport(profile: Profile) {
    const days = await dialogs.choose({ title: 'Report on the last', options: SPANS });
    if (!days) return;
    const range = daysUpTo(today(clock), days);
    await exportFile(`Health report ${range.to} ${profile.name}.html`, 'text/html', async (sink) =>
      sink.write(toUtf8(await renderHealthReport(space, profile, range, { locale, formats }))),
    );
  }

  const exportCsv = (profile: Profile, topic: Topic, name: string) =>
    exportFile(`${name} ${today(clock)} ${profile.name}.csv`, 'text/csv', (sink, job) =>
      writeCsv(space, profile.id, topic, sink, job),
    );

  return async (profile: Profile, inUse: Record<Topic, boolean>): Promise<void> => {
    const options = TABLES.filter(([topic]) => inUse[topic]).map(([topic, name]) => ({
      label: `${name} as CSV`,
      icon: Table,
      value: () => exportCsv(profile, topic, name),
    }));
    if (inUse.health || inUse.medications)
      options.unshift({
        label: 'Report for a doctor',
        icon: Stethoscope,
        value: () => exportReport(profile),
      });
    const chosen = await dialogs.choose({
      title: `Export for ${profile.name}`,
      message: 'The file is not encrypted. Anyone who gets it can read it.',
      options,
    });
    await chosen?.();
  };
}
