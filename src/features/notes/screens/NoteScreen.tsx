import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Mic from 'lucide-react-native/icons/mic';
import Palette from 'lucide-react-native/icons/palette';
import { useStore } from 'zustand';
import { loadEditorHtml, openDraft, type Draft } from '..';
import { sentenceFor } from '../../../base/failure';
import { useLeaveGuard, useLeaveWhen } from '../../../shell/leaving';
import { useLoaded } from '../../../shell/loading';
import { useDevice } from '../../../shell/phone';
import type { ScreenProps } from '../../../shell/routes';
import { useSession } from '../../../shell/session';
import { Banner, IconButton, Screen, Text, useAttempt } from '../../../ui';
import { ClipList } from './clips/ClipList';
import { RecordingBar } from './clips/RecordingBar';
import { useRecorder } from './clips/useRecorder';
import { useRecordingLeaveGuard } from './clips/useRecordingLeaveGuard';
import { useColorPicker } from './colors';
import { Editor } from './editor/Editor';
import { useNoteMenu } from './useNoteMenu';

const STATUS_LABELS = { saving: 'Saving…', saved: 'Saved' };

/** A separate component, so that a status change does not re-render the editor's web view. */
function SaveStatus({ draft }: { draft: Draft }) {
  const status = useStore(draft.state, (state) => state.status);
  if (status === 'new') return null;
  return (
    <Text variant="caption" tone="muted" numberOfLines={1}>
      {STATUS_LABELS[status]}
    </Text>
  );
}

function LoadedNote({ draft, editorHtml }: { draft: Draft; editorHtml: string }) {
  const saveError = useStore(draft.state, (state) => state.saveError);
  const isTrashed = useStore(draft.state, (state) => state.isTrashed);
  const { recording, startRecording } = useRecorder(draft.id);
  const isRecording = recording !== null;
  const hasSaveError = saveError !== null;
  const pickColor = useColorPicker();
  const openMenu = useNoteMenu(draft, isRecording);
  useLeaveGuard(hasSaveError);
  useRecordingLeaveGuard(isRecording && !hasSaveError);
  useLeaveWhen(isTrashed);

  async function changeColor() {
    const color = await pickColor(draft.state.getState().color);
    if (color) await draft.setLabels({ color });
  }

  return (
    <Screen
      title="Note"
      subtitle={!hasSaveError && <SaveStatus draft={draft} />}
      scroll={false}
      actions={
        <>
          <IconButton
            label="Record a voice clip"
            icon={Mic}
            disabled={isRecording}
            onPress={startRecording}
          />
          <IconButton label="Colour" icon={Palette} onPress={changeColor} />
          <IconButton label="More" icon={EllipsisVertical} onPress={openMenu} />
        </>
      }
      top={
        hasSaveError && (
          <Banner
            kind="danger"
            title="Your last changes are not saved"
            message={sentenceFor(saveError)}
            action={{ label: 'Try again', onPress: draft.save }}
          />
        )
      }
    >
      <Editor draft={draft} editorHtml={editorHtml}>
        {recording ? <RecordingBar recording={recording} /> : <ClipList noteId={draft.id} />}
      </Editor>
    </Screen>
  );
}

export function NoteScreen({ route: { params } }: ScreenProps<'Note'>) {
  const { assets, lifecycle } = useDevice();
  const session = useSession();
  const runAction = useAttempt();
  const editorHtml = useLoaded('editor', () => loadEditorHtml(assets));
  const draft = useLoaded(
    params.id,
    () => openDraft(session, lifecycle, params.id),
    ({ close }) => runAction(close),
  );
  const error = editorHtml.error ?? draft.error;
  if (error instanceof Error) throw error;
  if (!editorHtml.value || !draft.value) return <Screen title="Note" />;
  return <LoadedNote key={params.id} draft={draft.value} editorHtml={editorHtml.value} />;
}
