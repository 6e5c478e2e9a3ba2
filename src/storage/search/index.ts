export { search, type SearchHit } from './find';
export { fold } from './fold';
export type { SearchKind } from './layout';
export { reindex, type SearchDocument, type SearchSource } from './reindex';
export { retrieve, type RetrievedRecord } from './retrieve';
export { idsByTitle } from './sorted';
