import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { parseLinkInput } from '../..';
import { sentenceFor } from '../../../../base/failure';
import { Column, IconButton, TextField } from '../../../../ui';

interface LinkFieldProps {
  initialHref: string;
  /** `href` is null on cancel. */
  onDone: (href: string | null) => void;
}

/** Replaces the toolbar, because a sheet would dismiss the keyboard and cover the selected text. */
export function LinkField({ initialHref, onDone }: LinkFieldProps) {
  const [input, setInput] = useState(initialHref);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function saveLink() {
    try {
      onDone(parseLinkInput(input));
    } catch (error) {
      setErrorMessage(sentenceFor(error));
    }
  }

  return (
    <Column padding="md">
      <TextField
        label="Link address"
        autoFocus
        autoCapitalize="none"
        inputMode="url"
        submitBehavior="submit"
        value={input}
        onChangeText={setInput}
        onSubmit={saveLink}
        error={errorMessage}
        trailing={
          <>
            <IconButton label="Cancel" icon={X} tone="muted" onPress={() => onDone(null)} />
            <IconButton label="Save link" icon={Check} tone="accent" onPress={saveLink} />
          </>
        }
      />
    </Column>
  );
}
