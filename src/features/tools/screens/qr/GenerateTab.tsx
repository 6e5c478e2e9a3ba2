import ImageDown from 'lucide-react-native/icons/image-down';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { saveCode, toolFailure } from '../..';
import { drawQr } from '../../../../base/qr-code';
import { QrPicture } from '../../../../shell/QrCode';
import { useServices } from '../../../../shell/services';
import { useSession } from '../../../../shell/session';
import { Button, EmptyState, Screen, TextField, useDialogs } from '../../../../ui';
import { concealDestination } from '../../../vault';
import { useTools } from '../useTools';

/** Encoding a large code is too slow to run on every keystroke. */
const DEBOUNCE_MS = 200;
/** Of the window height. The whole code then fits between the text field and the footer. */
const CODE_HEIGHT_RATIO = 0.38;

interface GenerateTabProps {
  tabs: ReactNode;
  text: string;
  onChange: (text: string) => void;
  onSaved: (text: string) => void;
}

export function GenerateTab({ tabs, text, onChange, onSaved }: GenerateTabProps) {
  const tools = useTools();
  const session = useSession();
  const { pickVaultFolder } = useServices();
  const { toast } = useDialogs();
  const codeSize = useWindowDimensions().height * CODE_HEIGHT_RATIO;
  const [debouncedText, setDebouncedText] = useState(text);
  const drawing = useMemo(
    () => (debouncedText ? drawQr(debouncedText) : undefined),
    [debouncedText],
  );

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  async function saveToVault() {
    const folder = await pickVaultFolder('Save the code');
    if (!folder) return;
    await session.jobs.run(null, () => saveCode(tools, text, folder.id));
    const folderLabel = concealDestination(session, folder);
    onSaved(text);
    toast(`Saved to ${folderLabel}`);
  }

  return (
    <Screen
      title="QR"
      top={tabs}
      footer={
        <Button
          label="Save to vault"
          icon={ImageDown}
          disabled={!drawing || debouncedText !== text}
          onPress={saveToVault}
        />
      }
    >
      <TextField
        multiline
        label="Text or link"
        autoCapitalize="none"
        value={text}
        onChangeText={onChange}
        error={drawing === null ? toolFailure('tooLongForQr').message : null}
        style={{ maxHeight: 180 }}
      />
      {drawing && <QrPicture drawing={drawing} label="QR code of the text" maxSide={codeSize} />}
      {drawing === undefined && (
        <EmptyState
          icon={QrCode}
          tint="pink"
          title="No code yet"
          message="Type or paste any text, and its code appears here."
        />
      )}
    </Screen>
  );
}
