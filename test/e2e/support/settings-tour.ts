import { calculate, confirm, guessWrong, lock, phoneShows } from './protection';
import { expect, MARKER } from './test';

/** The space's PIN after the tour. */
export const TOUR_PIN = '7777';
const PASSPHRASE = 'seven owls read the tide tables';

async function toggleProtection({ app, captureScreen }, name, checked) {
  await app.role('switch', name).click();
  await confirm(app, TOUR_PIN);
  await captureScreen(app.page.getByRole('switch', { name, checked }));
}

async function openDuressSettings({ app, captureScreen }) {
  await app.tap(/^Duress PIN/);
  await confirm(app, TOUR_PIN);
  await captureScreen(app.heading(/duress PIN/));
}

/** The steps that follow a tap on each button of Settings, by the start of its label. */
const STEPS_BY_LABEL = {
  async 'Change PIN'({ app, captureScreen, initialPin }) {
    await captureScreen(app.button('Confirm'));
    await confirm(app, initialPin);
    await captureScreen(app.heading('Choose a new PIN'));
    await app.choosePin(TOUR_PIN);
    await captureScreen(app.text('PIN changed'));
  },
  async 'Lock when idle'({ app, captureScreen }) {
    await captureScreen(app.button('After 60 minutes'));
    await app.tap('After 60 minutes');
    await confirm(app, TOUR_PIN);
    await captureScreen(app.button('Lock when idle After 60 minutes'));
  },
  async 'Extra protection'(tour) {
    const { app, captureScreen } = tour;
    await openDuressSettings(tour);
    await app.choosePin('5555');
    await openDuressSettings(tour);
    await app.tap(/^Change duress PIN/);
    await app.choosePin('6666');
    await toggleProtection(tour, /^Intruder capture/, true);
    await toggleProtection(tour, /^Calculator disguise/, true);
    await phoneShows(app, { disguised: true });

    for (const pin of ['6666', TOUR_PIN]) {
      await lock(app);
      await calculate(app, `${pin}=`);
      await expect(app.heading('Home')).toBeVisible();
    }
    await app.tap('Settings', /^Extra protection/);
    await toggleProtection(tour, /^Calculator disguise/, false);
    await toggleProtection(tour, /^Intruder capture/, false);
    await openDuressSettings(tour);
    await app.tap('Remove duress PIN', 'Delete the decoy');
    await captureScreen(app.text('Duress PIN removed'));
  },
  async 'Intruder log'({ app, captureScreen }) {
    await captureScreen(app.heading('No events'));
    await lock(app);
    await guessWrong(app, 3);
    await app.unlock(TOUR_PIN);
    await app.tap('Settings', /^Intruder log/);
    await captureScreen(app.text('3 wrong PINs'));
    await app.tap('Delete all');
    await confirm(app, TOUR_PIN);
    await captureScreen(app.heading('No events'));
  },
  async 'Export a backup'(tour) {
    const { app, captureScreen } = tour;
    await app.field('Passphrase').fill(PASSPHRASE);
    await app.field('Passphrase again').fill(PASSPHRASE);
    await app.tap('Back up', ...TOUR_PIN);
    tour.backupFile = await app.download('Confirm');
    await captureScreen(app.heading('Backup done'));
    await app.tap('OK');
  },
  async 'Restore a backup'({ app, captureScreen, backupFile }) {
    await app.pick('Choose file', { [backupFile.name]: backupFile.bytes });
    await app.field('Passphrase').fill(PASSPHRASE);
    await app.tap('Restore');
    await captureScreen(app.button('OK'));
    await app.tap('OK');
  },
  async 'Rename Me'({ app, captureScreen }) {
    await app.field('Name').fill(MARKER);
    await app.field('Name').press('Enter');
    await captureScreen(app.button(`Rename ${MARKER}`));
  },
  async 'Add profile'({ app, captureScreen }) {
    await app.field('Name').fill('Mum');
    await app.field('Name').press('Enter');
    await app.tap('Delete Mum');
    await captureScreen(app.button('Delete profile'));
    await app.tap('Delete profile');
    await expect(app.button('Delete Mum')).toBeHidden();
  },
  async 'Get a model'({ app, captureScreen }) {
    await captureScreen(app.button('Download'));
    await app.tap('Download', /^Wi-Fi only/);
    await expect(app.button('Send')).toBeVisible();
    await app.tap('Back', /^Delete model/);
    await captureScreen(app.heading('Delete the model?'));
    await app.tap('Delete');
    await captureScreen(app.button(/^Get a model/));
  },
  async 'Language packs'({ app, captureScreen }) {
    await captureScreen(app.role('switch', /^Spanish/));
    await app.role('switch', /^Spanish/).click();
    await captureScreen(app.page.getByRole('switch', { checked: false }));
  },
  async Trash({ app, captureScreen }) {
    await captureScreen(app.heading('Trash is empty'));
  },
  async 'Licence and source'({ app, captureScreen }) {
    await app.tap('Read the licence');
    await captureScreen(app.heading('AGPL-3.0'));
    await app.tap('Close');
  },
};

/** Like `app.tap`, without Playwright's wait for a stable layout, which costs several frames a tap. */
async function dispatchClicks(page, labels) {
  for (const name of labels)
    await page.getByRole('button', { name, exact: true, disabled: false }).dispatchEvent('click');
}

/** Starts on Home, performs every action in Settings, and returns the ARIA snapshot of each screen. */
export async function runSettingsTour(driver, initialPin) {
  const app = { ...driver, tap: (...labels) => dispatchClicks(driver.page, labels) };
  const snapshots = [];
  async function captureScreen(readyLocator) {
    await readyLocator.waitFor();
    // The backup status is the last value that the Settings screen loads.
    await expect(app.text(/^Last backup:\s*$/)).toBeHidden();
    const snapshot = await app.page.locator('main').ariaSnapshot();
    // Removes toasts, because whether one is still visible depends on the machine's speed.
    snapshots.push(snapshot.replace(/\n *- status.*/g, ''));
  }

  await app.tap('Settings');
  const labels = ['Back', 'Lock', ...Object.keys(STEPS_BY_LABEL)];
  await expect(app.page.getByRole('button'), 'buttons in the tour').toHaveCount(labels.length);
  await expect(app.page.getByRole('switch'), 'switches outside the tour').toHaveCount(0);

  const tour = { app, captureScreen, initialPin };
  for (const [label, runSteps] of Object.entries(STEPS_BY_LABEL)) {
    await app.tap(new RegExp(`^${label}`));
    await runSteps(tour);
    if (await app.heading('Settings').isVisible()) continue;
    await app.goHome();
    await app.tap('Settings');
  }
  return snapshots;
}
