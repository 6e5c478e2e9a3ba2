export { createCertificate } from './certificate';
export { transferMachine, type EndReason } from './machine';
export { MAX_WRONG_CODES } from './pairing';
export { selectVisibleUploads, type TransferStore } from './store';
export { IDLE_TIMEOUT_MINUTES } from './watchers';
