import type { Bytes } from './bytes';

/** The one file that a build offers for download. */
export interface ModelOffer {
  /** Who gets the request, to show to the owner. */
  host: string;
  size: number;
  /** Lower-case hex. */
  sha256: string;
}

interface ModelPiece {
  /** Where in the file these bytes belong. */
  offset: number;
  bytes: Bytes;
  /** The size of the whole file, if the host tells it. */
  fileSize: number | null;
}

export interface ModelStream {
  /** The next piece, or null at the end. Rejects when the host refuses or the connection breaks. */
  read(): Promise<ModelPiece | null>;
  /** Ends the request, and settles a `read` that is waiting. */
  close(): Promise<void>;
}

export interface ModelSource {
  /** Null in a development build that was given no address. */
  offer: ModelOffer | null;
  /**
   * Asks for a range of the file, and resolves without waiting for the host. One that ignores
   * ranges sends the whole file, from offset 0.
   */
  open(offset: number, length: number): Promise<ModelStream>;
}
