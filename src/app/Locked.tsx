import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { LockActor } from '../features/lock/screens/lock-actor';
import { LockScreen } from '../features/lock/screens/LockScreen';
import { SetupScreen } from '../features/lock/screens/SetupScreen';
import { useDevice } from '../shell/phone';
import { OverlayProvider, OverlayView } from '../ui';
import { Navigation, screenFrame } from './Navigation';

const Stack = createNativeStackNavigator();

export function Locked() {
  const { lifecycle } = useDevice();
  const state = LockActor.useSelector((snapshot) => snapshot);
  if (state.matches('starting')) return null;
  return (
    <OverlayProvider>
      <OverlayView lifecycle={lifecycle}>
        <Navigation>
          <Stack.Navigator
            screenLayout={screenFrame}
            screenOptions={{ headerShown: false, animation: 'none' }}
          >
            {state.hasTag('setup') ? (
              <Stack.Screen name="Setup" component={SetupScreen} />
            ) : (
              <Stack.Screen name="Lock" component={LockScreen} />
            )}
          </Stack.Navigator>
        </Navigation>
      </OverlayView>
    </OverlayProvider>
  );
}
