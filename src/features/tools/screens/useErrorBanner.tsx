import { useState } from 'react';
import { sentenceFor, wasStopped } from '../../../base/failure';
import { Banner } from '../../../ui';

/** Shows the error of an action in a banner, because engine errors are too long for a toast. */
export function useErrorBanner() {
  const [message, setMessage] = useState<string | null>(null);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    setMessage(null);
    try {
      await action();
    } catch (error) {
      if (!wasStopped(error)) setMessage(sentenceFor(error));
    }
  }

  return { runAction, errorBanner: message !== null && <Banner kind="danger" message={message} /> };
}
