import { createBirpc } from 'birpc';

/** Calls between the app and a page, each way. Arguments and results must survive JSON. */
export function createBridge<Theirs extends object, Ours extends object>(
  ours: Ours,
  post: (message: string) => void,
) {
  let deliver: (message: string) => void;
  const theirs = createBirpc<Theirs, Ours>(ours, {
    post,
    on: (listener) => (deliver = listener),
    serialize: JSON.stringify,
    deserialize: JSON.parse,
    timeout: -1,
  });
  return {
    theirs: theirs as Theirs,
    receive: (message: string) => deliver(message),
    /** Fails the calls that are still waiting. */
    close: (reason: Error) => theirs.$close(reason),
  };
}
