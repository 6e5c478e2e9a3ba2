import FolderLock from 'lucide-react-native/icons/folder-lock';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { decodeImageFile, getGalleryImages, getVaultImages, type SourceImage } from '../..';
import type { ScannedCode } from '../../../../engines/tool-messages';
import { releaseAll } from '../../../../session/picks';
import { useDevice } from '../../../../shell/phone';
import { useServices } from '../../../../shell/services';
import { useSession } from '../../../../shell/session';
import { Button, Screen, useDialogs } from '../../../../ui';
import { useErrorBanner } from '../useErrorBanner';
import { useTools } from '../useTools';
import { CodeCard } from './CodeCard';
import { LiveScanner } from './LiveScanner';

export function ScanTab({ tabs }: { tabs: ReactNode }) {
  const tools = useTools();
  const { jobs } = useSession();
  const { pickers } = useDevice();
  const dialogs = useDialogs();
  const { runAction, errorBanner } = useErrorBanner();
  const { pickVaultFiles } = useServices();
  const [codes, setCodes] = useState<ScannedCode[]>([]);

  async function scanFirstImage([image]: SourceImage[]) {
    if (!image) return;
    const decodedCodes = await jobs.run('Looking for a code', async (job) =>
      decodeImageFile(tools, await image.open(), job),
    );
    if (decodedCodes.length > 0) setCodes(decodedCodes);
    else dialogs.toast('No QR code was found in that picture.', { failed: true });
  }

  async function scanGalleryImage() {
    const files = await pickers.gallery({ multiple: false, videos: false });
    await scanFirstImage(getGalleryImages(files)).finally(() => releaseAll(files));
  }

  async function scanVaultImage() {
    const ids = await pickVaultFiles({
      title: 'Scan a picture',
      multiple: false,
      photosOnly: true,
    });
    await scanFirstImage(await getVaultImages(tools.space, ids));
  }

  const openSourceMenu = () =>
    dialogs.menu('Scan a picture', [
      { label: 'From the gallery', icon: Images, onPress: () => runAction(scanGalleryImage) },
      { label: 'From the vault', icon: FolderLock, onPress: () => runAction(scanVaultImage) },
    ]);

  if (codes.length > 0) {
    return (
      <Screen
        title="QR"
        top={tabs}
        footer={<Button label="Scan another" onPress={() => setCodes([])} />}
      >
        {codes.map((code) => (
          <CodeCard key={code.text} {...code} />
        ))}
      </Screen>
    );
  }
  return (
    <Screen
      title="QR"
      top={
        <>
          {tabs}
          {errorBanner}
        </>
      }
      scroll={false}
      footer={
        <Button kind="secondary" label="Scan a picture" icon={Images} onPress={openSourceMenu} />
      }
    >
      <LiveScanner onDecode={setCodes} />
    </Screen>
  );
}
