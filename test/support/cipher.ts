import { nodeCipher } from '../../dev/stand-ins/node/cipher';

/** Runs 1/1000 of the PBKDF2 iterations. A test that needs all of them uses `nodeCipher` instead. */
export const lowIterationCipher = {
  ...nodeCipher,
  pbkdf2: (secret, salt, iterations) => nodeCipher.pbkdf2(secret, salt, iterations / 1000),
};
