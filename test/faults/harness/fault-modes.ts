import { noop } from 'es-toolkit';

const isWrite = (operation) => operation.isWrite;

const isRead = (operation) => !operation.isWrite && operation.method !== 'close';

const isCommit = ({ method, args }) =>
  method === 'rename' || method === 'set' || (method === 'exec' && args[0] === 'commit');

function needsFreeSpace({ port, method, args, openArgs, isWrite }) {
  if (port === 'sql') return isWrite && !args[0].startsWith('begin');
  if (port === 'keyStore') return method === 'set';
  return ['create', 'openWrite', 'write', 'sync'].includes(method) && openArgs[1] !== 'overwrite';
}

/** Rejects with `code`. A file write first stores half of its bytes. */
async function failOperation({ target, method, args: [bytes] }, code) {
  if (method === 'write') await target.write(bytes.subarray(0, bytes.length / 2));
  throw new Error(code);
}

async function executeOnFullDisk(operation, execute) {
  if (operation.method === 'freeBytes') return 0;
  if (!needsFreeSpace(operation)) return execute();
  // expo-secure-store resolves even when its write to disk fails.
  if (operation.port === 'keyStore') return undefined;
  // SQLite can roll back the whole transaction on SQLITE_FULL.
  if (operation.port === 'sql') await operation.target.exec('rollback').catch(noop);
  return failOperation(operation, 'ENOSPC');
}

const executeNormally = (_operation, execute) => execute();

const kill = {
  appliesTo: isWrite,
  atFault: (operation) => failOperation(operation, 'SIGKILL'),
  afterFault: () => Promise.reject(new Error('SIGKILL')),
  isFatal: true,
};

/**
 * - `appliesTo` selects the operations that are fault points.
 * - `atFault` replaces the operation at the fault point, and `afterFault` every later one.
 * - `isFatal` means that the process does not survive the fault.
 */
export const FAULT_MODES = {
  kill,
  /** A kill that also discards all file data that was not synced. */
  powerLoss: kill,
  diskFull: {
    appliesTo: needsFreeSpace,
    atFault: executeOnFullDisk,
    afterFault: executeOnFullDisk,
    isFatal: false,
  },
  writeError: {
    appliesTo: isWrite,
    atFault: (operation) => failOperation(operation, 'EIO'),
    afterFault: executeNormally,
    isFatal: false,
  },
  readError: {
    appliesTo: isRead,
    atFault: (operation) => failOperation(operation, 'EIO'),
    afterFault: executeNormally,
    isFatal: false,
  },
  /** The commit takes effect, but is reported as failed. */
  commitError: {
    appliesTo: isCommit,
    atFault: (operation, execute) => execute().then(() => failOperation(operation, 'EIO')),
    afterFault: executeNormally,
    isFatal: false,
  },
};

/** Creates an interceptor that injects a fault of `mode` at its fault point number `pointIndex`. */
export function createFaultInjector(mode, pointIndex) {
  const { appliesTo, atFault, afterFault } = FAULT_MODES[mode];
  let pointCount = 0;
  const hasTriggered = () => pointCount > pointIndex;

  function intercept(operation, execute) {
    // The operating system releases handles after any fault, including a kill.
    if (operation.method === 'close') return execute();
    if (hasTriggered()) return afterFault(operation, execute);
    if (appliesTo(operation)) pointCount++;
    return hasTriggered() ? atFault(operation, execute) : execute();
  }

  return { intercept, hasTriggered };
}
