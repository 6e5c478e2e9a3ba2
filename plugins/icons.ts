const face = (name: string, background: string) => ({
  background,
  square: `assets/icons/${name}.png`,
  /** Android's adaptive layer, of which a launcher shows the middle two thirds. */
  foreground: `assets/icons/${name}-foreground.png`,
});

/** `npm run icons` draws these. */
export const ICONS = {
  toolkit: face('toolkit', '#09675F'),
  calculator: face('calculator', '#1C1C1E'),
  notification: 'assets/icons/notification.png',
};
