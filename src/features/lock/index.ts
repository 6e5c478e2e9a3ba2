export { readDisplay } from './calculator/display';
export { CLEARED, press, typedPin, type Calculator, type Key } from './calculator/keys';
export { nextGuessAt } from './guesses';
export { IDLE_MINUTES, readIdleMinutes, saveIdleMinutes } from './idle';
export { mendInstall, type SetupChoices } from './install';
export {
  clearIntruders,
  collectIntruders,
  countIntruders,
  deleteIntruder,
  listIntruders,
  type IntruderEvent,
} from './intruders';
export { lockMachine } from './machine';
export { isPin, PIN_LENGTH, pinFailure, requireDuressPin } from './pin';
export { changePin, duressPinStatus, removeDuressPin, setDuressPin } from './pin-changes';
export { changeProtections, type Protections } from './protections';
export { reenter, unlock } from './unlocking';
