import { createContext } from 'react';

/** Told of each keystroke and press, since keyboards and screen readers send the app no touches. */
export const ActivityContext = createContext<(() => void) | undefined>(undefined);
