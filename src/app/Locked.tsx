import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CalculatorScreen } from '../features/lock/screens/calculator/CalculatorScreen';
import { LockScreen } from '../features/lock/screens/LockScreen';
import { SetupScreen } from '../features/lock/screens/setup/SetupScreen';
import { useDevice } from '../shell/phone';
import { OverlayProvider, OverlayView } from '../ui';
import { Navigation, screenFrame } from './Navigation';

const Stack = createNativeStackNavigator();

export const FACES = { Setup: SetupScreen, Lock: LockScreen, Calculator: CalculatorScreen };

/** Each face is a stack of its own, so that no gesture or Back button leads from one to another. */
export function Locked({ face }: { face: keyof typeof FACES }) {
  const { lifecycle } = useDevice();
  return (
    <OverlayProvider key={face}>
      <OverlayView lifecycle={lifecycle}>
        <Navigation>
          <Stack.Navigator
            screenLayout={screenFrame}
            screenOptions={{ headerShown: false, animation: 'none' }}
          >
            <Stack.Screen name={face} component={FACES[face]} />
          </Stack.Navigator>
        </Navigation>
      </OverlayView>
    </OverlayProvider>
  );
}
