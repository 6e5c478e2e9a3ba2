import SquarePen from 'lucide-react-native/icons/square-pen';
import { useEffect, useRef, type ComponentRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type TextInput,
} from 'react-native';
import { useStore } from 'zustand';
import { IconButton, Screen, spacing } from '../../../ui';
import type { Turn } from '../chat/turns';
import { Composer } from './Composer';
import { EmptyChat } from './EmptyChat';
import { TurnView } from './TurnView';
import { useAssistant } from './useAssistant';
import { useChatActions } from './useChatActions';

/**
 * Keeps the end of `lastTurn` visible, or its start if it is a figure, whose headline comes first.
 * Scrolling away stops that until the next turn.
 */
function useAutoScroll(lastTurn: Turn | undefined) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isAutoScrolling = useRef(true);
  const lastOffset = useRef(0);
  const lastTurnTop = useRef(0);
  const isFigure = lastTurn?.answer?.kind === 'figure';

  useEffect(() => {
    isAutoScrolling.current = true;
  }, [lastTurn?.id]);

  function scrollToLastTurn() {
    if (!lastTurn || !isAutoScrolling.current) return;
    if (isFigure) scrollViewRef.current?.scrollTo({ y: lastTurnTop.current, animated: false });
    else scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  function onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    if (isFigure && offset > lastTurnTop.current + spacing.lg) isAutoScrolling.current = false;
    else if (maxOffset - offset < spacing.lg) isAutoScrolling.current = true;
    else if (offset < lastOffset.current) isAutoScrolling.current = false;
    lastOffset.current = offset;
  }

  function onLastTurnLayout({ nativeEvent }: LayoutChangeEvent) {
    lastTurnTop.current = nativeEvent.layout.y;
    scrollToLastTurn();
  }

  return {
    onLastTurnLayout,
    scrollViewProps: {
      ref: scrollViewRef,
      onScroll,
      onLayout: scrollToLastTurn,
      onContentSizeChange: scrollToLastTurn,
    },
  };
}

export function ChatView() {
  const { chat } = useAssistant();
  const turns = useStore(chat.state, (state) => state.turns);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const actions = useChatActions(() => inputRef.current?.focus());
  const lastTurn = turns.at(-1);
  const { scrollViewProps, onLastTurnLayout } = useAutoScroll(lastTurn);

  return (
    <Screen
      title="Assistant"
      scroll={false}
      actions={
        turns.length > 0 && (
          <IconButton label="New chat" icon={SquarePen} onPress={() => chat.startNewChat()} />
        )
      }
      footer={<Composer actions={actions} inputRef={inputRef} />}
    >
      <ScrollView
        {...scrollViewProps}
        scrollEventThrottle={50}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {turns.length === 0 && <EmptyChat actions={actions} />}
        {turns.map((turn) => (
          <View key={turn.id} onLayout={turn === lastTurn ? onLastTurnLayout : undefined}>
            <TurnView turn={turn} />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
});
