import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Table from 'lucide-react-native/icons/table';
import { toUtf8 } from '../../../base/bytes';
import { daysUpTo, today } from '../../../base/calendar';
import type { ByteSink } from '../../../device/files';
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
  const { space, jobs } = useSession();
  const { pickers, locale, clock } = useDevice();
  const formats = useFormats();
  const dialogs = useDialogs();

  async function save(
    name: string,
    mime: string,
    fill: (sink: ByteSink, job: Job) => Promise<void>,
  ) {
    const folder = await pickers.folder();
    if (!folder) return;
    const file = await jobs.run('Exporting', async (job) =>
      (await openOutbox(folder))(name, mime, (sink) => fill(sink, job)),
    );
    dialogs.toast(`Saved “${file.name}” to ${folder.name}`);
  }

  async function report(profile: Profile) {
    const days = await dialogs.choose({ title: 'Report on the last', options: SPANS });
    if (!days) return;
    const range = daysUpTo(today(clock), days);
    await save(`Health report ${range.to} ${profile.name}.html`, 'text/html', async (sink) =>
      sink.write(toUtf8(await renderHealthReport(space, profile, range, { locale, formats }))),
    );
  }

  const table = (profile: Profile, topic: Topic, name: string) =>
    save(`${name} ${today(clock)} ${profile.name}.csv`, 'text/csv', (sink, job) =>
      writeCsv(space, profile.id, topic, sink, job),
    );

  return async (profile: Profile, inUse: Record<Topic, boolean>): Promise<void> => {
    const options = TABLES.filter(([topic]) => inUse[topic]).map(([topic, name]) => ({
      label: `${name} as CSV`,
      icon: Table,
      value: () => table(profile, topic, name),
    }));
    if (inUse.health || inUse.medications)
      options.unshift({
        label: 'Report for a doctor',
        icon: Stethoscope,
        value: () => report(profile),
      });
    const chosen = await dialogs.choose({
      title: `Export for ${profile.name}`,
      message: 'The file is not encrypted. Anyone who gets it can read it.',
      options,
    });
    await chosen?.();
  };
}
