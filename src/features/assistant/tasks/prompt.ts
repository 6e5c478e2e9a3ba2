import languages from 'iso-639-1';
import type { ChatMessage } from '../../../device/inference';
import type { Locale } from '../../../device/system';

export const toSystemMessage = (content: string): ChatMessage => ({ role: 'system', content });
export const toUserMessage = (content: string): ChatMessage => ({ role: 'user', content });
export const toModelMessage = (content: string): ChatMessage => ({ role: 'assistant', content });

export const quoteText = (text: string): string => `"""\n${text}\n"""`;

/** Returns the English name of the locale's language. */
export const getLanguageName = ({ tag }: Locale): string =>
  languages.getName(tag.split('-')[0] ?? '') || 'English';
