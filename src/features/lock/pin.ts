export const PIN_LENGTH = { min: 4, max: 12 };

/** A PIN is text, so that leading zeros count. */
export const isPin = (text: string): boolean =>
  /^\d+$/.test(text) && text.length >= PIN_LENGTH.min && text.length <= PIN_LENGTH.max;
