import Mic from 'lucide-react-native/icons/mic';
import Pin from 'lucide-react-native/icons/pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet } from 'react-native';
import type { NoteSummary } from '..';
import { today, wallClock } from '../../../base/calendar';
import { counted } from '../../../base/format';
import { useDevice, useFormats } from '../../../shell/phone';
import type { Selection } from '../../../shell/selection';
import {
  CheckMark,
  Column,
  Highlighted,
  Icon,
  IconBadge,
  Row,
  spacing,
  Text,
  Touchable,
} from '../../../ui';
import { COLOR_TAGS } from './colors';

interface NoteRowProps {
  note: NoteSummary;
  selection: Selection;
  onOpen: () => void;
}

export function NoteRow({ note, selection, onOpen }: NoteRowProps) {
  const { clock } = useDevice();
  const formats = useFormats();
  const { id, title, preview, color, pinned, clipCount, hit } = note;
  const { day, time } = wallClock(clock, note.updatedAt);
  const metadata = [
    day === today(clock) ? formats.time(time) : formats.day(day),
    color !== 'none' && COLOR_TAGS[color].label,
    clipCount > 0 && counted(clipCount, 'voice clip'),
  ].filter(Boolean);
  const hasExcerpt = hit ? hit.snippet.length > 0 : preview !== '';

  return (
    <Touchable
      role={selection.active ? 'checkbox' : 'button'}
      aria-checked={selection.active ? selection.has(id) : undefined}
      aria-label={title}
      accessibilityHint={[pinned && 'Pinned', ...metadata, preview].filter(Boolean).join(', ')}
      onPress={selection.active ? () => selection.toggle(id) : onOpen}
      onLongPress={() => selection.toggle(id)}
      style={styles.row}
    >
      <IconBadge glyph={clipCount > 0 ? Mic : StickyNote} tint={COLOR_TAGS[color].tint} />
      <Column grow gap="xs">
        <Text variant="strong" numberOfLines={1}>
          {hit?.title.trim() ? <Highlighted spans={hit.markedTitle} /> : title}
        </Text>
        {hasExcerpt && (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {hit ? <Highlighted spans={hit.snippet} /> : preview}
          </Text>
        )}
        <Row gap="xs">
          {pinned && <Icon glyph={Pin} tone="accent" size={14} />}
          <Text variant="caption" tone="muted" figures>
            {metadata.join(' · ')}
          </Text>
        </Row>
      </Column>
      {selection.active && <CheckMark checked={selection.has(id)} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
