import { useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from '../device';
import { LockActor } from '../features/lock/screens/lock-actor';
import { PhoneProvider } from '../shell/phone';
import { useTheme } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';
import { RootErrorScreen } from './ErrorScreen';
import { partsOf } from './features';
import { Gate } from './Gate';

export function App({ device }: { device: Device }) {
  const { color, dark } = useTheme();

  useEffect(() => {
    const stops = partsOf('start').map((start) => start(device));
    return () => stops.forEach((stop) => stop?.());
  }, [device]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: color.background }]}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <ErrorBoundary Fallback={RootErrorScreen}>
          <PhoneProvider device={device}>
            <LockActor.Provider options={{ input: device }}>
              <Gate />
            </LockActor.Provider>
          </PhoneProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
