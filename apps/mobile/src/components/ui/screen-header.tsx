import {
  DrawerActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWideLayout } from '@/hooks/use-wide-layout';
import { isTextLarge, pinnedText } from '@/lib/large-text';
import { isHubScreen } from '@/navigation/hub';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `onDark` buttons, at the right. */
  actions?: ReactNode;
  /** Goes under the title, on the dark ground: a search field, a week strip. */
  header?: ReactNode;
}

/** The menu on a screen opened from the drawer, and Back on any other. */
function WayOut({ disabled }: { disabled: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const route = useRoute();
  const depth = useNavigationState((state) =>
    state.routes.findIndex(({ key }) => key === route.key),
  );
  const wide = useWideLayout();

  if (isHubScreen(route.name) && depth <= 1) {
    const open = (): void => navigation.dispatch(DrawerActions.openDrawer());
    return wide ? null : <IconButton icon="menu" variant="onDark" label="Menu" onPress={open} />;
  }
  if (depth === 0) return null;
  return (
    <IconButton
      icon="arrow-back"
      variant="onDark"
      label="Back"
      disabled={disabled}
      onPress={navigation.goBack}
    />
  );
}

interface FramedProps extends ScreenHeaderProps {
  column: ViewStyle;
  locked?: boolean;
  saving: boolean;
}

export function ScreenHeader(props: FramedProps): ReactElement {
  const { title, subtitle, actions, header, column, locked, saving } = props;
  const { top } = useSafeAreaInsets();
  return (
    <View className="rounded-b-header bg-ink pb-4" style={{ paddingTop: top + 12 }}>
      <View className="gap-3 px-5" style={column}>
        <View className="min-h-target flex-row flex-wrap items-center justify-end gap-3">
          {!locked && <WayOut disabled={saving} />}
          <View className={isTextLarge() ? 'min-w-36 flex-1' : 'flex-1'}>
            <Text
              role="heading"
              aria-level={1}
              variant="title"
              color="card"
              numberOfLines={2}
              {...pinnedText()}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" color="ink-pale" numberOfLines={2} {...pinnedText()}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions ? <View className="flex-row items-center gap-2">{actions}</View> : null}
        </View>
        {header}
      </View>
    </View>
  );
}
