import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { format } from 'node:util';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { App } from '../../../src/app/App';
import { PIN, SAFE_AREA_INSETS, SEEDED_DATA_DIRECTORY, WINDOW_FRAME } from './constants';
import { createTestDevice } from './device';
import { layOutNewViews } from './layout';

const WAIT_OPTIONS = { timeout: 15_000, interval: 10 };

/** Caused by react-native-zoom-toolkit, and harmless. */
const EXPECTED_WARNING = '[Reanimated] Dependencies should only be used on the web';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'toolkit-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

// React reports a render error to the console even when an error boundary catches it.
const consoleMessages = [];
beforeAll(() => {
  for (const method of ['error', 'warn'])
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
});
afterEach(() => {
  const messages = consoleMessages.splice(0);
  expect(messages.filter((message) => !message.startsWith(EXPECTED_WARNING))).toEqual([]);
});

const queryNativeViews = (type) => screen.container.queryAll((node) => node.type === type);

export const createEmptyDevice = () =>
  createTestDevice(mkdtempSync(join(temporaryDirectory, 'data-')));

export function createSeededDevice() {
  const dataDirectory = mkdtempSync(join(temporaryDirectory, 'data-'));
  cpSync(SEEDED_DATA_DIRECTORY, dataDirectory, { recursive: true });
  return createTestDevice(dataDirectory);
}

export async function renderRoot(element) {
  await render(element);
  const [safeAreaProvider] = queryNativeViews('RNCSafeAreaProvider');
  const nativeEvent = { insets: SAFE_AREA_INSETS, frame: WINDOW_FRAME };
  await fireEvent(safeAreaProvider, 'insetsChange', { nativeEvent });
}

export const launchApp = (device) => renderRoot(<App device={device} />);

export async function launchUnlockedApp() {
  await launchApp(createSeededDevice());
  await pressElements(...PIN, 'Unlock');
  await waitForRoute('Home');
}

/** Waits for an accessible element with this label or text, and returns the last match. */
export const findElement = (name) =>
  waitFor(() => {
    layOutNewViews();
    const element = screen.queryAllByLabelText(name).at(-1) ?? screen.queryAllByText(name).at(-1);
    if (!element) throw new Error(`Route ${getRouteName()} has no element named ${name}`);
    return element;
  }, WAIT_OPTIONS);

export async function pressElements(...names) {
  for (const name of names) await fireEvent.press(await findElement(name));
}

export const getStackDepth = () => queryNativeViews('RNSScreen').length;

export const getActiveScreen = () => queryNativeViews('RNSScreen').at(-1);

/** A screen's id is its route key, which has the form `NAME-RANDOM_ID`. */
export const getRouteName = () => getActiveScreen()?.props.screenId.split('-')[0];

export const waitForRoute = (name) =>
  waitFor(() => expect(getRouteName()).toBe(name), WAIT_OPTIONS);

export const pressHardwareBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

export const navigateBack = () =>
  Platform.OS === 'android' ? pressHardwareBack() : pressElements('Back');

/** Navigates back, and answers the Scanner's question about its unsaved pages. */
export async function leaveScreen() {
  const routeName = getRouteName();
  await navigateBack();
  if (routeName === 'Scanner') await pressElements('Keep for later');
}

export async function returnToHome() {
  for (let depth = getStackDepth(); depth > 1; depth--) await leaveScreen();
}
