import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '@/constants/theme';

/** Expands to the height of `children` while `visible` is true, and collapses otherwise. */
export function Reveal({ visible, children }: { visible: boolean; children: ReactNode }): ReactNode {
  const contentHeight = useSharedValue(0);
  const progress = useDerivedValue(() => withTiming(visible ? 1 : 0, { duration: durationsMs.reveal }));
  const animatedStyle = useAnimatedStyle(() => ({
    height: contentHeight.get() * progress.get(),
    opacity: progress.get(),
  }));
  return (
    <Animated.View
      aria-hidden={!visible}
      style={[styles.container, !visible && styles.hidden, animatedStyle]}
    >
      <View
        onLayout={({ nativeEvent }) => contentHeight.set(nativeEvent.layout.height)}
        style={styles.content}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  hidden: { pointerEvents: 'none' },
  content: { position: 'absolute', width: '100%' },
});
