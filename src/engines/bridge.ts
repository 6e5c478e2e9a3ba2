import { createBirpc } from 'birpc';
import { Failure } from '../base/failure';

/** `JSON.stringify` drops an error's class and message, so a `Failure` is sent in this form. */
interface SerializedFailure {
  failure: [code: string, message: string];
}

const serializeFailure = (_key: string, value: unknown) =>
  value instanceof Failure ? { failure: [value.code, value.message] } : value;

const reviveFailure = (_key: string, value: unknown) =>
  value instanceof Object && 'failure' in value
    ? new Failure(...(value as SerializedFailure).failure)
    : value;

/** Two-way RPC between the app and a page. Arguments and results must be JSON-serializable. */
export function createBridge<Remote extends object, Local extends object>(
  local: Local,
  post: (message: string) => void,
) {
  let handleMessage: (message: string) => void;
  const remote = createBirpc<Remote, Local>(local, {
    post,
    on: (listener) => (handleMessage = listener),
    serialize: (message) => JSON.stringify(message, serializeFailure),
    deserialize: (message: string): unknown => JSON.parse(message, reviveFailure),
    timeout: -1,
  });
  return {
    remote: remote as Remote,
    receive: (message: string) => handleMessage(message),
    /** Rejects all pending calls with `reason`. */
    close: (reason: Error) => remote.$close(reason),
  };
}
