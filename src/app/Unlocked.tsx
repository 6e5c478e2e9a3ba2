import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ComponentType } from 'react';
import { TrashScreen } from '../features/trash/screens/TrashScreen';
import type { Session } from '../session/session';
import { useDevice } from '../shell/phone';
import { SessionContext } from '../shell/session';
import { ActivityContext, Column, OverlayProvider, OverlayView } from '../ui';
import { partsOf } from './features';
import { HomeScreen } from './HomeScreen';
import { Housekeeping } from './Housekeeping';
import { JobBars } from './JobBars';
import { Navigation, screenFrame } from './Navigation';
import { Parts } from './Parts';
import { ServicesProvider } from './ServicesProvider';
import { SettingsScreen } from './SettingsScreen';
import { renderSheetWithBoundary } from './sheet-boundary';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 otherwise pops a screen on a swipe from anywhere, which overrides paging and sliders.
  fullScreenGestureEnabled: false,
};

const ownScreens = {
  Home: HomeScreen,
  Settings: SettingsScreen,
  Trash: () => <TrashScreen kinds={partsOf('trash')} />,
};
export const screens = [ownScreens, ...partsOf('screens')].flatMap(
  (group) => Object.entries(group) as [string, ComponentType][],
);

/** Everything that exists while a space is open. */
export const Unlocked = memo(function Unlocked({ session }: { session: Session }) {
  const { lifecycle } = useDevice();

  function noteTouch() {
    session.touch();
    return false;
  }

  return (
    <SessionContext value={session}>
      <ActivityContext value={session.touch}>
        <OverlayProvider>
          <ServicesProvider>
            <Column grow onStartShouldSetResponderCapture={noteTouch}>
              <Housekeeping />
              <Parts name="Resident" />
              <OverlayView lifecycle={lifecycle} renderSheet={renderSheetWithBoundary}>
                <Navigation>
                  <Stack.Navigator screenLayout={screenFrame} screenOptions={SCREEN_OPTIONS}>
                    {screens.map(([name, component]) => (
                      <Stack.Screen key={name} name={name} component={component} />
                    ))}
                  </Stack.Navigator>
                </Navigation>
                <JobBars />
              </OverlayView>
            </Column>
          </ServicesProvider>
        </OverlayProvider>
      </ActivityContext>
    </SessionContext>
  );
});
