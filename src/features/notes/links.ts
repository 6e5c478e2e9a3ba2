import { noteFailure } from './failures';

const SUPPORTED_URL = /^(?:https?:\/\/|mailto:|tel:)\S/i;
const EMAIL_ADDRESS = /^[^\s@/:]+@[^\s@/:]+$/;
const PHONE_NUMBER = /^\+?\d{3,}$/;
const URL_WITHOUT_SCHEME = /^[^\s/:.]+\.[^\s/:]+(?::\d+)?(?:\/\S*)?$/;

/** Whether `href` may be passed to another app. Links with other schemes are only displayed. */
export const canOpenLink = (href: string): boolean => SUPPORTED_URL.test(href);

/** Converts a typed URL, e-mail address or phone number to an href. Throws `invalidLink` otherwise. */
export function parseLinkInput(input: string): string {
  const text = input.trim();
  if (canOpenLink(text)) return text.replace(/^\w+/, (scheme) => scheme.toLowerCase());
  if (EMAIL_ADDRESS.test(text)) return `mailto:${text}`;
  const digits = text.replace(/[\s()-]/g, '');
  if (PHONE_NUMBER.test(digits)) return `tel:${digits}`;
  if (URL_WITHOUT_SCHEME.test(text)) return `https://${text}`;
  throw noteFailure('invalidLink');
}
