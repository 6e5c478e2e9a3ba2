import {
  getExactAlarmPermissionsAsync,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { Permission, Permissions, PermissionStatus } from '../device/system';

const CAPTURE_STATUSES = {
  authorized: 'granted',
  'not-determined': 'undecided',
  denied: 'denied',
  restricted: 'denied',
} as const;

interface Kind {
  status(): PermissionStatus | Promise<PermissionStatus>;
  ask?(): Promise<unknown>;
  openSettings?(): Promise<unknown>;
}

const KINDS: Record<Permission, Kind> = {
  camera: {
    status: () => CAPTURE_STATUSES[VisionCamera.cameraPermissionStatus],
    ask: () => VisionCamera.requestCameraPermission(),
  },
  microphone: {
    status: () => CAPTURE_STATUSES[VisionCamera.microphonePermissionStatus],
    ask: () => VisionCamera.requestMicrophonePermission(),
  },
  notifications: {
    async status() {
      const { granted, canAskAgain } = await getPermissionsAsync();
      return granted ? 'granted' : canAskAgain ? 'undecided' : 'denied';
    },
    ask: () => requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  },
  // Android has no question for this, only a page of its settings. iOS always grants it.
  exactAlarms: {
    status: async () => ((await getExactAlarmPermissionsAsync()).granted ? 'granted' : 'denied'),
    openSettings: requestExactAlarmPermissionsAsync,
  },
};

export const permissions: Permissions = {
  status: async (permission) => KINDS[permission].status(),
  async request(permission) {
    const { status, ask } = KINDS[permission];
    if ((await status()) === 'undecided') await ask?.();
    return status();
  },
  async openSettings(permission) {
    await (KINDS[permission].openSettings?.() ?? Linking.openSettings());
  },
};
