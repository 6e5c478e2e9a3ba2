import { useEffect, useEffectEvent, useState } from 'react';

export interface Loading<Value> {
  value?: Value;
  error?: unknown;
}

/** Loads something once for each `key`, and hands it to `release` when it is no longer shown. */
export function useLoaded<Value>(
  key: string,
  load: () => Promise<Value>,
  release?: (value: Value) => void,
): Loading<Value> {
  const [state, setState] = useState<Loading<Value> & { key?: string }>({});
  const start = useEffectEvent(() => ({ loading: load(), release }));

  useEffect(() => {
    let wanted = true;
    const started = start();
    started.loading.then(
      (value) => wanted && setState({ key, value }),
      (error: unknown) => wanted && setState({ key, error }),
    );
    return () => {
      wanted = false;
      started.loading.then(started.release, () => undefined);
    };
  }, [key]);

  return state.key === key ? state : {};
}
