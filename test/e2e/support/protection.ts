import { expect, PIN } from './test';

export { DURESS_PIN } from '../../../dev/driver';

const KEY_LABELS = {
  '+': 'Plus',
  '-': 'Minus',
  '*': 'Multiply',
  '/': 'Divide',
  '=': 'Equals',
  '.': 'Decimal point',
  '%': 'Percent',
  '±': 'Change sign',
  C: 'All clear',
};

export const calculate = (app, keys) =>
  app.tap(...Array.from(keys, (key) => KEY_LABELS[key] ?? key));

export const display = (app) => app.page.getByRole('status');

export const confirm = (app, pin = PIN) => app.enterPin(pin, 'Confirm');

export async function guessWrong(app, times) {
  for (let guess = 0; guess < times; guess++) {
    await app.enterPin('0000', 'Unlock');
    await expect(app.text(/wrong PIN/i)).toBeVisible();
  }
}

export const lock = (app) => app.tap('Lock');

export const phoneShows = (app, state) => expect.poll(app.phoneState).toMatchObject(state);
