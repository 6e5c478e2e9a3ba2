import { expect, PIN } from './test';

export { DURESS_PIN } from '../../../dev/driver';

const KEY_LABELS = { '+': 'Plus', '=': 'Equals' };

/** Presses the calculator's `keys` in one round trip. */
export const calculate = (app, keys) =>
  app.button('Equals').evaluate(
    async (equalsKey, labels) => {
      const buttons = [...equalsKey.closest('main').querySelectorAll('button')];
      for (const label of labels) {
        buttons.find((button) => (button.ariaLabel ?? button.textContent) === label).click();
        // React renders in a microtask.
        await Promise.resolve();
      }
    },
    Array.from(keys, (key) => KEY_LABELS[key] ?? key),
  );

export const display = (app) => app.page.getByRole('status');

export const confirm = (app, pin = PIN) => app.enterPin(pin, 'Confirm');

export async function guessWrong(app, times) {
  for (let guess = 0; guess < times; guess++) {
    await app.enterPin('0000', 'Unlock');
    await expect(app.text(/wrong PIN/i)).toBeVisible();
  }
}

export const lock = (app) => app.tap('Lock');

/** A `beforeEach` hook that makes the page's PBKDF2 run one iteration. Node cannot unlock the result. */
export const reducePbkdf2Iterations = ({ page }) =>
  page.addInitScript(() => {
    const deriveBits = crypto.subtle?.deriveBits.bind(crypto.subtle);
    // A sandboxed frame has no Web Crypto.
    if (!deriveBits) return;
    crypto.subtle.deriveBits = (algorithm, ...rest) =>
      deriveBits({ ...algorithm, iterations: 1 }, ...rest);
  });

export const phoneShows = (app, state) => expect.poll(app.phoneState).toMatchObject(state);
