import { useState } from 'react';
import { addFile } from '..';
import { sourceOf } from '../../../base/bytes';
import { datedName } from '../../../base/file-names';
import type { Bytes } from '../../../device/bytes';
import { PhotoCamera } from '../../../shell/camera';
import type { ScreenProps } from '../../../shell/routes';
import { useSession } from '../../../shell/session';
import { useVault } from '../../../shell/vault';
import { Screen, Text } from '../../../ui';

export function CameraScreen({ route }: ScreenProps<'VaultCamera'>) {
  const vault = useVault();
  const { space, jobs } = useSession();
  const [saved, setSaved] = useState(0);

  async function save(jpeg: Bytes) {
    const file = {
      name: `${datedName('Photo', space.clock)}.jpg`,
      folderId: route.params.folderId,
    };
    await jobs.run(null, () => addFile(vault, file, sourceOf(jpeg)));
    setSaved((count) => count + 1);
  }

  return (
    <Screen title="Take a photo" scroll={false}>
      <PhotoCamera
        onPhoto={save}
        aside={
          <Text aria-live="polite" variant="label" tone="muted" figures>
            {saved > 0 && `${saved} saved`}
          </Text>
        }
      />
    </Screen>
  );
}
