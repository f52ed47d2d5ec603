import type { ReactNode } from 'react';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, spacing, TAB_BAR_HEIGHT } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ToastMessage } from '../../services/feedback';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const FADE_DURATION_MS = 150;

function Toast({ message: { message, action } }: { message: ToastMessage }): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View role="status" entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.toast}>
      <Text variant="label" color="onPrimary" style={styles.text}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            hideMessage();
            action.onPress();
          }}
        >
          <Text variant="strong" color="onPrimaryAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** Shows the messages of `showToast` above the tab bar, a screen's main button and the keyboard. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={[styles.host, { bottom: insets.bottom + TAB_BAR_HEIGHT + spacing.lg }]}
    >
      {/* FlashMessage's own exit animation ends by clearing the message, even if a newer one replaced it. */}
      <FlashMessage position="bottom" animated={false} hideOnPress={false} MessageComponent={Toast} />
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', top: 0, left: spacing.page, right: spacing.page },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: 48,
    paddingHorizontal: spacing.page,
    borderRadius: radii.button,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
