import { usePreventRemove } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Folder from 'lucide-react-native/icons/folder';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState } from 'react';
import {
  exposesHiddenPages,
  hasOcrData,
  isScanConfidential,
  LANGUAGES,
  saveLanguageSettings,
  saveScan,
  validateScan,
  type Language,
  type ScanPage,
} from '../..';
import { datedName } from '../../../../base/file-names';
import { counted } from '../../../../base/format';
import { useServices } from '../../../../shell/services';
import { useRevealed, useSession } from '../../../../shell/session';
import {
  Button,
  EmptyState,
  ListRow,
  Screen,
  Section,
  SwitchRow,
  TextField,
  useDialogs,
} from '../../../../ui';
import { concealDestination, getFolderLabel, ROOT_FOLDER, type Destination } from '../../../vault';
import { useErrorBanner } from '../useErrorBanner';
import { useLanguages, useScanPages, useTools, type LanguageState } from '../useTools';
import { SavedView, type SaveResult } from './SavedView';

const NO_OCR_LABEL = 'Do not read the text';

interface SaveFormProps {
  pages: ScanPage[];
  languages: LanguageState;
  onSaved: (result: SaveResult) => void;
}

function SaveForm({ pages: initialPages, languages, onSaved }: SaveFormProps) {
  const tools = useTools();
  const session = useSession();
  const { space, jobs } = session;
  const { pickVaultFolder } = useServices();
  const isRevealed = useRevealed();
  const dialogs = useDialogs();
  const { runAction, errorBanner } = useErrorBanner();
  // A snapshot, so that hiding the hidden folders in the folder picker does not remove pages.
  const [pages] = useState(initialPages);
  const [name, setName] = useState(() => datedName('Scan', space.clock));
  const [folder, setFolder] = useState<Destination>(ROOT_FOLDER);
  const [language, setLanguage] = useState<Language | null>(languages.ocrLanguage);
  const [shouldCreateNote, setShouldCreateNote] = useState(!isScanConfidential(pages, folder));
  const [isSaving, setIsSaving] = useState(false);
  const errors = validateScan({ name });

  usePreventRemove(isSaving, () => dialogs.toast('The scan is being saved. Cancel that to leave.'));

  async function selectFolder() {
    const selectedFolder = await pickVaultFolder('Save the scan');
    if (!selectedFolder) return;
    setFolder(selectedFolder);
    if (isScanConfidential(pages, selectedFolder)) setShouldCreateNote(false);
  }

  async function selectLanguage() {
    const options = languages.enabledLanguages
      .filter((value) => hasOcrData(languages.manifest, value))
      .map((value) => ({ value, label: LANGUAGES[value].name }));
    const selection = await dialogs.choose<Language | 'none'>({
      title: 'Language of the text',
      options: [...options, { value: 'none', label: NO_OCR_LABEL }],
      selected: language ?? 'none',
    });
    if (!selection) return;
    setLanguage(selection === 'none' ? null : selection);
    if (selection !== 'none') await saveLanguageSettings(space, { ocrLanguage: selection });
  }

  const confirmVisibleNote = () =>
    dialogs.confirm({
      title: 'Make a visible note?',
      message: 'Notes cannot be hidden. The scan’s text would show in Notes and in search.',
      action: 'Make the note',
    });

  async function toggleNote(isEnabled: boolean) {
    const needsConfirmation = isEnabled && isScanConfidential(pages, folder);
    setShouldCreateNote(needsConfirmation ? await confirmVisibleNote() : isEnabled);
  }

  const confirmVisiblePdf = () =>
    dialogs.confirm({
      title: 'Save to a visible folder?',
      message: `Some pages came from a hidden folder. In ${folder.name}, the PDF shows without your PIN, and search finds it.`,
      action: 'Save there',
      cancel: 'Choose a folder',
      destructive: true,
    });

  async function submitForm() {
    if (exposesHiddenPages(pages, folder) && !(await confirmVisiblePdf())) return selectFolder();
    const options = { name, folderId: folder.id, language, shouldCreateNote };
    setIsSaving(true);
    const scan = await jobs
      .run('Saving the scan', (job) => saveScan(tools, pages, options, job))
      .finally(() => setIsSaving(false));
    const folderLabel = concealDestination(session, folder);
    onSaved({ ...scan, folderLabel, isHidden: folder.hidden, pageCount: pages.length });
  }

  return (
    <Screen
      title={`Save ${counted(pages.length, 'page')}`}
      footer={
        !isSaving && (
          <Button
            label="Save"
            disabled={Boolean(errors.name)}
            onPress={() => runAction(submitForm)}
          />
        )
      }
    >
      {errorBanner}
      {isSaving ? (
        <EmptyState
          icon={ScanText}
          tint="pink"
          title="Making the PDF"
          message="This takes some seconds a page. If it is stopped, the pages stay."
        />
      ) : (
        <>
          <TextField label="Name" value={name} onChangeText={setName} error={errors.name} />
          <Section>
            <ListRow
              icon={folder.hidden && isRevealed ? EyeOff : Folder}
              title="Folder"
              detail={getFolderLabel(folder, isRevealed)}
              onPress={selectFolder}
            />
            <ListRow
              icon={LanguagesIcon}
              title="Language"
              detail={language ? LANGUAGES[language].name : NO_OCR_LABEL}
              onPress={selectLanguage}
            />
            {language && (
              <SwitchRow
                icon={NotebookPen}
                title="Save the text to a note"
                value={shouldCreateNote}
                onChange={toggleNote}
              />
            )}
          </Section>
        </>
      )}
    </Screen>
  );
}

export function SaveScreen() {
  const pages = useScanPages();
  const languages = useLanguages();
  const [result, setResult] = useState<SaveResult>();
  if (result) return <SavedView {...result} />;
  if (!pages || !languages) return <Screen title="Save" />;
  return <SaveForm pages={pages} languages={languages} onSaved={setResult} />;
}
