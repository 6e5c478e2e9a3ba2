import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { checkHint, findHint, hintTrash, looksLikePassword, saveHint, type Hint } from '..';
import { useEdited } from '../../../shell/edited';
import { useForm } from '../../../shell/form';
import { useCopy, useFormats } from '../../../shell/phone';
import type { ScreenProps } from '../../../shell/routes';
import { useSpace } from '../../../shell/session';
import { Button, IconButton, Screen, Text, TextField, useDialogs } from '../../../ui';
import { GeneratorLink } from './GeneratorLink';

const PASSWORD_WARNING = {
  title: 'This looks like a password',
  message: 'Keep only a clue here. Anyone who makes you unlock the app could read a password.',
  action: 'Save anyway',
  cancel: 'Change it',
  destructive: true,
};

function CopyButton({ label, text }: { label: string; text: string }) {
  const copyText = useCopy();
  if (!text) return null;
  return <IconButton label={label} icon={Copy} tone="muted" onPress={() => copyText(text)} />;
}

function HintForm({ savedHint }: { savedHint?: Hint }) {
  const space = useSpace();
  const dialogs = useDialogs();
  const formats = useFormats();
  const form = useForm(savedHint ?? { site: '', username: '', hint: '' }, checkHint);
  const { draft } = form;

  async function submitForm() {
    if (!form.validate()) return;
    const needsWarning = draft.hint.trim() !== savedHint?.hint && looksLikePassword(draft.hint);
    if (needsWarning && !(await dialogs.confirm(PASSWORD_WARNING))) return;
    await saveHint(space, draft, savedHint?.id);
    form.leave();
  }

  async function trashHint(id: string) {
    dialogs.toast('Hint moved to Trash', { undo: await hintTrash.put(space, [id]) });
  }

  return (
    <Screen
      title={savedHint ? 'Hint' : 'New hint'}
      actions={
        savedHint && (
          <IconButton label="Delete" icon={Trash} onPress={() => trashHint(savedHint.id)} />
        )
      }
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <TextField
        label="Site"
        placeholder="A website or an app"
        autoFocus={!savedHint}
        {...form.text('site')}
      />
      <TextField
        label="Username"
        inputMode="email"
        autoCapitalize="none"
        trailing={<CopyButton label="Copy username" text={draft.username} />}
        {...form.text('username')}
      />
      <TextField
        multiline
        label="Hint"
        help="A clue that only you understand. Never the password itself."
        trailing={<CopyButton label="Copy hint" text={draft.hint} />}
        {...form.text('hint')}
      />
      <GeneratorLink />
      {savedHint && (
        <Text variant="small" tone="muted" centered>
          Changed {formats.instant(savedHint.updatedAt)}
        </Text>
      )}
    </Screen>
  );
}

export function HintScreen({ route }: ScreenProps<'Hint'>) {
  const { ready, record } = useEdited(findHint, route.params?.id);
  return ready ? <HintForm savedHint={record} /> : <Screen title="Hint" />;
}
