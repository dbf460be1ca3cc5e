import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useEffect, type ComponentType, type ReactNode} from 'react';
import {COLORS} from '../../config/theme';
import {useAppStore} from '../../store/AppStoreContext';
import {CHILD_SCREENS} from './childScreens';
import {DoubleTapGuard} from './DoubleTapGuard';
import {PARENT_SCREENS} from './parentScreens';
import type {Routes} from './routes';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: COLORS.background},
};

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'fade',
  animationDuration: 200,
  // A child's hand slides across the keys and the pages; that must not leave the screen.
  gestureEnabled: false,
  statusBarHidden: true,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
};

/** Each table's `satisfies` clause has checked its components against their routes. */
function createScreens(screens: typeof CHILD_SCREENS | typeof PARENT_SCREENS) {
  const entries = Object.entries(screens) as [keyof Routes, ComponentType][];
  return entries.map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}

function renderScreenLayout({children}: {children: ReactNode}) {
  return <DoubleTapGuard>{children}</DoubleTapGuard>;
}

export function AppNavigator() {
  const isParentAreaUnlocked = useAppStore(state => state.isParentAreaUnlocked);
  const lockParentArea = useAppStore(state => state.lockParentArea);

  // The error boundary unmounts the navigator, which leaves the parent area without a state change.
  useEffect(() => lockParentArea, [lockParentArea]);

  function lockOnLeavingParentArea(state: NavigationState | undefined) {
    const topRouteName = state?.routes.at(-1)?.name ?? '';
    if (topRouteName !== 'ParentGate' && !(topRouteName in PARENT_SCREENS)) {
      lockParentArea();
    }
  }

  return (
    <NavigationContainer
      theme={THEME}
      documentTitle={{enabled: false}}
      onStateChange={lockOnLeavingParentArea}>
      <Stack.Navigator
        initialRouteName="ProfilePicker"
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}>
        {createScreens(CHILD_SCREENS)}
        {isParentAreaUnlocked && createScreens(PARENT_SCREENS)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
