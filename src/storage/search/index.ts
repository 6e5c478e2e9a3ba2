export { search, type SearchHit } from './find';
export { reindex, type SearchDocument, type SearchKind, type SearchSource } from './reindex';
