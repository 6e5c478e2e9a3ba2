import { expect, type Locator, type Page } from '@playwright/test';
import which from 'which';
import type { PreviewPhone } from './stand-ins/browser/device';

declare const phone: PreviewPhone;

export const PIN = '4821';
export const DURESS_PIN = '9035';

/** The Chromium on this computer. Playwright's own is used only if there is none. */
export const chromiumOptions = {
  executablePath:
    process.env.CHROMIUM ??
    [
      // The headless shell uses less CPU than the full browser.
      'chromium-headless-shell',
      'chromium',
      'chromium-browser',
      'google-chrome',
      '/Applications/Chromium.app/Contents/MacOS/Chromium',
    ]
      .map((name) => which.sync(name, { nothrow: true }))
      .find((path) => path !== null),
  args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
};

type Files = string[] | Record<string, string | Buffer>;

interface Protections {
  duressPin?: string;
  disguise?: boolean;
  capture?: boolean;
}

export type Driver = ReturnType<typeof driverFor>;

/** Uses the preview as its owner would, for the browser tests, the benchmarks and the screenshots. */
export function driverFor(page: Page) {
  const role = (name: Parameters<Page['getByRole']>[0], label: string | RegExp): Locator =>
    page.getByRole(name, { name: label, exact: true });
  const button = (label: string | RegExp) => role('button', label);
  const heading = (label: string | RegExp) => role('heading', label);

  /** Taps buttons, one after another. */
  async function tap(...labels: (string | RegExp)[]) {
    for (const label of labels) await button(label).click();
  }

  async function enterPin(pin: string, action: string) {
    // One round trip for all digits, since a Playwright click costs several frames.
    await button(action).evaluate((submitKey, digits) => {
      const keys = Array.from(submitKey.parentElement?.children ?? []) as HTMLElement[];
      for (const digit of digits) keys.find((key) => key.textContent === digit)?.click();
    }, pin);
    await tap(action);
  }

  async function choosePin(pin: string) {
    await enterPin(pin, 'Continue');
    await enterPin(pin, 'Continue');
  }

  async function startSetup(way: string, pin: string) {
    await role('checkbox', 'I am 18 or older').click();
    await tap(way);
    await choosePin(pin);
  }

  return {
    page,
    role,
    button,
    heading,
    tap,
    enterPin,
    /** Enters a new PIN twice. */
    choosePin,
    field: (label: string) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input, textarea'))
        .filter({ visible: true }),
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),

    async setUp(pin = PIN, { duressPin, disguise, capture }: Protections = {}) {
      await startSetup('Continue', pin);
      if (duressPin) {
        await role('switch', /^Duress PIN/).click();
        await choosePin(duressPin);
      }
      if (disguise) await role('switch', /^Calculator disguise/).click();
      if (capture) await role('switch', /^Intruder capture/).click();
      await tap('Finish');
      await expect(heading('Home')).toBeVisible();
    },
    /** Sets the app up as far as the screen that restores a backup. */
    setUpToRestore: (pin = PIN) => startSetup('Restore a backup', pin),
    async unlock(pin = PIN) {
      await enterPin(pin, 'Unlock');
      await expect(heading('Home')).toBeVisible();
    },
    async goHome() {
      await expect(async () => {
        if (!(await heading('Home').isVisible())) await button('Back').click({ timeout: 1000 });
        expect(await heading('Home').isVisible()).toBe(true);
      }).toPass({ intervals: [50] });
    },
    /** Taps a button that opens the system's picker, and picks these paths, or these names with this content. */
    async pick(label: string | RegExp, files: Files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(label)]);
      await chooser.setFiles(
        Array.isArray(files)
          ? files
          : Object.entries(files).map(([name, content]) => ({
              name,
              mimeType: '',
              buffer: Buffer.from(content),
            })),
      );
    },
    /** Taps a button that writes one file into the picked folder, and returns that file. */
    async download(label: string | RegExp) {
      const [download] = await Promise.all([page.waitForEvent('download'), tap(label)]);
      return {
        name: download.suggestedFilename(),
        bytes: Buffer.concat(await (await download.createReadStream()).toArray()),
      };
    },

    /** Kills the app and starts it again. */
    restart: () => page.reload(),
    advance: (milliseconds: number) => page.evaluate((step) => phone.advance(step), milliseconds),
    /** Sends the app to the background, lets time pass, and brings it back. */
    leaveFor: (milliseconds: number) =>
      page.evaluate((step) => {
        phone.setAppState('background');
        phone.advance(step);
        phone.setAppState('active');
      }, milliseconds),
    setPermission: (...change: Parameters<PreviewPhone['setPermission']>) =>
      page.evaluate((args) => phone.setPermission(...args), change),
    phoneState: () => page.evaluate(() => phone.state.getState()),
    setPhoneState: (fields: Partial<ReturnType<PreviewPhone['state']['getState']>>) =>
      page.evaluate((next) => phone.state.setState(next), fields),
    pointCameraAt: (picture: Buffer) =>
      page.evaluate(
        (url) => phone.cameraPicture.setState(url),
        `data:image/png;base64,${picture.toString('base64')}`,
      ),
  };
}
