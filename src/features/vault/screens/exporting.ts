import FileIcon from 'lucide-react-native/icons/file';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {
  canClean,
  exportItems,
  findItems,
  redactFailures,
  type ExportMode,
  type VaultItem,
} from '..';
import { counted, listed } from '../../../base/format';
import { runExportJob } from '../../../session/export-job';
import { useDevice } from '../../../shell/phone';
import { failureLines } from '../../../shell/reports';
import { useSession, useSpace } from '../../../shell/session';
import { useVault } from '../../../shell/vault';
import { useDialogs } from '../../../ui';

const staysIn = (items: VaultItem[]) =>
  `Metadata such as a place, a device or an author cannot be removed from:\n${listed(
    items.map((item) => item.name),
    5,
  )}`;

export function useAskExportMode(): (itemIds: string[]) => Promise<ExportMode | null> {
  const space = useSpace();
  const dialogs = useDialogs();
  return async (itemIds) => {
    const items = await findItems(space, itemIds, true);
    const unclean = items.filter((item) => !canClean(item));
    const title = `Send ${counted(items.length, 'file')} out of the vault`;
    if (unclean.length === items.length) {
      return (await dialogs.confirm({ title, message: staysIn(unclean), action: 'Continue' }))
        ? 'original'
        : null;
    }
    return dialogs.choose<ExportMode>({
      title,
      message: unclean.length > 0 ? staysIn(unclean) : undefined,
      options: [
        {
          value: 'clean',
          icon: MapPinOff,
          label: 'Without metadata',
          detail: 'Photos lose their location, time and device. Their names stay.',
        },
        {
          value: 'original',
          icon: FileIcon,
          label: 'Original',
          detail: 'Byte for byte as imported.',
        },
      ],
    });
  };
}

export function useExport(): (ids: string[], onStart?: () => void) => Promise<void> {
  const { pickers } = useDevice();
  const session = useSession();
  const vault = useVault();
  const dialogs = useDialogs();
  const askMode = useAskExportMode();

  return async (ids, onStart) => {
    const mode = await askMode(ids);
    if (!mode) return;
    const output = await runExportJob(session, pickers, 'Exporting', async (directory, job) => {
      onStart?.();
      return exportItems(vault, await findItems(session.space, ids, true), directory, mode, job);
    });
    if (!output) return;
    const { exported, failed } = output.result;
    const summary = `${counted(exported, 'file')} exported to ${output.directoryName}`;
    if (failed.length === 0) dialogs.toast(summary);
    else
      await dialogs.tell({
        title: `${counted(failed.length, 'file')} not exported`,
        message: `${failureLines(await redactFailures(session, failed))}\n\n${summary}.`,
      });
  };
}
