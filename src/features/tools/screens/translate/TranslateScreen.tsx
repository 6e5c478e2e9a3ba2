import { isEqual } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getDirectionError, LANGUAGES, saveLanguageSettings, translateText } from '../..';
import { useSession } from '../../../../shell/session';
import { Banner, Button, Column, IconButton, Screen, TextField, useDialogs } from '../../../../ui';
import { useDraftText } from '../useDraftText';
import { useErrorBanner } from '../useErrorBanner';
import { useLanguages, useTools, type LanguageState } from '../useTools';
import { DirectionBar } from './DirectionBar';
import { getTextStyle } from './text-style';
import { TranslationCard, type TranslationResult } from './TranslationCard';

function TranslateForm({ languages }: { languages: LanguageState }) {
  const { manifest, from, to } = languages;
  const tools = useTools();
  const { jobs, space } = useSession();
  const { toast } = useDialogs();
  const { runAction, errorBanner } = useErrorBanner();
  const [lastResult, setLastResult] = useState<TranslationResult>();
  const isTranslated = (text: string) => isEqual(lastResult?.request, { text, from, to });
  const { text, setText, isDirty } = useDraftText((draftText) => !isTranslated(draftText));
  const request = { text, from, to };
  const result = isTranslated(text) ? lastResult : undefined;
  const directionError = getDirectionError(manifest, request);
  const warning = directionError ?? manifest.warning;

  async function submitText() {
    Keyboard.dismiss();
    const translation = await jobs.run('Translating', (job) =>
      translateText(tools, manifest, request, job),
    );
    setLastResult({ request, translation });
  }

  async function swapLanguages() {
    await saveLanguageSettings(space, { from: to, to: from });
    if (!result) return;
    // The source text becomes the result, so that a second swap restores it.
    const swappedRequest = { text: result.translation.text, from: to, to: from };
    setText(swappedRequest.text);
    setLastResult({ request: swappedRequest, translation: { ...result.translation, text } });
  }

  function clearText() {
    setText('');
    toast('Text cleared', { undo: () => setText(text) });
  }

  return (
    <Screen
      title="Translate"
      top={<DirectionBar languages={languages} onSwap={swapLanguages} />}
      footer={
        !result && (
          <Button
            label="Translate"
            disabled={!isDirty || directionError !== null}
            onPress={() => runAction(submitText)}
          />
        )
      }
    >
      {warning ? <Banner kind="warning" message={warning} /> : null}
      {errorBanner}
      <TextField
        multiline
        label={`${LANGUAGES[from].name} text`}
        value={text}
        onChangeText={setText}
        style={[getTextStyle(from), { minHeight: 160, maxHeight: 260 }]}
        trailing={
          text !== '' && (
            <Column style={{ alignSelf: 'flex-start' }}>
              <IconButton label="Clear text" icon={X} tone="muted" onPress={clearText} />
            </Column>
          )
        }
      />
      {result && <TranslationCard key={from} {...result} />}
    </Screen>
  );
}

export function TranslateScreen() {
  const languages = useLanguages();
  return languages ? <TranslateForm languages={languages} /> : <Screen title="Translate" />;
}
