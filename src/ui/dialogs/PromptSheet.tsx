import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { sentenceFor } from '../../base/failure';
import { Button } from '../Button';
import { TextField } from '../fields';
import { Sheet } from './Sheet';

export interface Prompt {
  title: string;
  message?: string;
  label: string;
  initial?: string;
  action: string;
  /** If this fails, its sentence stands beside the field and the text stays. */
  save: (text: string) => unknown;
}

export function PromptSheet({
  prompt,
  close,
}: {
  prompt: Prompt;
  close: (text: string | null) => void;
}) {
  const [text, setText] = useState(prompt.initial ?? '');
  const [error, setError] = useState<string | null>(null);
  const saving = useRef(false);
  // If the keyboard stays open, Android sends no event that would lift this sheet above it.
  const [wasKeyboardVisible] = useState(() => Keyboard.isVisible());

  async function submit() {
    if (saving.current) return;
    saving.current = true;
    try {
      await prompt.save(text);
      close(text);
    } catch (failure) {
      setError(sentenceFor(failure));
      saving.current = false;
    }
  }

  return (
    <Sheet
      title={prompt.title}
      message={prompt.message}
      buttons={
        <>
          <Button grow kind="secondary" label="Cancel" onPress={() => close(null)} />
          <Button grow label={prompt.action} onPress={submit} />
        </>
      }
    >
      <TextField
        autoFocus={!wasKeyboardVisible}
        selectTextOnFocus
        label={prompt.label}
        value={text}
        onChangeText={setText}
        onSubmit={submit}
        error={error}
      />
    </Sheet>
  );
}
