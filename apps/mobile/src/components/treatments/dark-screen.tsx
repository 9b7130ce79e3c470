import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useSecondFrame } from '@/hooks/use-second-frame';
import { classNames } from '@/lib/class-names';
import { pinnedText } from '@/lib/large-text';
import { useAppNavigation } from '@/navigation/params';

interface DarkScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** The controls: under the picture, or beside it in a wide window. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of Camera, Annotate and Compare: a picture on a dark ground. */
export function DarkScreen(props: DarkScreenProps): ReactElement {
  const { title, subtitle, actions, footer, children } = props;
  const navigation = useAppNavigation();
  const { width, height } = useWindowDimensions();
  const filled = useSecondFrame();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 select-none bg-ink"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="flex-row items-center gap-2 px-4 py-3">
        <IconButton icon="arrow-back" variant="onDark" label="Back" onPress={navigation.goBack} />
        <View className="ml-1 flex-1">
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            color="card"
            numberOfLines={1}
            {...pinnedText()}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="ink-pale" numberOfLines={1} {...pinnedText()}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      <View className={width > height ? 'flex-1 flex-row' : 'flex-1'}>
        <View className="flex-1">{filled && children}</View>
        {filled && footer ? (
          <View
            className={classNames(
              'gap-3 self-center px-4 py-3',
              width > height ? 'w-[360px]' : 'w-full max-w-[560px]',
            )}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </View>
  );
}

/** Holds the kit's messages, which are made for a light ground, on a dark screen. */
export function LightPanel({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center p-5">
      <View className="w-full max-w-[420px] rounded-dialog bg-card">{children}</View>
    </ScrollView>
  );
}
