import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';
import { ErrorScreen } from './ErrorScreen';

export function Navigation({ children }: { children: ReactNode }) {
  const { color, dark } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: color.background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}

/** Wraps each screen, so that one that throws shows a way back. */
export const screenFrame = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary Fallback={ErrorScreen}>{children}</ErrorBoundary>
);
