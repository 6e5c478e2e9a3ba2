/** One file holds every test, because Jest loads React Native and the app again for each file. */
import { cleanup, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SelfTest } from '../../dev/self-test/SelfTest';
import { FACES } from '../../src/app/Locked';
import { screens } from '../../src/app/Unlocked';
import { setUp } from '../../src/features/lock/install';
import keyStoreContract from '../contracts/key-store.contract';
import {
  createEmptyDevice,
  createSeededDevice,
  findElement,
  getActiveScreen,
  getRouteName,
  getStackDepth,
  launchApp,
  launchUnlockedApp,
  leaveScreen,
  navigateBack,
  pressElements,
  pressHardwareBack,
  renderRoot,
  returnToHome,
  waitForRoute,
} from './support/app';
import { KEYBOARD_HEIGHT, PIN, SAFE_AREA_INSETS } from './support/constants';
import {
  getAncestors,
  getStyle,
  hasKeyboardPadding,
  hideKeyboard,
  isSafeAreaView,
  listContentOutside,
  showKeyboard,
} from './support/layout';
import { ROUTES } from './support/routes';

async function createDisguisedDevice() {
  const device = createEmptyDevice();
  await setUp(device, { pin: PIN, duressPin: null, disguise: true, capture: false });
  return device;
}

const LOCKED_ROUTES = {
  Setup: createEmptyDevice,
  Lock: createSeededDevice,
  Calculator: createDisguisedDevice,
};

const queryByRole = (role) => screen.container.queryAll(({ props }) => props.role === role).at(-1);

function throwError() {
  throw new Error('Injected fault');
}

afterEach(hideKeyboard);

test('every route is covered', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(screens.map(([name]) => name).sort());
  expect(Object.keys(LOCKED_ROUTES).sort()).toEqual(Object.keys(FACES).sort());
});

describe('the locked app', () => {
  afterEach(cleanup);

  test.each(Object.keys(LOCKED_ROUTES))('%s renders inside the safe area', async (routeName) => {
    await launchApp(await LOCKED_ROUTES[routeName]());
    await waitForRoute(routeName);
    expect(listContentOutside(getActiveScreen(), isSafeAreaView)).toEqual([]);
  });

  test('Back returns to the previous step of Setup', async () => {
    await launchApp(createEmptyDevice());
    await pressElements('I am 18 or older', 'Continue');
    await findElement('Choose a PIN');
    await navigateBack();
    expect(await findElement('I am 18 or older')).toBeOnTheScreen();
  });

  test('blocks screen capture even if it has no window at the first render', async () => {
    const device = createSeededDevice();
    const blockCapture = jest.fn(async () => {}).mockRejectedValueOnce(new Error('No window'));
    await launchApp({ ...device, display: { ...device.display, blockCapture } });
    await waitForRoute('Lock');
    expect(blockCapture.mock.calls).toEqual([[true], [true]]);
  });
});

test('unmounting the unlocked app closes its database', async () => {
  const device = createSeededDevice();
  const openConnection = jest.spyOn(device.sql, 'open');
  await launchApp(device);
  await pressElements(...PIN, 'Unlock');
  await waitForRoute('Home');
  const closeConnection = jest.spyOn(await openConnection.mock.results[0].value, 'close');
  await cleanup();
  await waitFor(() => expect(closeConnection).toHaveBeenCalled(), { timeout: 15_000 });
});

describe('an error outside any screen', () => {
  const ERROR_TITLE = 'This screen could not be shown';

  // React logs the error that the boundary catches.
  beforeEach(() => console.error.mockImplementationOnce(() => {}));
  afterEach(cleanup);

  test('at launch is shown, and Try again starts the app', async () => {
    const device = createEmptyDevice();
    jest.spyOn(device.display, 'blockCapture').mockImplementationOnce(throwError);
    await launchApp(device);
    await findElement(ERROR_TITLE);
    await pressElements('Try again');
    expect(await findElement('I am 18 or older')).toBeOnTheScreen();
  });

  test('in the unlocked app is replaced by the calculator at a lock', async () => {
    const device = await createDisguisedDevice();
    await launchApp(device);
    await pressElements(...PIN, 'Equals', 'Settings');
    device.lifecycle.onBack = throwError;
    await pressElements('Change PIN');
    await findElement(ERROR_TITLE);
    await pressElements('Lock');
    expect(await findElement('Equals')).toBeOnTheScreen();
  });
});

