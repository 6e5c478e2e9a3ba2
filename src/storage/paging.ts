/** A stretch of a list. */
export interface Page {
  offset: number;
  limit: number;
}
