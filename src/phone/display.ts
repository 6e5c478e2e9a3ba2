import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { system } from '../../modules/toolkit-system';
import { createQueue } from '../base/queue';
import type { Display } from '../device/system';

const AWAKE_TAG = 'job';
const FULL_BLUR = 1;

const inTurn = createQueue();

async function blockCaptureOnIos(on: boolean) {
  // Not linked on Android. There it watches for screenshots, which makes the system announce the
  // app by its real name over the calculator.
  const capture = await import('expo-screen-capture');
  await capture.disableAppSwitcherProtectionAsync();
  if (!on) return capture.allowScreenCaptureAsync();
  await capture.enableAppSwitcherProtectionAsync(FULL_BLUR);
  await capture.preventScreenCaptureAsync();
}

export const display: Display = {
  keepAwake: (on) => (on ? activateKeepAwakeAsync(AWAKE_TAG) : deactivateKeepAwake(AWAKE_TAG)),
  blockCapture: (on) =>
    Platform.OS === 'ios' ? inTurn(() => blockCaptureOnIos(on)) : system.setWindowSecure(on),
};