describe('the unlocked app', () => {
  beforeAll(launchUnlockedApp);
  afterAll(async () => {
    await pressElements('Lock');
    await waitForRoute('Lock');
    await cleanup();
  });

  describe.each(Object.entries(ROUTES))('%s', (routeName, { path, loaded }) => {
    beforeAll(async () => {
      await pressElements(...path);
      await waitForRoute(routeName);
      await findElement(loaded);
    });
    afterAll(returnToHome);

    test('renders inside the safe area', () => {
      expect(listContentOutside(getActiveScreen(), isSafeAreaView)).toEqual([]);
    });

    test('has a Lock button', () => {
      expect(within(getActiveScreen()).getByLabelText('Lock')).toBeOnTheScreen();
    });

    test('avoids the keyboard', async () => {
      expect(listContentOutside(getActiveScreen(), hasKeyboardPadding)).not.toEqual([]);
      await showKeyboard();
      expect(listContentOutside(getActiveScreen(), hasKeyboardPadding)).toEqual([]);
    });

    test('is popped by Back, unless it is the root', async () => {
      const expectedDepth = Math.max(getStackDepth() - 1, 1);
      if (routeName === 'Home') await pressHardwareBack();
      else await leaveScreen();
      expect(getStackDepth()).toBe(expectedDepth);
    });
  });

  test('no ancestor of the stack is flattened, if hiding it would reattach the screens', () => {
    const hideableViews = getAncestors(getActiveScreen()).filter(
      ({ type, props }) => type === 'View' && 'aria-hidden' in props,
    );
    expect(hideableViews.map(({ props }) => props.collapsable)).toEqual([false, false]);
  });

  describe('a form', () => {
    beforeEach(() => pressElements(...ROUTES.Hint.path));
    afterEach(returnToHome);

    test('with unsaved changes is popped only after confirmation', async () => {
      await fireEvent.changeText(await findElement('Site'), 'Changed');
      await navigateBack();
      expect(getRouteName()).toBe('Hint');
      await pressElements('Discard');
      expect(getRouteName()).toBe('Hints');
    });

    test('shows a toast above a keyboard that is already open', async () => {
      await findElement('Copy hint');
      await showKeyboard();
      await pressElements('Copy hint');
      await findElement(/^Copied/);
      expect(getStyle(queryByRole('status')).marginBottom).toBeGreaterThan(KEYBOARD_HEIGHT);
    });
  });

  describe('a sheet', () => {
    beforeAll(() => pressElements(...ROUTES.ContactGroups.path));
    beforeEach(() => pressElements('Rename Family'));
    afterEach(async () => {
      if (queryByRole('dialog')) await pressElements('Cancel');
    });
    afterAll(returnToHome);

    test('is padded by the bottom inset', () => {
      expect(getStyle(queryByRole('dialog')).paddingBottom).toBe(SAFE_AREA_INSETS.bottom);
    });

    test('avoids the keyboard', async () => {
      await showKeyboard();
      expect(listContentOutside(queryByRole('dialog'), hasKeyboardPadding)).toEqual([]);
    });

    test('does not take the focus from a keyboard that is already open', async () => {
      await pressElements('Cancel');
      await showKeyboard();
      await pressElements('Rename Family');
      expect(screen.getByDisplayValue('Family').props.autoFocus).toBe(false);
    });

    test('is dismissed without popping its screen', async () => {
      await (Platform.OS === 'android' ? pressHardwareBack() : pressElements('Cancel'));
      expect(queryByRole('dialog')).toBeUndefined();
      expect(getRouteName()).toBe('ContactGroups');
    });
  });
});

describe('the self-test', () => {
  const testCount = Object.keys(keyStoreContract.tests).length;

  afterEach(cleanup);

  async function runSelfTest(device) {
    await renderRoot(<SelfTest device={device} contracts={[keyStoreContract]} />);
    await pressElements('Run all');
  }

  test('passes a port that satisfies its contract', async () => {
    await runSelfTest(createEmptyDevice());
    expect(await findElement(`${testCount} passed, 0 failed`)).toBeOnTheScreen();
  });

  test('fails a port that violates its contract', async () => {
    const { keyStore } = createEmptyDevice();
    await runSelfTest({ keyStore: { ...keyStore, get: async () => 'wrong value' } });
    expect(await findElement(`0 passed, ${testCount} failed`)).toBeOnTheScreen();
  });
});
