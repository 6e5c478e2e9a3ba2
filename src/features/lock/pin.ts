import { defineFailures } from '../../base/failure';

export const PIN_LENGTH = { min: 4, max: 12 };

export const pinFailure = defineFailures({
  notAPin: `A PIN has ${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits.`,
  mismatch: 'The two PINs did not match. Start again.',
  ownPin: 'That is your PIN already. Choose a different one.',
  takenPin: 'That PIN opens a decoy. Choose a different one.',
  slotLost: 'The phone’s key store did not return the key. Nothing was changed.',
});

/** A PIN is text, so that leading zeros count. */
export const isPin = (text: string): boolean =>
  /^\d+$/.test(text) && text.length >= PIN_LENGTH.min && text.length <= PIN_LENGTH.max;

export function requirePin(text: string): void {
  if (!isPin(text)) throw pinFailure('notAPin');
}

export function requireDuressPin(text: string, pin: string): void {
  requirePin(text);
  if (text === pin) throw pinFailure('ownPin');
}
