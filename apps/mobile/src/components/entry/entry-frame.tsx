import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import mark from '@/constants/brand-mark.json';
import { colors, type ColorName } from '@/constants/theme';
import { KeyboardScroll } from '@/lib/keyboard';
import { growsAtMost } from '@/lib/text-scale';

/** The width of Tailwind's `sm:`. */
const CARD_FROM = 640;

function BrandMark(): ReactElement {
  return (
    <View aria-hidden className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-card">
      <Svg width={44} height={44} viewBox={mark.viewBox}>
        {mark.petals.map(({ d, color }) => (
          <Path key={d} d={d} fill={colors[color as ColorName]} />
        ))}
      </Svg>
    </View>
  );
}

interface EntryFrameProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of the screens before Home: a white sheet over a gradient. On a tablet or desk it is a card. */
export function EntryFrame({ title, subtitle, children }: EntryFrameProps): ReactElement {
  const isCard = useWindowDimensions().width >= CARD_FROM;
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-accent-tint" style={{ paddingTop: top }}>
      <StatusBar style="dark" />
      <LinearGradient
        colors={[colors['accent-tint'], colors['accent-soft'], colors.accent]}
        locations={isCard ? [0, 0.5, 1] : [0, 0.14, 0.28]}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardScroll contentContainerStyle={{ flexGrow: 1 }}>
        <View className="w-full grow self-center sm:max-w-[480px] sm:justify-center sm:pb-16">
          <View className="gap-1 px-6 pb-8 pt-10">
            <BrandMark />
            <Text variant="display" {...growsAtMost(1)}>
              Salon POS
            </Text>
            <Text variant="strong" {...growsAtMost(1.4)}>
              From arrival to checkout
            </Text>
          </View>
          <View className="grow gap-4 rounded-t-header bg-card p-6 sm:grow-0 sm:rounded-header">
            <View className="gap-1">
              <Text role="heading" aria-level={1} variant="figure">
                {title}
              </Text>
              <Text variant="secondary">{subtitle}</Text>
            </View>
            {children}
            {bottom > 0 && <View style={{ height: bottom }} />}
          </View>
        </View>
      </KeyboardScroll>
    </View>
  );
}
