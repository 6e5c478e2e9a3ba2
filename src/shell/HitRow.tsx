import type { ReactNode } from 'react';
import type { SearchHit } from '../storage/search';
import { Highlighted, ListRow } from '../ui';
import { useOpenRecord } from './routes';

/** A search result with its matches highlighted. Pressing it opens the record. */
export function HitRow({ hit, leading }: { hit: SearchHit; leading?: ReactNode }) {
  const openRecord = useOpenRecord();
  return (
    <ListRow
      leading={leading}
      title={hit.title ? <Highlighted spans={hit.markedTitle} /> : 'Untitled'}
      detail={hit.snippet.length > 0 && <Highlighted spans={hit.snippet} />}
      lines={2}
      onPress={() => openRecord(hit)}
    />
  );
}
