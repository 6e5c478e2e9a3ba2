import SquarePen from 'lucide-react-native/icons/square-pen';
import { useEffect, useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, Screen, spacing } from '../../../ui';
import { Composer } from './Composer';
import { EmptyChat } from './EmptyChat';
import { TurnView } from './TurnView';
import { useAssistant } from './useAssistant';
import { useChatActions } from './useChatActions';

/** Returns ScrollView props that keep the end visible until the owner scrolls up. A new turn resumes that. */
function useAutoScroll(lastTurnId: number | undefined) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isAutoScrolling = useRef(true);
  const lastOffset = useRef(0);

  useEffect(() => {
    isAutoScrolling.current = true;
  }, [lastTurnId]);

  function scrollToEnd() {
    if (lastTurnId !== undefined && isAutoScrolling.current)
      scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  function onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    if (maxOffset - offset < spacing.lg) isAutoScrolling.current = true;
    else if (offset < lastOffset.current) isAutoScrolling.current = false;
    lastOffset.current = offset;
  }

  return { ref: scrollViewRef, onScroll, onLayout: scrollToEnd, onContentSizeChange: scrollToEnd };
}

export function ChatView() {
  const { chat } = useAssistant();
  const turns = useStore(chat.state, (state) => state.turns);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const actions = useChatActions(() => inputRef.current?.focus());
  const autoScrollProps = useAutoScroll(turns.at(-1)?.id);

  return (
    <Screen
      title="Assistant"
      scroll={false}
      actions={
        turns.length > 0 && (
          <IconButton label="New chat" icon={SquarePen} onPress={chat.clearChat} />
        )
      }
      footer={<Composer actions={actions} inputRef={inputRef} />}
    >
      <ScrollView
        {...autoScrollProps}
        scrollEventThrottle={50}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {turns.length === 0 && <EmptyChat actions={actions} />}
        {turns.map((turn) => (
          <TurnView key={turn.id} turn={turn} />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
});
