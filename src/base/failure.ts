/**
 * An expected failure. Code tells failures apart by `code`; `message` is the sentence for the owner.
 * Make them with `defineFailures`.
 */
export class Failure<Code extends string = string> extends Error {
  readonly code: Code;

  constructor(code: Code, sentence: string) {
    super(sentence);
    this.code = code;
  }
}

/** The expected failure behind an error, also where a library has wrapped it in its own. */
export function failureIn(error: unknown): Failure | null {
  if (error instanceof Failure) return error as Failure;
  return error instanceof Error ? failureIn(error.cause) : null;
}

/** Declares a module's failures and their sentences in one table, and returns their constructor. */
export function defineFailures<Code extends string>(sentences: Record<Code, string>) {
  return Object.assign((code: Code) => new Failure(code, sentences[code]), {
    is: (error: unknown, code: Code): boolean => failureIn(error)?.code === code,
  });
}

/** The failures that any feature can meet. */
export const failure = defineFailures({
  cancelled: 'Cancelled.',
  locked: 'The app was locked.',
  damaged: 'This item is damaged and cannot be opened.',
  unreadable: 'The file could not be read.',
  diskFull: 'There is not enough free space. Free some up and try again.',
  newerVersion: 'This data comes from a newer version of the app. Update the app to open it.',
  keyStore: 'The phone’s key store did not save the key. Nothing was changed.',
  gone: 'This item no longer exists.',
});

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw failure('cancelled');
}

/** Whether work ended because the owner or a lock stopped it, which needs no message. */
export const wasStopped = (error: unknown): boolean =>
  failure.is(error, 'cancelled') || failure.is(error, 'locked');

/** The sentence to show. An unexpected error's own text stays hidden: it may quote private data. */
export const sentenceFor = (error: unknown): string =>
  failureIn(error)?.message ?? 'Something went wrong. Please try again.';
