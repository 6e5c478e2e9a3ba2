import { I18nManager } from 'react-native';
import { LANGUAGES, type Language } from '../..';

/** React Native swaps `left` and `right` in a right-to-left layout, so the alignment depends on both. */
export function getTextStyle(language: Language) {
  const { isRightToLeft = false } = LANGUAGES[language];
  return {
    writingDirection: isRightToLeft ? 'rtl' : 'ltr',
    textAlign: isRightToLeft === I18nManager.getConstants().isRTL ? 'left' : 'right',
  } as const;
}
