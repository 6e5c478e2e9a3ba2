import { useKeyboard } from '@10play/tentap-editor';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { listClips } from '../..';
import { useLive } from '../../../../shell/live';
import { radius, Section, spacing } from '../../../../ui';
import { ClipRow } from './ClipRow';
import { usePlayer } from './usePlayer';

export function ClipList({ noteId }: { noteId: string }) {
  const clips = useLive(listClips, noteId) ?? [];
  const player = usePlayer();
  const selectedClipId = useStore(player.state, (state) => state.clipId);
  const { isKeyboardUp } = useKeyboard();
  // With the keyboard open, only the selected clip fits, which is enough for transcription.
  const visibleClips = clips.filter((clip) => !isKeyboardUp || clip.id === selectedClipId);
  if (visibleClips.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      <Section>
        {visibleClips.map((clip) => (
          <ClipRow key={clip.id} clip={clip} clipNumber={clips.indexOf(clip) + 1} player={player} />
        ))}
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    maxHeight: '34%',
    marginHorizontal: spacing.sm,
    marginTop: spacing.sm,
    borderRadius: radius.lg,
  },
});
