import { useEffect, useState, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '@store/store';
import { usePalette } from '@theme/theme';

export function circle(size: number): ViewStyle {
  return { width: size, height: size, borderRadius: size / 2 };
}

function useReduceMotion(): boolean {
  const [reduce, setReduce] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduce);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduce,
    );
    return () => subscription.remove();
  }, []);
  return reduce;
}

export default function Rings({ size }: { size: number }): ReactElement {
  const borderColor = usePalette().accent;
  const [turn] = useState(() => new Animated.Value(0));
  const heardAndSeen = useAppSelector(
    ({ player, session }) => player.status === 'playing' && session.foreground,
  );
  const focused = useIsFocused();
  const pulsing = !useReduceMotion() && heardAndSeen && focused;

  useEffect(() => {
    if (!pulsing) {
      return undefined;
    }
    // One timing, out and back, so that the loop runs natively with no JS between rounds.
    const pulse = Animated.loop(
      Animated.timing(turn, {
        toValue: 1,
        duration: 2400,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    pulse.start();
    return () => {
      pulse.stop();
      turn.setValue(0);
    };
  }, [pulsing, turn]);

  const scale = turn.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 1.06, 1],
  });
  return (
    <Animated.View
      testID="rings"
      style={[styles.rings, { transform: [{ scale }] }]}
    >
      <View style={[styles.outer, circle(size * 0.93), { borderColor }]} />
      <View style={[styles.inner, circle(size * 0.77), { borderColor }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rings: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  outer: { borderWidth: 2, opacity: 0.25 },
  inner: { position: 'absolute', borderWidth: 3, opacity: 0.5 },
});
