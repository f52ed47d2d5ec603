import type { ReactNode } from 'react';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, spacing, TAB_BAR_HEIGHT } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ToastMessage } from '../../services/feedback';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Toast({ message: { message, action } }: { message: ToastMessage }): ReactNode {
  const styles = useStyles();
  return (
    <Row role="status" style={styles.toast}>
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
    </Row>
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
      <FlashMessage position="bottom" hideOnPress={false} MessageComponent={Toast} />
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', top: 0, left: spacing.page, right: spacing.page },
  toast: {
    minHeight: 48,
    paddingHorizontal: spacing.page,
    borderRadius: radii.button,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
