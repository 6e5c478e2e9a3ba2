import Camera from 'lucide-react-native/icons/camera';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Trash from 'lucide-react-native/icons/trash';
import { createFaceJpeg, findVaultFaces, type ContactDraft, type FaceUpdate } from '..';
import { failure } from '../../../base/failure';
import type { Bytes } from '../../../device/bytes';
import { PhotoCamera } from '../../../shell/camera';
import { useLive } from '../../../shell/live';
import { useDevice } from '../../../shell/phone';
import { useServices } from '../../../shell/services';
import { useRevealed } from '../../../shell/session';
import { Button, Sheet, spacing, Text, Touchable, useDialogs } from '../../../ui';
import { Avatar } from './Avatar';

interface PhotoPickerProps extends Pick<ContactDraft, 'name' | 'face'> {
  savedBlobId?: string | null;
  onChange: (face: FaceUpdate) => void;
}

export function PhotoPicker({ name, face, savedBlobId, onChange }: PhotoPickerProps) {
  const { images } = useDevice();
  const { pickVaultFiles } = useServices();
  const dialogs = useDialogs();
  const pickedItemId = face?.itemId ?? '';
  const vaultFaces = useLive(findVaultFaces, [pickedItemId], useRevealed());
  const blobId = face ? vaultFaces?.get(pickedItemId) : savedBlobId;
  const hasPhoto = Boolean(face?.jpeg ?? blobId);

  async function pickVaultPhoto() {
    const [itemId] = await pickVaultFiles({
      title: 'Choose a photo',
      multiple: false,
      photosOnly: true,
    });
    if (itemId) onChange({ itemId });
  }

  async function capturePhoto() {
    const photo = await dialogs.open<Bytes>((close) => (
      <Sheet
        title="Take a photo"
        scroll={false}
        buttons={<Button grow kind="secondary" label="Cancel" onPress={() => close(null)} />}
      >
        <PhotoCamera onPhoto={close} />
      </Sheet>
    ));
    if (!photo) return;
    const jpeg = await createFaceJpeg(images, photo);
    if (!jpeg) throw failure('unreadable');
    onChange({ jpeg });
  }

  const openMenu = () =>
    dialogs.menu('Photo', [
      { label: 'From the vault', icon: FolderLock, onPress: pickVaultPhoto },
      { label: 'Take a photo', icon: Camera, onPress: capturePhoto },
      hasPhoto && {
        label: 'Remove photo',
        icon: Trash,
        destructive: true,
        onPress: () => onChange({}),
      },
    ]);

  return (
    <Touchable
      onPress={openMenu}
      style={{ alignSelf: 'center', alignItems: 'center', gap: spacing.sm }}
    >
      <Avatar name={name} blobId={blobId} jpeg={face?.jpeg} size={88} />
      <Text variant="label" tone="accent">
        {hasPhoto ? 'Change photo' : 'Add photo'}
      </Text>
    </Touchable>
  );
}
