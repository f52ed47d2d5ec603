import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';

const ACTIVATION_DISTANCE = 10;
const DELETE_DISTANCE = 120;

type Props = PropsWithChildren<{ onDelete: () => void }>;

/** A row that a swipe to the left deletes. Gesture Handler's Swipeable mounts six animated views a row. */
export function SwipeToDelete({ onDelete, children }: Props): ReactNode {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipeGesture = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX < -DELETE_DISTANCE) scheduleOnRN(onDelete);
      offset.set(withTiming(0, {}, (isFinished) => isFinished && scheduleOnRN(setIsSwiping, false)));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {isSwiping && (
          <View style={[StyleSheet.absoluteFill, styles.deleteAction]}>
            <Icon name="trash-outline" color="onPrimary" />
          </View>
        )}
        <Animated.View style={[styles.row, offsetStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginHorizontal: -spacing.sm, borderRadius: radii.button, overflow: 'hidden' },
  row: { paddingHorizontal: spacing.sm, backgroundColor: colors.card },
  deleteAction: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.lg,
    backgroundColor: colors.dangerFill,
  },
}));
