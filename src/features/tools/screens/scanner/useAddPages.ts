import Camera from 'lucide-react-native/icons/camera';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Images from 'lucide-react-native/icons/images';
import { addPages, getGalleryImages, getVaultImages, type SourceImage } from '../..';
import { counted } from '../../../../base/format';
import { useDevice } from '../../../../shell/phone';
import { definePick } from '../../../../shell/picking';
import { failureLines } from '../../../../shell/reports';
import { useAppNavigation } from '../../../../shell/routes';
import { useServices } from '../../../../shell/services';
import { useSession, useSpace } from '../../../../shell/session';
import { useDialogs } from '../../../../ui';
import { redactFailures } from '../../../vault';
import { useTools } from '../useTools';

const GalleryPick = definePick('scanner');

function useAddImages() {
  const tools = useTools();
  const session = useSession();
  const dialogs = useDialogs();

  return async (images: SourceImage[]) => {
    const failures = await session.jobs.run('Adding pages', (job) => addPages(tools, images, job));
    if (failures.length === 0) return;
    await dialogs.tell({
      title: `${counted(failures.length, 'picture')} not added`,
      message: failureLines(await redactFailures(session, failures)),
    });
  };
}

export function useReceivePages(): void {
  const addImages = useAddImages();
  GalleryPick.useReceive((files) => addImages(getGalleryImages(files)));
}

export function useAddPagesMenu(): () => Promise<void> {
  const { pickers } = useDevice();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const sendPick = GalleryPick.useSend();
  const space = useSpace();
  const { pickVaultFiles } = useServices();
  const addImages = useAddImages();

  async function addVaultImages() {
    const ids = await pickVaultFiles({ title: 'Choose pages', multiple: true, photosOnly: true });
    await addImages(await getVaultImages(space, ids));
  }

  return () =>
    dialogs.menu('Add pages', [
      { label: 'Use the camera', icon: Camera, onPress: () => navigation.navigate('ScanCamera') },
      {
        label: 'From the gallery',
        icon: Images,
        onPress: () => sendPick(pickers.gallery({ multiple: true, videos: false })),
      },
      { label: 'From the vault', icon: FolderLock, onPress: addVaultImages },
    ]);
}
