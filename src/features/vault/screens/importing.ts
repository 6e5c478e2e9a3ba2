import Camera from 'lucide-react-native/icons/camera';
import Files from 'lucide-react-native/icons/files';
import Images from 'lucide-react-native/icons/images';
import {
  deleteOriginals,
  isFolderConcealed,
  runImportJob,
  verifyImported,
  type ImportedFile,
} from '..';
import { counted, listed } from '../../../base/format';
import { useDevice } from '../../../shell/phone';
import { definePick } from '../../../shell/picking';
import { failureLines } from '../../../shell/reports';
import { useAppNavigation } from '../../../shell/routes';
import { useSession } from '../../../shell/session';
import { useVault } from '../../../shell/vault';
import { useDialogs } from '../../../ui';

const ImportPick = definePick<{ folderId: string | null; fromGallery: boolean }>('vault');

export function useImportMenu(folderId: string | null): () => Promise<void> {
  const { pickers } = useDevice();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const send = ImportPick.useSend();
  return () =>
    dialogs.menu('Import', [
      {
        label: 'From the gallery',
        icon: Images,
        onPress: () =>
          send(pickers.gallery({ multiple: true, videos: true }), { folderId, fromGallery: true }),
      },
      {
        label: 'From files',
        icon: Files,
        onPress: () => send(pickers.files({ multiple: true }), { folderId, fromGallery: false }),
      },
      {
        label: 'Take a photo',
        icon: Camera,
        onPress: () => navigation.navigate('VaultCamera', { folderId }),
      },
    ]);
}

function useOfferToDeleteOriginals() {
  const { pickers } = useDevice();
  const session = useSession();
  const { space, jobs } = session;
  const dialogs = useDialogs();

  return async (files: ImportedFile[], folderId: string | null) => {
    await jobs.run('Checking the copies', (job) => verifyImported(space, files, job));
    const isConfirmed = await dialogs.confirm({
      title: 'Delete the originals?',
      message: `${counted(files.length, 'file')} imported and checked. The gallery still has the originals, unencrypted.`,
      action: 'Delete originals',
      cancel: 'Keep',
      destructive: true,
    });
    if (!isConfirmed) return;
    const remainingNames = await deleteOriginals(pickers, files);
    const remainder = (await isFolderConcealed(session, folderId))
      ? 'They are still in the gallery.'
      : `These are still in the gallery:\n${listed(remainingNames)}`;
    const copiesNotice = 'The gallery’s own trash and any cloud backup may hold copies too.';
    await dialogs.tell(
      remainingNames.length === 0
        ? { title: 'Originals deleted', message: copiesNotice }
        : {
            title: `${counted(remainingNames.length, 'original')} not deleted`,
            message: `The system did not allow it, or they hold more than the imported picture, such as a Live Photo’s motion. ${remainder}\n\n${copiesNotice}`,
          },
    );
  };
}

/** Imports what was picked, whichever screen is showing by then. */
export function Importer() {
  const session = useSession();
  const vault = useVault();
  const dialogs = useDialogs();
  const offerToDeleteOriginals = useOfferToDeleteOriginals();

  ImportPick.useReceive(async (files, { folderId, fromGallery }) => {
    const { imported, failed } = await runImportJob(session, vault, files, folderId);
    const summary =
      imported.length < files.length && failed.length === 0
        ? `${imported.length} of ${counted(files.length, 'file')} imported`
        : `${counted(imported.length, 'file')} imported`;
    if (failed.length > 0) {
      await dialogs.tell({
        title: `${counted(failed.length, 'file')} not imported`,
        message: `${failureLines(failed)}\n\n${summary}.`,
      });
    }
    if (fromGallery && imported.length > 0) await offerToDeleteOriginals(imported, folderId);
    else if (failed.length === 0) dialogs.toast(summary);
  });
  return null;
}
