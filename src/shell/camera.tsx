import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bytes } from '../device/bytes';
import type { ViewfinderHandle, ViewfinderProps } from '../device/views';
import {
  Center,
  Column,
  EmptyState,
  IconButton,
  radius,
  Row,
  spacing,
  Touchable,
  useTheme,
} from '../ui';
import { usePermission } from './permission';
import { useDevice } from './phone';

/** The live camera, or what stands in its way. `children` are shown beneath it while it runs. */
export function LiveCamera({
  children,
  ...viewfinder
}: Omit<ViewfinderProps, 'onError'> & { children?: ReactNode }) {
  const { Viewfinder } = useDevice().views;
  const { color } = useTheme();
  const { status, request } = usePermission('camera');
  const [failed, setFailed] = useState(false);

  if (!status) return null;
  if (status !== 'granted') {
    return (
      <EmptyState
        icon={Camera}
        title="Allow the camera"
        message="Pictures stay in this app, and never reach the gallery."
        action={{ label: status === 'denied' ? 'Open settings' : 'Allow camera', onPress: request }}
      />
    );
  }
  if (failed) {
    return (
      <EmptyState
        icon={CameraOff}
        tint="grey"
        title="The camera did not start"
        message="Another app may be using it."
        action={{ label: 'Try again', onPress: () => setFailed(false) }}
      />
    );
  }
  return (
    <Column grow>
      <View style={[styles.viewfinder, { backgroundColor: color.media }]}>
        <Viewfinder {...viewfinder} onError={() => setFailed(true)} />
      </View>
      {children}
    </Column>
  );
}

interface PhotoCameraProps {
  onPhoto: (jpeg: Bytes) => unknown;
  /** Shown beside the shutter. */
  aside?: ReactNode;
}

/** The camera with a shutter. Photos go to memory only. */
export function PhotoCamera({ onPhoto, aside }: PhotoCameraProps) {
  const { color } = useTheme();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [facing, setFacing] = useState<ViewfinderProps['facing']>('back');
  const [ready, setReady] = useState(false);

  async function shoot() {
    if (viewfinder.current) await onPhoto(await viewfinder.current.takePhoto());
  }

  return (
    <LiveCamera ref={viewfinder} facing={facing} onReady={() => setReady(true)}>
      <Row padding="lg">
        <Center grow>{aside}</Center>
        <Touchable
          aria-label="Take photo"
          disabled={!ready}
          onPress={shoot}
          style={[styles.shutter, { borderColor: color.accent }]}
        >
          <View style={[styles.shutterCore, { backgroundColor: color.accent }]} />
        </Touchable>
        <Center grow>
          <IconButton
            label="Switch camera"
            icon={SwitchCamera}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </Center>
      </Row>
    </LiveCamera>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    marginHorizontal: spacing.lg,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  shutter: {
    width: 72,
    height: 72,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.full,
  },
  shutterCore: { flex: 1, borderRadius: radius.full },
});
