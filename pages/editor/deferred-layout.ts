import { debounce } from 'es-toolkit';

/** A note with fewer top-level blocks is always laid out whole. */
const LOOKAHEAD_BLOCK_COUNT = 500;

/**
 * Skips the layout of the blocks of `body` that are far below the furthest scroll position. A block
 * above it is never skipped: that would shift the scroll position, and the keyboard's text offsets.
 */
export function deferOffscreenLayout(body: HTMLElement): void {
  const style = document.head.appendChild(document.createElement('style'));
  let laidOutCount = 0;

  function extendLayout(visibleIndex: number) {
    laidOutCount = Math.max(laidOutCount, visibleIndex + LOOKAHEAD_BLOCK_COUNT);
    // The caret cannot move to the end of a last block that is skipped.
    style.textContent = `.tiptap > :nth-child(n + ${laidOutCount}):not(:last-child) {
      content-visibility: auto;
      contain-intrinsic-block-size: auto 6rem;
    }`;
  }

  // One scroll step reveals many blocks, and each change of the style rule restyles the note.
  const revealBlock = debounce((block: Element) => {
    extendLayout(Array.from(body.children).indexOf(block));
  }, 0);

  function handleVisibilityChange(event: Event) {
    const { skipped, target } = event as ContentVisibilityAutoStateChangeEvent;
    if (!skipped) revealBlock(target as Element);
  }

  body.addEventListener('contentvisibilityautostatechange', handleVisibilityChange, true);
  extendLayout(0);
}
