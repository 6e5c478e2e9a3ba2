import { createNodePhone } from '../../../dev/stand-ins/node/phone';
import { DAY } from '../../../src/base/calendar';
import { closing } from '../../../src/base/closing';

/** Opens the space of `pin` from Node, as of noon yesterday, for `work`. The preview must be locked. */
export function withNodeSession(dataDirectory, pin, work) {
  const frozenAt = new Date().setUTCHours(12) - DAY;
  const phone = createNodePhone(dataDirectory, { frozenAt, state: { timeZone: 'UTC' } });
  return closing(phone.unlock(pin), (session) => work({ phone, ...session }));
}
