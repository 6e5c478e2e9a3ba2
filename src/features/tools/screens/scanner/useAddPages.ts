import Camera from 'lucide-react-native/icons/camera';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Images from 'lucide-react-native/icons/images';
import { addPage } from '../..';
import { wasStopped } from '../../../../base/failure';
import { counted } from '../../../../base/format';
import { useDevice } from '../../../../shell/phone';
import { definePick } from '../../../../shell/picking';
import { failureLines } from '../../../../shell/reports';
import { useAppNavigation } from '../../../../shell/routes';
import { useSession } from '../../../../shell/session';
import { useDialogs } from '../../../../ui';
import { usePickVaultImages, type PickedImage } from '../usePickVaultImages';
import { useTools } from '../useTools';

const GalleryPick = definePick('scanner');

function useAddImages() {
  const tools = useTools();
  const { jobs } = useSession();
  const dialogs = useDialogs();

  return async (images: PickedImage[]) => {
    const failures: { name: string; error: unknown }[] = [];
    await jobs.run('Adding pages', async ({ signal, progress }) => {
      for (const [index, { name, open, hidden }] of images.entries()) {
        progress(index / images.length, `${index + 1} of ${images.length}`);
        try {
          await addPage(tools, await open(), { hidden, signal });
        } catch (error) {
          if (wasStopped(error)) throw error;
          failures.push({ name, error });
        }
      }
    });
    if (failures.length > 0) {
      await dialogs.tell({
        title: `${counted(failures.length, 'picture')} not added`,
        message: failureLines(failures),
      });
    }
  };
}

export const useReceivePages = () => GalleryPick.useReceive(useAddImages());

export function useAddPagesMenu(): () => Promise<void> {
  const { pickers } = useDevice();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const sendPick = GalleryPick.useSend();
  const pickVaultImages = usePickVaultImages();
  const addImages = useAddImages();
  return () =>
    dialogs.menu('Add pages', [
      { label: 'Use the camera', icon: Camera, onPress: () => navigation.navigate('ScanCamera') },
      {
        label: 'From the gallery',
        icon: Images,
        onPress: () => sendPick(pickers.gallery({ multiple: true, videos: false })),
      },
      {
        label: 'From the vault',
        icon: FolderLock,
        onPress: () => pickVaultImages({ title: 'Choose pages', multiple: true }).then(addImages),
      },
    ]);
}
