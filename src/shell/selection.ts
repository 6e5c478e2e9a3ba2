import { useState } from 'react';

export type Selection = ReturnType<typeof useSelection>;

/** The ids that are ticked in a list, in the order in which they were ticked. */
export function useSelection() {
  const [chosen, setChosen] = useState<ReadonlySet<string> | null>(null);
  return {
    /** Whether the list is in its selecting mode, which it can be with nothing ticked. */
    active: chosen !== null,
    ids: [...(chosen ?? [])],
    has: (id: string) => chosen?.has(id) ?? false,
    set: (ids: string[]) => setChosen(new Set(ids)),
    toggle: (id: string) =>
      setChosen((current) => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    end: () => setChosen(null),
  };
}
