export type { SearchDocument } from './build-entries';
export { search, searchIds, type SearchHit } from './find';
export { fold } from './fold';
export type { SearchKind } from './layout';
export { countRowsToRebuild, rebuildIndex } from './pending-rebuild';
export { reindex, type SearchSource } from './reindex';
export { retrieve, type RetrievedRecord } from './retrieve';
export { idsByTitle } from './sorted';
