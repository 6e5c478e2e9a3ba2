import { createContext, useCallback, useRef, type ComponentRef } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { spacing } from './theme';

export type ViewInstance = ComponentRef<typeof View>;

/** Provides a function that scrolls a descendant of the `ScrollContainer` into its viewport. */
export const ScrollIntoViewContext = createContext<((view: ViewInstance) => void) | null>(null);

/** A `ScrollView` that provides `ScrollIntoViewContext`. Of the calls in one commit, the first wins. */
export function ScrollContainer({ onLayout, ...rest }: Omit<ScrollViewProps, 'onScroll'>) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const hasScrolledInCommit = useRef(false);

  const scrollIntoView = useCallback((view: ViewInstance) => {
    const contentView = scrollViewRef.current?.getInnerViewRef();
    if (!contentView || hasScrolledInCommit.current) return;
    hasScrolledInCommit.current = true;
    queueMicrotask(() => (hasScrolledInCommit.current = false));
    view.measureLayout(contentView, (_left, top, _width, height) => {
      const minOffset = top + height + spacing.sm - viewport.current.height;
      const maxOffset = top - spacing.sm;
      const y = Math.min(Math.max(viewport.current.top, minOffset), maxOffset);
      if (y !== viewport.current.top) scrollViewRef.current?.scrollTo({ y });
    });
  }, []);

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView
        {...rest}
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          viewport.current.top = nativeEvent.contentOffset.y;
        }}
        onLayout={(event) => {
          viewport.current.height = event.nativeEvent.layout.height;
          onLayout?.(event);
        }}
      />
    </ScrollIntoViewContext>
  );
}
