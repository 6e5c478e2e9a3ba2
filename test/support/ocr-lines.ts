import { RIGHT_TO_LEFT_SCRIPT } from '../../pages/scan/layout';

/** Builds a recognized line of monospaced text. `confidences` overrides the default, by word. */
export function createLine(text, { y = 100, confidences = {} } = {}) {
  const getX = (index) => (RIGHT_TO_LEFT_SCRIPT.test(text) ? 620 - 15 * index : 20 + 15 * index);
  const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => {
    const [left, right] = [getX(index), getX(index + word.length)].sort((a, b) => a - b);
    return { text: word, confidence: confidences[word] ?? 80, left, right, height: 20 };
  });
  return { words, height: 20, intercept: y, slope: 0 };
}
