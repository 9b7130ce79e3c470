import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { CommonActions, DrawerActions } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { can, roleLabels } from '@salon/core/access/permissions';
import { SignOutDialog } from '@/components/account/sign-out-dialog';
import { Avatar } from '@/components/ui/avatar';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { useWorkplace } from '@/context/workplace';
import { classNames } from '@/lib/class-names';
import { pinnedText } from '@/lib/large-text';
import { hubIcons, type HubScreen } from './hub';
import { screens } from './screens';

interface MenuItemProps {
  icon: IconName;
  label: string;
  current?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

function MenuItem({ icon, label, current, onPress, children }: MenuItemProps): ReactElement {
  return (
    <Touch
      label={null}
      aria-current={current ? 'page' : undefined}
      onPress={onPress}
      className={classNames(
        'min-h-12 flex-row items-center gap-3 rounded-field px-3',
        current && 'bg-accent-tint',
      )}
    >
      <Icon name={icon} size={22} color={current ? 'accent-deep' : 'ink-soft'} />
      <Text
        variant={current ? 'strong' : 'body'}
        color={current ? 'accent-deep' : 'ink'}
        className="flex-1"
      >
        {label}
      </Text>
      {children}
    </Touch>
  );
}

function Account(): ReactElement {
  const { employee, business, center } = useWorkplace();
  return (
    <View className="gap-4 bg-ink px-5 pb-5" style={{ paddingTop: useSafeAreaInsets().top + 20 }}>
      <Text variant="figure" color="accent" numberOfLines={2} {...pinnedText()}>
        {business.name}
      </Text>
      <View className="flex-row items-center gap-3">
        <Avatar name={employee.name} size={44} />
        <View className="flex-1">
          <Text variant="strong" color="card" numberOfLines={2} {...pinnedText()}>
            {employee.name}
          </Text>
          <Text variant="secondary" color="ink-pale" numberOfLines={2} {...pinnedText()}>
            {roleLabels[employee.role]} · {center.name}
          </Text>
        </View>
      </View>
    </View>
  );
}

export function DrawerMenu(
  props: DrawerContentComponentProps & { permanent: boolean },
): ReactElement {
  const { state, navigation, permanent } = props;
  const { employee } = useWorkplace();
  const { bottom } = useSafeAreaInsets();
  const [signingOut, setSigningOut] = useState(false);
  const shown = useDrawerStatus() === 'open' || permanent;
  const current = state.routes[0]?.state?.routes[1]?.name ?? 'Home';
  const items = (Object.keys(hubIcons) as HubScreen[]).filter((name) =>
    can(employee, screens[name].permission ?? 'staff'),
  );

  /** A hub screen sits directly on Home, so Back leads there and the stack never piles up. */
  function open(name: HubScreen): void {
    const stack = navigation.getState().routes[0]?.state;
    navigation.dispatch(DrawerActions.closeDrawer());
    if (!stack?.key || !stack.routes[0]) return navigation.navigate('Staff', { screen: name });
    const [home, hub] = stack.routes;
    const routes = name === 'Home' ? [home] : [home, hub?.name === name ? hub : { name }];
    navigation.dispatch({
      ...CommonActions.reset({ index: routes.length - 1, routes } as never),
      target: stack.key,
    });
  }

  return (
    // Closed, the drawer is only moved off screen, where the Tab key would still reach it.
    <View role="navigation" aria-label="Main" className={shown ? 'flex-1' : 'hidden'}>
      <Account />
      <ScrollView contentContainerClassName="gap-0.5 p-3">
        {items.map((name) => {
          const { title, badge: Badge } = screens[name];
          return (
            <MenuItem
              key={name}
              icon={hubIcons[name]}
              label={title}
              current={name === current}
              onPress={() => open(name)}
            >
              {Badge && shown && <Badge />}
            </MenuItem>
          );
        })}
      </ScrollView>
      <View className="border-t border-line p-3" style={{ marginBottom: bottom }}>
        <MenuItem icon="log-out-outline" label="Sign out" onPress={() => setSigningOut(true)} />
      </View>
      {signingOut && <SignOutDialog onClose={() => setSigningOut(false)} />}
    </View>
  );
}
