import { useTheme } from '../../../../ui';

const light = {
  background: '#FFFFFF',
  number: '#000000',
  sum: '#6C6C70',
  digit: { ground: '#F0F0F3', ink: '#000000' },
  command: { ground: '#D6D6DB', ink: '#000000' },
  operator: { ground: '#FF9F0A', ink: '#1F1300' },
};

const dark: typeof light = {
  background: '#000000',
  number: '#FFFFFF',
  sum: '#98989F',
  digit: { ground: '#2C2C2E', ink: '#FFFFFF' },
  command: { ground: '#5A5A5F', ink: '#FFFFFF' },
  operator: light.operator,
};

/** The calculator shares no colour with the app's theme. */
export const usePalette = () => (useTheme().dark ? dark : light);
