import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Square from 'lucide-react-native/icons/square';
import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  Chip,
  Icon,
  Input,
  radius,
  Row,
  spacing,
  TOUCH_SIZE,
  Touchable,
  useTheme,
} from '../../../ui';
import { getLastCompletedTurn, type InputMode } from '../chat/turns';
import { useAssistant } from './useAssistant';
import type { ChatAction } from './useChatActions';

const PLACEHOLDERS: Record<InputMode, string> = {
  ask: 'Ask about your data',
  followUp: 'Follow up on this answer',
  grammar: 'Text to correct',
  email: 'To whom, and about what?',
};

function ActionChips({ actions }: { actions: ChatAction[] }) {
  const { chat } = useAssistant();
  const inputMode = useStore(chat.state, (state) => state.inputMode);
  const canFollowUp = useStore(
    chat.state,
    ({ turns }) => getLastCompletedTurn(turns)?.answer?.kind === 'text',
  );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chipScroller}
    >
      <Row role="group" aria-label="What to do" gap="sm" style={styles.chips}>
        {canFollowUp && (
          <Chip
            role="radio"
            label="Follow up"
            icon={CornerDownRight}
            selected={inputMode === 'followUp'}
            onPress={() => chat.state.setState({ inputMode: 'followUp' })}
          />
        )}
        {actions.map(({ task, label, icon, onPress }) => (
          <Chip
            key={task}
            role={task === 'summarize' ? 'button' : 'radio'}
            label={label}
            icon={icon}
            selected={inputMode === task}
            onPress={onPress}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

interface ComposerProps {
  actions: ChatAction[];
  inputRef: ComponentProps<typeof Input>['ref'];
}

export function Composer({ actions, inputRef }: ComposerProps) {
  const { color } = useTheme();
  const { chat } = useAssistant();
  const inputMode = useStore(chat.state, (state) => state.inputMode);
  const inputText = useStore(chat.state, (state) => state.inputText);
  const lastStatus = useStore(chat.state, ({ turns }) => turns.at(-1)?.status);
  const completedTurnId = useStore(chat.state, ({ turns }) => getLastCompletedTurn(turns)?.id);
  const isRunning = lastStatus === 'running';

  function sendMessage() {
    chat.state.setState({ inputText: '' });
    void chat.sendRequest({ task: inputMode, text: inputText.trim() });
  }

  return (
    <>
      {/* The key scrolls the chips back to the mode that a completed turn selects. */}
      {lastStatus && <ActionChips key={completedTurnId} actions={actions} />}
      <Row gap="sm" style={styles.inputRow}>
        <Input
          ref={inputRef}
          multiline
          label="Message"
          placeholder={PLACEHOLDERS[inputMode]}
          value={inputText}
          onChangeText={(text) => chat.state.setState({ inputText: text })}
          style={[styles.input, { backgroundColor: color.surface, borderColor: color.outline }]}
        />
        <Touchable
          aria-label={isRunning ? 'Stop' : 'Send'}
          disabled={!isRunning && !inputText.trim()}
          onPress={isRunning ? chat.stopTurn : sendMessage}
          style={[styles.sendButton, { backgroundColor: color.accent }]}
        >
          <Icon glyph={isRunning ? Square : ArrowUp} tone="onAccent" size={isRunning ? 18 : 22} />
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chipScroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { paddingHorizontal: spacing.lg },
  inputRow: { alignItems: 'flex-end' },
  input: { maxHeight: 144, paddingHorizontal: spacing.lg, borderWidth: 1, borderRadius: radius.lg },
  sendButton: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
