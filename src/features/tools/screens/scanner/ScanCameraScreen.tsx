import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { addPage } from '../..';
import { sourceOf } from '../../../../base/bytes';
import { counted } from '../../../../base/format';
import type { Bytes } from '../../../../device/bytes';
import { PhotoCamera } from '../../../../shell/camera';
import type { ScreenProps } from '../../../../shell/routes';
import { useSession } from '../../../../shell/session';
import { Button, Column, radius, Screen, useTheme } from '../../../../ui';
import { useScanPages, useTools } from '../useTools';
import { BlobImage } from './BlobImage';

export function ScanCameraScreen({ navigation }: ScreenProps<'ScanCamera'>) {
  const { color } = useTheme();
  const tools = useTools();
  const { jobs } = useSession();
  const pages = useScanPages() ?? [];
  const lastPage = pages.at(-1);
  const [isAdding, setIsAdding] = useState(false);

  function addPhoto(jpeg: Bytes) {
    setIsAdding(true);
    return jobs.run(null, () => addPage(tools, sourceOf(jpeg))).finally(() => setIsAdding(false));
  }

  return (
    <Screen
      title={lastPage ? counted(pages.length, 'page') : 'Scan a page'}
      scroll={false}
      actions={lastPage && <Button kind="plain" label="Done" onPress={() => navigation.goBack()} />}
    >
      <PhotoCamera
        onPhoto={addPhoto}
        aside={
          isAdding ? (
            <ActivityIndicator aria-label="Finding the edges" color={color.accent} />
          ) : (
            lastPage && (
              <Column style={[styles.thumbnail, { backgroundColor: color.fill }]}>
                <BlobImage blobId={lastPage.previewId} label="The last page" />
              </Column>
            )
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 54, height: 72, borderRadius: radius.sm, overflow: 'hidden' },
});
