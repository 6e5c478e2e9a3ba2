import { I18nManager } from 'react-native';

/** Digits run from left to right in every language. */
export const KEY_ROW = { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row' } as const;
