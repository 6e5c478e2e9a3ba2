interface Gestures {
  pinch(factor: number, origin: number[]): void;
  doubleTap(origin: number[]): void;
  /** 1 for a swipe to the left, and -1 for one to the right. */
  swipe(step: number): void;
}

const SWIPE_DISTANCE = 80;
/** The viewer rounds its scale, so a smaller step would be lost. */
const MIN_PINCH = 0.03;

const gap = (a: Touch, b: Touch) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);

export function watchGestures(element: HTMLElement, gestures: Gestures): void {
  let swipeStart: Touch | undefined;
  let lastGap = 0;

  element.addEventListener('touchstart', ({ touches: [first, second] }) => {
    swipeStart = second ? undefined : first;
    if (first && second) lastGap = gap(first, second);
  });
  element.addEventListener('touchmove', ({ touches: [first, second] }) => {
    if (!first || !second) return;
    const factor = gap(first, second) / lastGap;
    if (Math.abs(factor - 1) < MIN_PINCH) return;
    lastGap *= factor;
    gestures.pinch(factor, [
      (first.clientX + second.clientX) / 2,
      (first.clientY + second.clientY) / 2,
    ]);
  });
  element.addEventListener('touchend', ({ changedTouches: [end] }) => {
    if (!swipeStart || !end) return;
    const across = end.clientX - swipeStart.clientX;
    const down = end.clientY - swipeStart.clientY;
    if (Math.abs(across) > Math.max(SWIPE_DISTANCE, 2 * Math.abs(down)))
      gestures.swipe(across < 0 ? 1 : -1);
  });
  element.addEventListener('dblclick', ({ clientX, clientY }) =>
    gestures.doubleTap([clientX, clientY]),
  );
}
