import { useColorScheme } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export const radius = { sm: 8, md: 12, lg: 20, full: 999 } as const;
export const TOUCH_SIZE = 48;
/** Centres content and limits its width on a tablet. */
export const contentColumn = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

/** The font scale limit in headers and button bars, where text cannot wrap. */
export const BAR_MAX_FONT_SCALE = 1.3;

export const type = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  strong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

const light = {
  dark: false,
  color: {
    background: '#F4F6F7',
    surface: '#FFFFFF',
    fill: '#E7EBED',
    border: '#DCE2E5',
    outline: '#7B878E',
    text: '#141A1D',
    muted: '#515D64',
    accent: '#09675F',
    accentSoft: '#D9EFEC',
    onAccent: '#FFFFFF',
    danger: '#B3261E',
    dangerSoft: '#FCE8E6',
    warning: '#7A4F00',
    warningSoft: '#FCF0D4',
    success: '#1D6B34',
    successSoft: '#DFF2E3',
    scrim: 'rgba(8, 12, 14, 0.55)',
    /** Behind photos, video and the camera, in both schemes. */
    media: '#000000',
    onMedia: '#FFFFFF',
  },
  tint: {
    teal: { strong: '#09675F', soft: '#D9EFEC' },
    yellow: { strong: '#7A5A00', soft: '#FBF0C8' },
    blue: { strong: '#1B57B0', soft: '#DFEAFB' },
    red: { strong: '#AE2A3C', soft: '#FCE4E7' },
    green: { strong: '#1D6B34', soft: '#DFF2E3' },
    orange: { strong: '#9A4300', soft: '#FDE8D7' },
    purple: { strong: '#6B3DB8', soft: '#EDE5FB' },
    pink: { strong: '#9C2A78', soft: '#FAE3F2' },
    cyan: { strong: '#08617E', soft: '#D9EFF7' },
    grey: { strong: '#48545B', soft: '#E7EBED' },
  },
};

export type Theme = typeof light;
export type ColorRole = keyof Theme['color'];
export type Tint = keyof Theme['tint'];
export type Spacing = keyof typeof spacing;

const dark: Theme = {
  dark: true,
  color: {
    background: '#0F1315',
    surface: '#1A2023',
    fill: '#283034',
    border: '#2E373C',
    outline: '#75828A',
    text: '#ECF0F2',
    muted: '#A4B0B7',
    accent: '#62D2C3',
    accentSoft: '#133835',
    onAccent: '#03211E',
    danger: '#FF9C94',
    dangerSoft: '#431C1A',
    warning: '#F2C464',
    warningSoft: '#3A2E10',
    success: '#7FD496',
    successSoft: '#17351F',
    scrim: 'rgba(0, 0, 0, 0.65)',
    media: '#000000',
    onMedia: '#FFFFFF',
  },
  tint: {
    teal: { strong: '#62D2C3', soft: '#133835' },
    yellow: { strong: '#EDCB5F', soft: '#383010' },
    blue: { strong: '#8FB9FA', soft: '#182C4B' },
    red: { strong: '#FA9AA6', soft: '#431C23' },
    green: { strong: '#7FD496', soft: '#17351F' },
    orange: { strong: '#FAAE76', soft: '#402511' },
    purple: { strong: '#C3A8F7', soft: '#2F2349' },
    pink: { strong: '#F19ED6', soft: '#3F1C35' },
    cyan: { strong: '#74CDEB', soft: '#12333F' },
    grey: { strong: '#B5C0C6', soft: '#283034' },
  },
};

export const useTheme = (): Theme => (useColorScheme() === 'dark' ? dark : light);
