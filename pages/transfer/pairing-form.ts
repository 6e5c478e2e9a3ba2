import { sentenceFor } from '../../src/base/failure';
import { newName } from '../../src/crypto/keys';
import { webCrypto } from '../web-crypto';
import { pairWithPhone, type CallRpc, type Transport } from './client';
import { isCodeWord, parseCode, validateCode } from './code-entry';
import { queryElement } from './dom';

/** A random id by which the phone recognizes this tab after a reload. No key is ever stored. */
function getClientId(): string {
  const newId = newName(webCrypto);
  try {
    const clientId = sessionStorage.getItem('clientId') ?? newId;
    sessionStorage.setItem('clientId', clientId);
    return clientId;
  } catch {
    // Access throws if the browser blocks site data.
    return newId;
  }
}

/** Handles the pairing form, and resolves once the phone has accepted a code. */
export function waitForPairing(transport: Transport): Promise<CallRpc> {
  const form = queryElement<HTMLFormElement>('#pairing');
  const input = queryElement<HTMLInputElement>('input', form);
  const button = queryElement<HTMLButtonElement>('button', form);
  const clientId = getClientId();

  function setError(message: string | null) {
    queryElement('#error').textContent = message;
    input.ariaInvalid = String(message !== null);
  }

  function setBusy(isBusy: boolean) {
    button.disabled = isBusy;
    button.textContent = isBusy ? 'Connecting…' : 'Connect';
  }

  function renderWords() {
    const words = parseCode(input.value);
    const incompleteIndex = /\p{L}$/u.test(input.value) ? words.length - 1 : -1;
    form.querySelectorAll('li').forEach((item, index) => {
      const word = words[index] ?? '';
      const isComplete = word !== '' && index !== incompleteIndex;
      item.textContent = word;
      item.classList.toggle('valid', isCodeWord(word));
      item.classList.toggle('invalid', isComplete && !isCodeWord(word));
    });
    setError(null);
  }

  async function submitCode(code: string[]): Promise<CallRpc> {
    setBusy(true);
    const callRpc = await pairWithPhone(transport, clientId, code).finally(() => setBusy(false));
    // Keeps the code out of the browser's session restore.
    form.reset();
    form.remove();
    return callRpc;
  }

  input.addEventListener('input', renderWords);
  return new Promise((resolve) => {
    form.addEventListener('submit', (event) => {
      event.preventDefault();
      const code = parseCode(input.value);
      const validationError = validateCode(code);
      setError(validationError);
      if (validationError === null)
        submitCode(code).then(resolve, (error: unknown) => setError(sentenceFor(error)));
    });
  });
}
