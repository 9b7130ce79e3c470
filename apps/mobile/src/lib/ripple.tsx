import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, ripple } from '@/constants/theme';

const RING = { borderRadius: 999, backgroundColor: colors.accent };

/** A ring that keeps spreading from behind its round parent. */
export function Ripple(): ReactElement {
  const { duration, opacity, scale } = ripple;
  const spread = useSharedValue(0);
  useEffect(() => spread.set(withRepeat(withTiming(1, { duration }), -1)), [spread, duration]);
  const style = useAnimatedStyle(() => ({
    opacity: opacity * (1 - spread.get()),
    transform: [{ scale: 1 + (scale - 1) * spread.get() }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, RING, style]} />;
}
