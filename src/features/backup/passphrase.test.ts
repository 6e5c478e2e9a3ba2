import { beforeAll, describe, expect, test } from 'vitest';
import { checkPassphrase, loadStrengthEstimator } from '.';

describe('checkPassphrase', () => {
  test('accepts 12 characters', () => {
    expect(checkPassphrase({ passphrase: 'twelve chars', confirmation: 'twelve chars' })).toEqual(
      {},
    );
  });

  test.each([
    ['11 letters', 'eleven char'],
    ['11 surrogate pairs', '🔑'.repeat(11)],
    ['11 decomposed accents', 'é'.normalize('NFD').repeat(11)],
    ['trailing spaces', `a${' '.repeat(12)}`],
  ])('rejects %s as too short', (_name, passphrase) => {
    expect(checkPassphrase({ passphrase, confirmation: passphrase })).toHaveProperty('passphrase');
  });

  test('rejects a confirmation that differs', () => {
    const draft = { passphrase: 'twelve chars', confirmation: 'Twelve chars' };
    expect(checkPassphrase(draft)).toHaveProperty('confirmation');
  });
});

describe('strength estimator', () => {
  let getScore;
  beforeAll(async () => {
    getScore = await loadStrengthEstimator();
  });

  test.each([
    ['password1234', 0],
    ['qwertyuiopasdfghjkl', 0],
    ['a'.repeat(40), 0],
    ['interview minister', 0],
    ['plywood cactus unsaid', 1],
    ['plywood cactus unsaid gondola', 2],
    ['plywood cactus unsaid gondola oxidize', 3],
    ['k7#Qv9!xT2m$Lw4zRb8&', 3],
  ])('scores %j as %i', (passphrase, expectedScore) => {
    expect(getScore(passphrase)).toBe(expectedScore);
  });
});
