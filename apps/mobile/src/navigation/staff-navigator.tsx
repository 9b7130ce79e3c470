import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { can, type Person } from '@salon/core/access/permissions';
import { AnnotatedCopies } from '@/components/treatments/annotated-copies';
import { ErrorBoundary } from '@/components/ui/error-boundary';
import { colors, sizes } from '@/constants/theme';
import { useWorkplace } from '@/context/workplace';
import { useOnline } from '@/hooks/use-online';
import { useWideLayout } from '@/hooks/use-wide-layout';
import { StackedScreen, stackOptions } from '@/lib/stack-layout';
import { DrawerMenu } from './drawer-menu';
import { useGuestHolding } from './guest-lock';
import { NavigationRoot } from './navigation-root';
import { preloadAll } from './preload';
import { screens } from './screens';

/** Leaves the network to the first screen's own data. */
const PRELOAD_DELAY_MS = 2_000;

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();

function screensFor(person: Person): [string, (typeof screens)['Home']][] {
  return Object.entries(screens).filter(([, { permission = 'staff' }]) => can(person, permission));
}

function StaffStack(): ReactElement {
  const { employee } = useWorkplace();
  return (
    <Stack.Navigator
      initialRouteName="Home"
      screenOptions={stackOptions}
      screenLayout={({ navigation, children }) => (
        <StackedScreen>
          <ErrorBoundary onLeave={navigation.goBack}>{children}</ErrorBoundary>
        </StackedScreen>
      )}
    >
      {screensFor(employee).map(([name, { title, component }]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={component as () => ComponentType}
          options={{ title }}
        />
      ))}
    </Stack.Navigator>
  );
}

/** One drawer around one stack. Home is always at the bottom of the stack, even after a reload. */
export function StaffNavigator(): ReactElement {
  const { employee } = useWorkplace();
  const online = useOnline();
  const guestHolding = useGuestHolding();
  const permanent = useWideLayout() && !guestHolding;
  const paths = Object.fromEntries(screensFor(employee).map(([name, { path }]) => [name, path]));

  useEffect(() => {
    if (!online) return;
    const timer = setTimeout(preloadAll, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [online]);

  return (
    <NavigationRoot paths={{ Staff: { initialRouteName: 'Home', screens: paths } as never }}>
      <AnnotatedCopies />
      <Drawer.Navigator
        drawerContent={(props) => !guestHolding && <DrawerMenu {...props} permanent={permanent} />}
        screenOptions={{
          headerShown: false,
          drawerType: permanent ? 'permanent' : 'front',
          drawerStyle: { width: sizes.drawer, borderRightColor: colors.line },
          overlayColor: colors.scrim,
          overlayAccessibilityLabel: 'Close menu',
          // A swipe from the edge means Back on a phone, and a stroke on a drawing.
          swipeEnabled: false,
        }}
      >
        <Drawer.Screen name="Staff" component={StaffStack} />
      </Drawer.Navigator>
    </NavigationRoot>
  );
}
