import { mapValues } from 'es-toolkit';

const OPEN_METHODS = ['open', 'openRead', 'openWrite', 'create'];
const WRITE_METHODS = [
  'create',
  'makeFolder',
  'openWrite',
  'remove',
  'rename',
  'set',
  'sync',
  'syncFolder',
  'write',
];
const WRITE_STATEMENT =
  /^\s*(?:alter|begin|commit|create|delete|drop|insert|update|pragma user_version =)/i;

const isWriteCall = (method, [statement]) =>
  method === 'exec' || method === 'query'
    ? WRITE_STATEMENT.test(statement)
    : WRITE_METHODS.includes(method);

/**
 * Wraps `target`, and every handle that it opens, so that each method call goes through
 * `intercept(operation, execute)`. `operation.openArgs` are the arguments that opened the handle.
 */
export function interceptPort(port, target, intercept, openArgs = null) {
  return mapValues(target, (member, method) => {
    if (method === 'writer') return interceptPort(port, member, intercept, openArgs);
    if (typeof member !== 'function') return member;
    return async (...args) => {
      const operation = {
        port,
        target,
        method,
        args,
        openArgs: openArgs ?? args,
        isWrite: isWriteCall(method, args),
        opensHandle: OPEN_METHODS.includes(method),
      };
      const result = await intercept(operation, () => member(...args));
      return operation.opensHandle
        ? interceptPort(port, result, intercept, operation.openArgs)
        : result;
    };
  });
}

/** Returns `ports` with the files, key store and SQL ports wrapped by `interceptPort`. */
export const interceptStorage = (ports, intercept) => ({
  ...ports,
  files: interceptPort('files', ports.files, intercept),
  keyStore: interceptPort('keyStore', ports.keyStore, intercept),
  sql: interceptPort('sql', ports.sql, intercept),
});
