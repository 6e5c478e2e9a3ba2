/** Runs a library's synchronous call at once, so that a throw becomes a rejection. */
export const promised = <Result>(work: () => Result): Promise<Result> =>
  new Promise((resolve) => resolve(work()));
