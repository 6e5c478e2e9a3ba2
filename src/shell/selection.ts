import { useMemo, useState } from 'react';

export type Selection = ReturnType<typeof useSelection>;

/** A list's selected ids, in selection order. The result keeps its identity until they change. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  return useMemo(
    () => ({
      /** Whether the list is in selection mode, which it can be with no id selected. */
      active: selectedIds !== null,
      ids: [...(selectedIds ?? [])],
      has: (id: string) => selectedIds?.has(id) ?? false,
      set: (ids: string[]) => setSelectedIds(new Set(ids)),
      toggle: (id: string) =>
        setSelectedIds((current) => {
          const next = new Set(current);
          if (!next.delete(id)) next.add(id);
          return next;
        }),
      end: () => setSelectedIds(null),
    }),
    [selectedIds],
  );
}
