import { useState } from 'react';
import { pinFailure } from '..';
import { sentenceFor } from '../../../base/failure';
import type { PinQuestion } from './PinPage';

export interface NewPin {
  title: string;
  message: string;
  /** Throws for a PIN that is not worth typing twice. */
  check?: (pin: string) => void;
  /** If this fails, its sentence is shown and the choice starts again. */
  save: (pin: string) => unknown;
}

/** Asks for a new PIN, and then for the same one again. */
export function useNewPin({ title, message, check, save }: NewPin) {
  const [first, setFirst] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);

  async function onSubmit(pin: string) {
    setError(null);
    try {
      check?.(pin);
      if (first === null) return setFirst(pin);
      if (pin !== first) throw pinFailure('mismatch');
      setBusy(true);
      await save(pin);
    } catch (failure) {
      setError(sentenceFor(failure));
      setFirst(null);
    }
    setBusy(false);
  }

  const words =
    first === null
      ? { title, message }
      : { title: 'Enter it again', message: 'Type the same digits once more, to be sure of them.' };
  const question: PinQuestion = { ...words, action: 'Continue', error, busy, onSubmit };
  return { question, startAgain: first === null ? null : () => setFirst(null) };
}
