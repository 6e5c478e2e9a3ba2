/** The messages between the app and the editor page, in addition to tentap's own. */
import type { RichText } from '../base/rich-text';

export const NOTE_BRIDGE_NAME = 'note';

/** Replaces `deleteCount` top-level blocks, from `startIndex` on, with `blocks`. */
export interface BodyPatch {
  startIndex: number;
  deleteCount: number;
  blocks: RichText;
}

export type EditorCommand =
  | { type: 'note-load'; payload: RichText }
  /** `payload` holds CSS properties for the root element. */
  | { type: 'note-set-style'; payload: Record<string, string> };

export type EditorEvent =
  | { type: 'note-ready' }
  | { type: 'note-load-failed' }
  | { type: 'note-changed'; payload: BodyPatch }
  | { type: 'note-copied'; payload: string }
  /** Resets the idle timeout, because React Native receives no touch events from a web view. */
  | { type: 'note-touched' };
