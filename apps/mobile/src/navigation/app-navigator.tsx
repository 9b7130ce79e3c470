import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSession } from '@/context/session';
import { CenterPickerScreen } from '@/screens/entry/center-picker-screen';
import { SignInScreen } from '@/screens/entry/sign-in-screen';
import { lazyScreen } from './lazy-screen';
import { NavigationRoot } from './navigation-root';
import type { EntryParams } from './params';
import { StaffNavigator } from './staff-navigator';

const Stack = createNativeStackNavigator<EntryParams>();
const setupScreen = lazyScreen(
  async () => (await import('@/screens/entry/setup-screen')).SetupScreen,
);

function EntryNavigator(): ReactElement {
  return (
    <NavigationRoot paths={{ SignIn: 'sign-in', Setup: 'setup' }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
        <Stack.Screen name="Setup" getComponent={setupScreen} options={{ title: 'Set up' }} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}

/** The state of the session decides which screens exist. */
export function AppNavigator(): ReactElement {
  switch (useSession().status) {
    case 'restoring':
      return <View className="flex-1 bg-ink" />;
    case 'signedOut':
      return <EntryNavigator />;
    case 'choosingCenter':
      return <CenterPickerScreen />;
    case 'signedIn':
      return <StaffNavigator />;
  }
}
