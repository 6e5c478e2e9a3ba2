/** Bytes on a plain (never shared) buffer, which is what every native API takes. */
export type Bytes = Uint8Array<ArrayBuffer>;
