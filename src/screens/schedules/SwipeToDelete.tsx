import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/constants/theme';

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** Called with true when a swipe starts, and with false when the card closes. */
  onSwipedChange: (isSwiped: boolean) => void;
  children: ReactNode;
}

/** A card that a left swipe moves off a Delete button. TalkBack cannot swipe, so `children` must offer an action. */
export function SwipeToDelete({ onDelete, onSwipedChange, children }: SwipeToDeleteProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handlePress(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      onSwipeableWillClose={() => onSwipedChange(false)}
      renderRightActions={() => (
        <Touchable aria-hidden tabIndex={-1} haptic="press" onPress={handlePress} style={styles.button}>
          <Icon name="trash-outline" color="onAccent" />
          <AppText variant="captionStrong" color="onAccent">
            Delete
          </AppText>
        </Touchable>
      )}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.md },
  card: { backgroundColor: colors.surface },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.danger,
  },
});
