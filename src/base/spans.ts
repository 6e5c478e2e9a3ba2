/** A stretch of a text, marked if it is what was searched for. */
export interface Span {
  text: string;
  marked: boolean;
}
