import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { wasStopped } from '../base/failure';
import type { Page } from '../storage/paging';
import type { Space } from '../storage/space';
import { useSession, useSpace } from './session';

/**
 * Reads now, and again after each write. Writes during a read cause one more read, and a screen
 * that is covered waits until it is shown again. A failure goes to the screen's error boundary.
 */
function useReading<Value>(key: string, read: () => Promise<Value>) {
  const { space, revealed } = useSession();
  const navigation = use(NavigationContext);
  const [state, setState] = useState<{ value?: Value; error?: Error }>({});
  const readLatest = useEffectEvent(read);

  useEffect(() => {
    const run = { wanted: true, stale: true, reading: false };
    function refresh() {
      if (!run.wanted || !run.stale || run.reading) return;
      Object.assign(run, { stale: false, reading: true });
      void readLatest()
        .then(
          (value) => run.wanted && setState({ value }),
          (error: unknown) =>
            run.wanted && !wasStopped(error) && setState({ error: error as Error }),
        )
        .then(() => {
          run.reading = false;
          refresh();
        });
    }
    refresh();
    const stopFocus = navigation?.addListener('focus', refresh);
    // A back gesture exposes a covered screen before it has focus, so hiding must refresh it now.
    const unsubscribeFromReveal = revealed.subscribe(refresh);
    const stopWrites = space.onWrite(() => {
      run.stale = true;
      if (navigation?.isFocused() ?? true) refresh();
    });
    return () => {
      run.wanted = false;
      stopFocus?.();
      unsubscribeFromReveal();
      stopWrites();
    };
  }, [space, revealed, navigation, key]);

  if (state.error) throw state.error;
  return [state.value, setState] as const;
}

/**
 * The result of `query(space, ...args)`, kept up to date. Undefined until the first read ends.
 * Whatever the query depends on must be among `args`, which are compared as JSON.
 */
export function useLive<Value, const Args extends unknown[]>(
  query: (space: Space, ...args: Args) => Promise<Value>,
  ...args: NoInfer<Args>
): Value | undefined {
  const space = useSpace();
  return useReading(JSON.stringify(args), () => query(space, ...args))[0];
}

const PAGE_SIZE = 40;

/** Like `useLive`, for a list that is read only as far as it is scrolled. */
export function useLiveList<Item, const Args extends unknown[]>(
  query: (space: Space, page: Page, ...args: Args) => Promise<Item[]>,
  ...args: NoInfer<Args>
): { items: Item[] | undefined; loadMore: () => void } {
  const space = useSpace();
  const key = JSON.stringify(args);
  const wanted = useRef({ key, count: PAGE_SIZE });
  const [items, setState] = useReading(key, async () => {
    if (wanted.current.key !== key) wanted.current = { key, count: PAGE_SIZE };
    // The list can be scrolled further while it is being read again.
    for (;;) {
      const limit = wanted.current.count;
      const found = await query(space, { offset: 0, limit }, ...args);
      if (limit >= wanted.current.count) return found;
    }
  });

  function loadMore() {
    if (items?.length !== wanted.current.count) return;
    wanted.current.count += PAGE_SIZE;
    query(space, { offset: items.length, limit: PAGE_SIZE }, ...args).then(
      (more) =>
        setState((state) => (state.value === items ? { value: [...items, ...more] } : state)),
      (error: unknown) => !wasStopped(error) && setState({ error: error as Error }),
    );
  }

  return { items, loadMore };
}
